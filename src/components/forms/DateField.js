import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, registerTranslation } from 'react-native-paper-dates';

import { LANGUAGES } from '../../api/generated/reference';
import { useFormatters } from '../../hooks';
import { i18n } from '../../i18n';
import { spacing } from '../../theme';
import { toDate, toIsoDate } from '../../utils';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { PickerButton } from './controls';
import { Field, useFormField } from './Field';

// The calendar reads only these two of the library's texts.
LANGUAGES.forEach(language => {
  const t = i18n.getFixedT(language);
  registerTranslation(language, {
    previous: t('common.dates.previousMonth'),
    next: t('common.dates.nextMonth'),
  });
});

/**
 * A calendar in a sheet. Choosing a day closes it. Dates are `YYYY-MM-DD`.
 *
 * @param {object} props Also takes the props of Sheet.
 * @param {string | null} props.value
 * @param {(date: string) => void} props.onChange
 * @param {string} [props.minDate]
 * @param {string} [props.maxDate]
 */
export function DateSheet({ value, onChange, minDate, maxDate, ...sheetProps }) {
  const { language } = useTranslation().i18n;

  function handleChange({ date }) {
    onChange(toIsoDate(date));
    sheetProps.onClose();
  }

  return (
    <Sheet padded={false} {...sheetProps}>
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale={language}
          startWeekOnMonday
          date={value ? toDate(value) : undefined}
          validRange={{
            startDate: minDate ? toDate(minDate) : undefined,
            endDate: maxDate ? toDate(maxDate) : undefined,
          }}
          onChange={handleChange}
        />
      </View>
    </Sheet>
  );
}

/**
 * A date whose value is `YYYY-MM-DD` or null.
 *
 * @param {import('./Field').FieldProps & {minDate?: string, maxDate?: string}} props
 */
export function DateField({ minDate, maxDate, ...fieldProps }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { field, frameProps } = useFormField(fieldProps, {
    emptyMessage: t('common.forms.chooseDate'),
  });

  function clearDate() {
    field.onChange(null);
    setIsOpen(false);
  }

  return (
    <Field {...frameProps}>
      <PickerButton
        label={fieldProps.label}
        text={field.value && formatDate(field.value)}
        icon="calendar-outline"
        hasError={Boolean(frameProps.errorMessage)}
        onPress={() => setIsOpen(true)}
      />
      <DateSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        value={field.value}
        onChange={field.onChange}
        minDate={minDate}
        maxDate={maxDate}
        footer={
          !fieldProps.required &&
          Boolean(field.value) && (
            <Button label={t('common.clear')} variant="outline" grow onPress={clearDate} />
          )
        }
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  calendar: { height: 424, marginHorizontal: spacing.sm },
});
