import { useTranslation } from 'react-i18next';

import { Row, SearchField } from '../../components';
import { FilterButton, FilterChips } from './FilterControls';
import { hasFilters } from './filterFields';

/**
 * A search field with its filter button and the filters that are set, for a ScreenHeader.
 *
 * @param {object} props Also takes the props of SearchField.
 * @param {import('./FilterControls').FilterControlProps} props.filterProps
 */
export function SearchControls({ filterProps, ...fieldProps }) {
  return (
    <>
      <Row>
        <SearchField grow {...fieldProps} />
        <FilterButton {...filterProps} />
      </Row>
      <FilterChips {...filterProps} />
    </>
  );
}

/** Returns the props of the EmptyState of a search that found nothing. */
export function useNoResultsState(filters = {}, onClearFilters) {
  const { t } = useTranslation();
  const isFiltered = hasFilters(filters);
  return {
    icon: 'magnify',
    title: t('common.states.noResults'),
    message: isFiltered ? t('catalogue.empty.filters') : t('common.states.noResultsHint'),
    action: isFiltered && { label: t('catalogue.empty.clearFilters'), onPress: onClearFilters },
  };
}
