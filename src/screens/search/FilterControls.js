import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Chip, ChipRow, IconButton, useOverlay } from '../../components';
import { omitEmptyFilters, useFilterFields } from './filterFields';
import { FilterSheet } from './FilterSheet';

/**
 * @typedef {object} FilterControlProps
 * @property {Parameters<typeof useFilterFields>[0]} fields
 * @property {object} value The query parameters that are set, such as `{country: 'KZ'}`.
 * @property {(value: object) => void} onChange
 */

/**
 * Opens the filter sheet, and shows a dot while a filter is set.
 *
 * @param {FilterControlProps} props
 */
export function FilterButton({ fields, value, onChange }) {
  const { t } = useTranslation();
  const showOverlay = useOverlay();
  const definitions = useFilterFields(fields);

  async function editFilters() {
    Keyboard.dismiss();
    const nextValue = await showOverlay(FilterSheet, { fields: definitions, value });
    if (nextValue) {
      onChange(nextValue);
    }
  }

  return (
    <IconButton
      icon="tune-variant"
      label={t('catalogue.filters.title')}
      showDot={definitions.some(field => value[field.name])}
      onPress={editFilters}
    />
  );
}

function FilterChip({ field, value, onRemove }) {
  const { t } = useTranslation();
  const option = field.options?.find(candidate => candidate.value === value);
  const valueLabel = field.type === 'switch' ? field.label : (option?.label ?? value);
  const label = field.showsLabel ? `${field.label}: ${valueLabel}` : valueLabel;
  return (
    <Chip
      selected
      label={label}
      aria-label={t('common.removeItem', { name: label })}
      leading={option?.leading}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}

/**
 * The filters that are set, each removed by a press. Renders nothing without any.
 *
 * @param {FilterControlProps} props
 */
export function FilterChips({ fields, value, onChange }) {
  const activeFields = useFilterFields(fields).filter(field => value[field.name]);
  if (activeFields.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {activeFields.map(field => (
        <FilterChip
          key={field.name}
          field={field}
          value={value[field.name]}
          onRemove={() => onChange(omitEmptyFilters({ ...value, [field.name]: undefined }))}
        />
      ))}
    </ChipRow>
  );
}
