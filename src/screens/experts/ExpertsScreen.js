import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListExpertsInfiniteQuery } from '../../api/experts';
import { ChipRow, PagedList, Screen, ScreenHeader } from '../../components';
import { hasFilters, omitEmptyFilters } from '../search/filterFields';
import { SearchControls, useNoResultsState } from '../search/SearchControls';
import { useSearchText } from '../search/useSearchText';
import { ExpertCard } from './ExpertCard';
import { useExpertOptions } from './useExpertOptions';

function renderExpert({ item }) {
  return <ExpertCard expert={item} />;
}

function getExpertKey(expert) {
  return expert.userId;
}

export function ExpertsScreen({ navigation }) {
  const { t } = useTranslation();
  const { typeOptions, languageOptions } = useExpertOptions();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState({});
  const parameters = omitEmptyFilters({ q: useSearchText(searchText), ...filters });
  const query = useListExpertsInfiniteQuery(parameters);
  const noResultsState = useNoResultsState(filters, () => setFilters({}));
  const emptyState = {
    icon: 'certificate-outline',
    tone: 'secondary',
    title: t('experts.empty.title'),
    message: t('experts.empty.message'),
    action: { label: t('experts.apply'), onPress: () => navigation.navigate('ExpertApplication') },
  };
  const filterProps = {
    fields: [
      'country',
      { name: 'language', label: t('experts.fields.language'), options: languageOptions },
    ],
    value: filters,
    onChange: values => setFilters({ ...values, type: filters.type }),
  };

  return (
    <Screen>
      <ScreenHeader title={t('experts.title')}>
        <SearchControls
          placeholder={t('experts.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
          filterProps={filterProps}
        />
      </ScreenHeader>
      <PagedList
        query={query}
        header={
          <ChipRow
            options={[{ value: undefined, label: t('common.all') }, ...typeOptions]}
            value={filters.type}
            onChange={type => setFilters({ ...filters, type })}
          />
        }
        renderItem={renderExpert}
        keyExtractor={getExpertKey}
        empty={hasFilters(parameters) ? noResultsState : emptyState}
        errorTitle={t('experts.loadFailed')}
        keepPreviousItems
      />
    </Screen>
  );
}
