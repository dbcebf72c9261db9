import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../api/generated/reference';
import { useFormatters } from '../../hooks';
import { getFieldErrorMessage } from '../../i18n';
import { compareDecimals, countDecimals, parseDecimal } from '../../utils';
import { Chip } from '../Chip';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { Input } from './controls';
import { Field, useFormField } from './Field';

const DECIMALS_BY_KIND = {
  price: LIMITS.priceDecimals,
  quantity: LIMITS.quantityDecimals,
  integer: 0,
};

const LARGEST_VALUE = '9'.repeat(LIMITS.integerDigits);

function getFormValue({ status, value }) {
  if (status === 'valid') {
    return value;
  }
  return status === 'empty' ? null : NaN;
}

function findIssue(value, { decimalCount, allowZero, max }) {
  if (Number.isNaN(value)) {
    return { code: 'invalid_number' };
  }
  if (value === null || value === undefined || value === '') {
    return null;
  }
  if (countDecimals(value) > decimalCount) {
    return decimalCount === 0
      ? { code: 'not_integer' }
      : { code: 'too_precise', limit: decimalCount };
  }
  if (!allowZero && compareDecimals(value, 0) === 0) {
    return { code: 'not_positive' };
  }
  return compareDecimals(value, max) > 0 ? { code: 'too_large', limit: max } : null;
}

/**
 * The readings of an ambiguous number such as `1.250`, to tap.
 *
 * @param {{readings: string[], onChoose: (value: string) => void}} props
 */
function DecimalReadings({ readings, onChoose }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Stack gap="xs" aria-live="polite">
      <Text variant="caption" weight="medium" color="warning">
        {t('common.forms.whichNumber')}
      </Text>
      <Row wrap>
        {readings.map(reading => (
          <Chip
            key={reading}
            label={formatNumber(reading, { grouped: false })}
            onPress={() => onChoose(reading)}
          />
        ))}
      </Row>
    </Stack>
  );
}

/**
 * A positive number in any notation. The form's value is a decimal string, null while the field is
 * empty, and NaN while its text is invalid or ambiguous; so a truthy value is safe to compute with.
 *
 * @param {import('./Field').FieldProps & {kind?: keyof typeof DECIMALS_BY_KIND, max?: number,
 *   allowZero?: boolean, suffix?: string, placeholder?: string}} props
 */
export function DecimalField({
  kind = 'price',
  max = LARGEST_VALUE,
  allowZero = false,
  suffix,
  placeholder,
  ...fieldProps
}) {
  const { formatNumber } = useFormatters();
  const inputRef = useRef(null);
  const [draft, setDraft] = useState(null);
  const { field, frameProps } = useFormField(fieldProps, {
    inputRef,
    checkValue(value) {
      const issue = findIssue(value, { decimalCount: DECIMALS_BY_KIND[kind], allowZero, max });
      return issue ? getFieldErrorMessage(issue) : undefined;
    },
  });

  // A value that was not typed, such as a default, is shown ungrouped and is never asked about.
  const isTyped = draft !== null && Object.is(draft.value, field.value);
  const storedText = field.value || field.value === 0 ? formatStoredValue(field.value) : '';
  const readings = isTyped ? draft.readings : undefined;

  function formatStoredValue(value) {
    const minDecimals = kind === 'price' && countDecimals(value) > 0 ? 2 : 0;
    return formatNumber(value, { grouped: false, minDecimals });
  }

  function handleChangeText(text) {
    const result = parseDecimal(text);
    const value = getFormValue(result);
    setDraft({ text, value, readings: result.readings });
    field.onChange(value);
  }

  function chooseReading(reading) {
    setDraft(null);
    field.onChange(reading);
  }

  return (
    <Field {...frameProps} errorMessage={readings ? undefined : frameProps.errorMessage}>
      <Input
        ref={inputRef}
        label={fieldProps.label}
        hasError={Boolean(frameProps.errorMessage)}
        inputMode={kind === 'integer' ? 'numeric' : 'decimal'}
        placeholder={placeholder}
        suffix={suffix}
        value={isTyped ? draft.text : storedText}
        onChangeText={handleChangeText}
        onBlur={field.onBlur}
      />
      {readings && <DecimalReadings readings={readings} onChoose={chooseReading} />}
    </Field>
  );
}
