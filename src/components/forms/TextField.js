import { useRef } from 'react';

import { LIMITS } from '../../api/generated/reference';
import { getFieldErrorMessage } from '../../i18n';
import { Input } from './controls';
import { Field, useFormField } from './Field';

/**
 * A text field whose value is a string. Text past `maxLength` is kept and gets an error.
 *
 * @param {import('./Field').FieldProps & {multiline?: boolean, maxLength?: number}} props Also
 *   takes the props of Input. `maxLength` defaults to the API's limit for a name or a long text.
 */
export function TextField({
  name,
  label,
  hint,
  required,
  markOptional,
  requiredMessage,
  validate,
  multiline = false,
  maxLength = multiline ? LIMITS.textLength : LIMITS.nameLength,
  ...inputProps
}) {
  const inputRef = useRef(null);
  const { field, frameProps } = useFormField(
    { name, label, hint, required, markOptional, requiredMessage, validate },
    {
      inputRef,
      checkValue: text =>
        [...(text ?? '').trim()].length > maxLength
          ? getFieldErrorMessage({ code: 'too_long', limit: maxLength })
          : undefined,
    },
  );
  return (
    <Field {...frameProps}>
      <Input
        ref={inputRef}
        label={label}
        hasError={Boolean(frameProps.errorMessage)}
        multiline={multiline}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...inputProps}
      />
    </Field>
  );
}
