import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFieldErrorMessage } from '../../i18n';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { FieldRowContext } from './FieldRow';
import { useFormHost } from './Form';

/**
 * The props that every field takes.
 *
 * @typedef {object} FieldProps
 * @property {string} name
 * @property {string} label
 * @property {boolean} [required] Without it the label says "optional".
 * @property {boolean} [markOptional] False hides "optional", as in a filter.
 * @property {string} [requiredMessage]
 * @property {string} [hint]
 * @property {(value: any, values: object) => string | undefined} [validate] Returns the translated
 *   error of a value that is not empty.
 */

function isEmpty(value) {
  return value === null || value === undefined || (value.trim?.() ?? value).length === 0;
}

/**
 * Registers a field with the enclosing form. Returns its `field` and the props of its Field frame.
 *
 * @param {FieldProps} props
 * @param {{checkValue?: (value: any) => string | undefined, emptyMessage?: string,
 *   inputRef?: object}} [options] `checkValue` is the field type's own rule and always runs first.
 */
export function useFormField(props, { checkValue, emptyMessage, inputRef } = {}) {
  const { name, label, hint, required = false, markOptional = true, requiredMessage } = props;
  const { scrollToField } = useFormHost();
  const frameRef = useRef(null);

  function validateValue(value, values) {
    if (!isEmpty(value)) {
      return props.validate?.(value, values);
    }
    return required
      ? (requiredMessage ?? emptyMessage ?? getFieldErrorMessage({ code: 'required' }))
      : undefined;
  }

  const { field, fieldState } = useController({
    name,
    rules: { validate: (value, values) => checkValue?.(value) ?? validateValue(value, values) },
  });

  // react-hook-form focuses the first invalid field; one without a text input scrolls into view.
  const registerElement = field.ref;
  useEffect(() => {
    registerElement({
      focus: () => (inputRef ? inputRef.current.focus() : scrollToField(frameRef.current)),
    });
  });

  // An error holds its translated text, so a new language needs a new validation.
  const { language } = useTranslation().i18n;
  const { trigger } = useFormContext();
  const revalidateError = useEffectEvent(() => fieldState.error && trigger(name));
  useEffect(() => {
    revalidateError();
  }, [language]);

  const errorMessage = fieldState.error?.message;
  const isOptional = !required && markOptional;
  return { field, frameProps: { ref: frameRef, label, hint, isOptional, errorMessage } };
}

/** The frame of a field: its label above `children`, and its error or hint beneath. */
export function Field({ ref, label, isOptional = false, hint, errorMessage, children }) {
  const { t } = useTranslation();
  const { labelHeight, onLabelLayout } = useContext(FieldRowContext);
  return (
    <Stack ref={ref} collapsable={false} gap="xs">
      {Boolean(label) && (
        <View style={[styles.label, { minHeight: labelHeight }]}>
          <Text variant="label" onLayout={onLabelLayout}>
            {label}
            {isOptional && (
              <Text weight="regular" color="textMuted">
                {` ${t('common.optional')}`}
              </Text>
            )}
          </Text>
        </View>
      )}
      {children}
      {Boolean(errorMessage) && (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {errorMessage}
        </Text>
      )}
      {!errorMessage && Boolean(hint) && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { justifyContent: 'flex-end', marginBottom: 2 },
});
