import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useListConnectionsInfiniteQuery } from '../../api/connections';
import { getItems } from '../../api/paging';
import {
  MemberRow,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  SectionHeader,
} from '../../components';
import { selectUserId } from '../../store/authSlice';
import { useNoResultsState } from '../search/SearchControls';
import { useMemberSearch } from '../search/useMemberSearch';

function RecipientRow({ member }) {
  const navigation = useNavigation();
  return (
    <MemberRow member={member} onPress={() => navigation.replace('Chat', { userId: member.id })} />
  );
}

function renderRecipient({ item }) {
  return <RecipientRow member={item} />;
}

export function NewConversationScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { query: searchQuery, isSearching } = useMemberSearch({ q: searchText });
  const connectionsQuery = useListConnectionsInfiniteQuery({});
  const hasConnections = getItems(connectionsQuery.data).length > 0;
  const noResultsState = useNoResultsState();
  const searchHintState = {
    icon: 'account-search-outline',
    title: t('messaging.newConversation.hintTitle'),
    message: t('messaging.newConversation.hintMessage'),
  };
  const userId = useSelector(selectUserId);
  const omitSelf = useCallback(members => members.filter(({ id }) => id !== userId), [userId]);

  return (
    <Screen background="surface">
      <ScreenHeader title={t('messaging.newConversation.title')}>
        <SearchField
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('messaging.searchPlaceholder')}
        />
      </ScreenHeader>
      <PagedList
        query={isSearching ? searchQuery : connectionsQuery}
        header={
          !isSearching && hasConnections && <SectionHeader title={t('network.connections.title')} />
        }
        layout="rows"
        keepPreviousItems
        selectItems={omitSelf}
        renderItem={renderRecipient}
        empty={isSearching ? noResultsState : searchHintState}
      />
    </Screen>
  );
}
