import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useListMembershipsInfiniteQuery,
  useListOrganisationsInfiniteQuery,
} from '../../api/organisations';
import { IconButton, PagedList, Screen, ScreenHeader, SegmentedControl } from '../../components';
import { hasFilters, omitEmptyFilters } from '../search/filterFields';
import { SearchControls, useNoResultsState } from '../search/SearchControls';
import { useSearchText } from '../search/useSearchText';
import { OrganisationCard } from './OrganisationCard';
import { useKindOptions } from './useKindOptions';

const SEGMENTS = ['directory', 'own'];

function renderOrganisation({ item }) {
  return <OrganisationCard organisation={item} />;
}

function renderMembership({ item }) {
  return <OrganisationCard organisation={item.organisation} role={item.role} />;
}

export function OrganisationsScreen({ navigation }) {
  const { t } = useTranslation();
  const [segment, setSegment] = useState('directory');
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState({});
  const parameters = omitEmptyFilters({ q: useSearchText(searchText), ...filters });
  const isDirectory = segment === 'directory';
  const directoryQuery = useListOrganisationsInfiniteQuery(parameters);
  const membershipsQuery = useListMembershipsInfiniteQuery({}, { skip: isDirectory });
  const noResultsState = useNoResultsState(filters, () => setFilters({}));
  const filterFields = [
    { name: 'kind', label: t('organisations.fields.kind'), options: useKindOptions() },
    'country',
  ];
  const createAction = {
    label: t('organisations.create'),
    onPress: () => navigation.navigate('OrganisationEditor'),
  };
  const emptyState = {
    icon: 'bank-outline',
    tone: 'info',
    title: t(`organisations.segments.${segment}.emptyTitle`),
    message: t(`organisations.segments.${segment}.emptyMessage`),
    action: createAction,
  };

  return (
    <Screen>
      <ScreenHeader
        title={t('organisations.title')}
        actions={<IconButton icon="plus" {...createAction} />}
      >
        <SegmentedControl
          options={SEGMENTS.map(value => ({
            value,
            label: t(`organisations.segments.${value}.label`),
          }))}
          value={segment}
          onChange={setSegment}
        />
        {isDirectory && (
          <SearchControls
            placeholder={t('organisations.searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
            filterProps={{ fields: filterFields, value: filters, onChange: setFilters }}
          />
        )}
      </ScreenHeader>
      <PagedList
        key={segment}
        query={isDirectory ? directoryQuery : membershipsQuery}
        renderItem={isDirectory ? renderOrganisation : renderMembership}
        empty={isDirectory && hasFilters(parameters) ? noResultsState : emptyState}
        errorTitle={t('organisations.loadFailed')}
        keepPreviousItems
      />
    </Screen>
  );
}
