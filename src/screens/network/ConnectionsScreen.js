import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListConnectionsInfiniteQuery } from '../../api/connections';
import { PagedList, Screen, ScreenHeader, SearchField } from '../../components';
import { ConnectionRow } from '../connections/memberRows';
import { useNoResultsState } from '../search/SearchControls';
import { useSearchText } from '../search/useSearchText';

function renderConnection({ item }) {
  return <ConnectionRow member={item} />;
}

export function ConnectionsScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const q = useSearchText(searchText);
  const query = useListConnectionsInfiniteQuery(q ? { q } : {});
  const noResultsState = useNoResultsState();
  const emptyState = {
    icon: 'account-group-outline',
    title: t('network.empty.title'),
    message: t('network.empty.message'),
  };
  return (
    <Screen background="surface">
      <ScreenHeader title={t('network.connections.title')}>
        <SearchField
          placeholder={t('network.connections.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </ScreenHeader>
      <PagedList
        query={query}
        layout="rows"
        renderItem={renderConnection}
        empty={q ? noResultsState : emptyState}
        errorTitle={t('network.connections.loadFailed')}
        keepPreviousItems
      />
    </Screen>
  );
}
