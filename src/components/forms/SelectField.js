import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Chip } from '../Chip';
import { OptionSheet } from '../overlays/OptionSheet';
import { Row } from '../Stack';
import { PickerButton } from './controls';
import { Field, useFormField } from './Field';

/**
 * A choice from `options`, made in a sheet. The value is an option's value or null; with
 * `multiple` it is an array, shown as removable chips.
 *
 * @param {import('./Field').FieldProps & {options: import('../overlays/OptionSheet').Option[],
 *   multiple?: boolean, maxCount?: number, placeholder?: string}} props
 */
export function SelectField({ options, multiple = false, maxCount, placeholder, ...fieldProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, frameProps } = useFormField(fieldProps, {
    emptyMessage: multiple ? t('common.forms.chooseAtLeastOne') : t('common.forms.chooseOne'),
  });
  const { label, required } = fieldProps;
  const values = multiple ? (field.value ?? []) : [field.value];
  const selectedOptions = values.flatMap(value => options.filter(option => option.value === value));
  const [singleOption] = multiple ? [] : selectedOptions;
  const hasChips = multiple && values.length > 0;
  const hasNullOption = options.some(option => option.value === null);
  const emptyOptions =
    multiple || required || hasNullOption ? [] : [{ value: null, label: t('common.notSet') }];

  return (
    <Field {...frameProps}>
      <PickerButton
        label={label}
        text={hasChips ? t('common.forms.selected', { total: values.length }) : singleOption?.label}
        placeholder={placeholder}
        leading={singleOption?.leading}
        hasError={Boolean(frameProps.errorMessage)}
        onPress={() => setIsOpen(true)}
      />
      {hasChips && (
        <Row wrap style={styles.chips}>
          {selectedOptions.map(option => (
            <Chip
              key={option.value}
              label={option.label}
              aria-label={t('common.removeItem', { name: option.label })}
              leading={option.leading}
              trailingIcon="close"
              selected
              onPress={() => field.onChange(values.filter(value => value !== option.value))}
            />
          ))}
        </Row>
      )}
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={[...emptyOptions, ...options]}
        value={multiple ? values : field.value}
        onChange={field.onChange}
        multiple={multiple}
        maxCount={maxCount}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: spacing.xs },
});
