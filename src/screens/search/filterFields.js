import { useTranslation } from 'react-i18next';

import { useReferenceOptions } from '../../components';

/**
 * @typedef {object} FilterField
 * @property {string} name The query parameter.
 * @property {string} label
 * @property {'choice'|'switch'|'hsCode'} [type] Default: one choice among `options`.
 * @property {{value: string, label: string, leading?: object}[]} [options]
 * @property {boolean} [showsLabel] Its chip names the field as well as the value.
 */

/**
 * Replaces the names of the standard fields with their definitions.
 *
 * @param {(FilterField|'sector'|'country'|'exportCountry'|'verified'|'hsCode')[]} fields
 * @returns {FilterField[]}
 */
export function useFilterFields(fields) {
  const { t } = useTranslation();
  const countries = useReferenceOptions('countries');
  const standardFields = {
    sector: { options: useReferenceOptions('sectors') },
    country: { options: countries },
    exportCountry: { options: countries, showsLabel: true },
    verified: { type: 'switch' },
    hsCode: { type: 'hsCode', showsLabel: true },
  };
  return fields.map(field =>
    typeof field === 'string'
      ? { name: field, label: t(`catalogue.filters.${field}`), ...standardFields[field] }
      : field,
  );
}

/** Returns whether any filter has a value. */
export function hasFilters(filters) {
  return Object.values(filters).some(Boolean);
}

/** Returns the filters that have a value, so that equal searches share one cache entry. */
export function omitEmptyFilters(filters) {
  return Object.fromEntries(Object.entries(filters).filter(([, value]) => value));
}
