import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useListCompaniesInfiniteQuery,
  useListProductsInfiniteQuery,
  useSavedProductIdsPrefetch,
} from '../../api/catalogue';
import { Card, CompanyRow, PagedList, SectionHeader } from '../../components';
import { ProductGrid } from '../products/ProductGrid';
import { renderSaveButton } from '../products/SaveProductButton';
import { hasFilters, omitEmptyFilters } from '../search/filterFields';
import { RecentSearches } from './RecentSearches';
import { SectorTiles } from './SectorTiles';

function ProductResults({ parameters, ...listProps }) {
  const query = useListProductsInfiniteQuery(parameters);
  useSavedProductIdsPrefetch();
  return <ProductGrid query={query} renderAction={renderSaveButton} {...listProps} />;
}

function renderCompany({ item }) {
  return (
    <Card padded={false}>
      <CompanyRow company={item} />
    </Card>
  );
}

function CompanyResults({ parameters, ...listProps }) {
  const query = useListCompaniesInfiniteQuery(parameters);
  return <PagedList query={query} renderItem={renderCompany} skeleton="rows" {...listProps} />;
}

/** Returns the props of the EmptyState, whose action is the likeliest way on. */
function useEmptyState({ tab, q, filters, onFiltersChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notFound = { icon: 'magnify-remove-outline', title: t(`catalogue.${tab}.notFound`) };
  if (hasFilters(filters)) {
    const action = { label: t('catalogue.empty.clearFilters'), onPress: () => onFiltersChange({}) };
    return { ...notFound, message: t('catalogue.empty.filters'), action };
  }
  const action = {
    label: t('catalogue.empty.requestOffers'),
    onPress: () => navigation.navigate('RequestEditor'),
  };
  if (q) {
    return { ...notFound, message: t('catalogue.empty.text'), action };
  }
  const title = t(`catalogue.${tab}.emptyTitle`);
  return { icon: 'storefront-outline', title, message: t('catalogue.empty.request'), action };
}

/**
 * The products or companies of a search. Without one, the newest, beneath the ways to start one.
 * It is memoised so that a keystroke in the search field re-renders no row.
 */
export const CatalogueResults = memo(function CatalogueResults(props) {
  const { tab, q, filters, onTextChange, onFiltersChange } = props;
  const { t } = useTranslation();
  const empty = useEmptyState(props);
  const parameters = omitEmptyFilters({ q, ...filters });
  const Results = tab === 'products' ? ProductResults : CompanyResults;
  return (
    <Results
      // Each search starts at the top of its own list.
      key={JSON.stringify(parameters)}
      parameters={parameters}
      empty={empty}
      errorTitle={t(`catalogue.${tab}.loadFailed`)}
      header={
        !hasFilters(parameters) && (
          <>
            <RecentSearches onSelect={onTextChange} />
            <SectorTiles onSelect={sector => onFiltersChange({ sector })} />
            <SectionHeader title={t(`catalogue.${tab}.newest`)} />
          </>
        )
      }
    />
  );
});
