import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, PagedList, Screen, ScreenHeader } from '../../components';
import { LinkedMemberRow } from '../connections/memberRows';
import { SearchControls, useNoResultsState } from '../search/SearchControls';
import { useMemberSearch } from '../search/useMemberSearch';
import { NetworkOverview } from './NetworkOverview';

const FILTER_FIELDS = ['sector', 'country', 'verified'];

function renderMember({ item }) {
  return <LinkedMemberRow member={item} />;
}

export function NetworkScreen({ navigation }) {
  const { t } = useTranslation();
  const searchFieldRef = useRef(null);
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState({});
  const { query, isSearching } = useMemberSearch({ q: searchText, ...filters });
  const noResultsState = useNoResultsState(filters, () => setFilters({}));

  return (
    <Screen background={isSearching ? 'surface' : 'background'}>
      <ScreenHeader
        large
        title={t('navigation.tabs.Network')}
        actions={
          <IconButton
            icon="qrcode-scan"
            label={t('network.scan.title')}
            onPress={() => navigation.navigate('ScanCard')}
          />
        }
      >
        <SearchControls
          ref={searchFieldRef}
          placeholder={t('network.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
          filterProps={{ fields: FILTER_FIELDS, value: filters, onChange: setFilters }}
        />
      </ScreenHeader>
      {isSearching ? (
        <PagedList
          query={query}
          layout="rows"
          renderItem={renderMember}
          empty={noResultsState}
          keepPreviousItems
        />
      ) : (
        <NetworkOverview searchFieldRef={searchFieldRef} />
      )}
    </Screen>
  );
}
