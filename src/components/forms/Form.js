import { createContext, useContext, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { getErrorMessage, getFieldErrorMessage } from '../../i18n';

/** What a FormScreen offers to its fields. In a plain Form the defaults do nothing. */
export const FormHostContext = createContext({ scrollToField() {}, trackUpload() {} });

export function useFormHost() {
  return useContext(FormHostContext);
}

/** Connects the fields inside it to `form`, for a form that is not a FormScreen. */
export function Form({ form, children }) {
  return <FormProvider {...form}>{children}</FormProvider>;
}

/** The API names an upload field by its ids: `photoIds` is the field `photos`. */
function findFieldName(apiFieldName, values) {
  return [apiFieldName, apiFieldName.replace(/Id(s?)$/, '$1')].find(name => name in values);
}

/** Shows the field errors of `error` beside their fields, and returns whether there was any. */
function showFieldErrors(form, error) {
  const fieldErrors = Object.entries(error.fields ?? {})
    .map(([apiFieldName, issue]) => [findFieldName(apiFieldName, form.getValues()), issue])
    .filter(([name]) => name);
  fieldErrors.forEach(([name, issue], index) => {
    const message = getFieldErrorMessage(issue);
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
  });
  return fieldErrors.length > 0;
}

/**
 * Submits `form` at most once at a time. If the handler rejects, the input stays, field errors
 * appear beside their fields, and any other error becomes `errorMessage`.
 *
 * @param {import('react-hook-form').UseFormReturn} form
 * @returns {{
 *   submit: (handler: (values: object) => unknown, options?: {validate?: boolean}) => Promise<void>,
 *   isSubmitting: boolean, errorMessage: string | null,
 *   getRunningSubmission: () => Promise<boolean> | null}} A submission resolves whether its handler
 *   ran, and neither rejected nor returned false.
 */
export function useFormSubmit(form) {
  const submissionRef = useRef(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [submitError, setSubmitError] = useState(null);

  async function runSubmission(handler, validate) {
    let isSaved = false;
    async function runHandler(values) {
      isSaved = (await handler(values)) !== false;
    }
    try {
      await (validate ? form.handleSubmit(runHandler)() : runHandler(form.getValues()));
    } catch (error) {
      // An error without a code is a fault of the app, not a refusal.
      if (!error.code) {
        console.error(error);
      }
      setSubmitError(showFieldErrors(form, error) ? null : error);
    }
    return isSaved;
  }

  async function submitForm(handler, { validate = true } = {}) {
    if (submissionRef.current) {
      return;
    }
    setIsSubmitting(true);
    setSubmitError(null);
    form.clearErrors();
    submissionRef.current = runSubmission(handler, validate);
    await submissionRef.current;
    submissionRef.current = null;
    setIsSubmitting(false);
  }

  return {
    submit: submitForm,
    isSubmitting,
    getRunningSubmission: () => submissionRef.current,
    errorMessage: submitError ? getErrorMessage(submitError) : null,
  };
}
