import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { MemberRow, PagedList, Screen, ScreenHeader, SearchField } from '../../components';
import { selectUserId } from '../../store/authSlice';
import { useMemberSearch } from '../catalogue/useMemberSearch';

export function NewConversationScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { query } = useMemberSearch({ q: searchText }, { listsAll: true });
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
        query={query}
        layout="rows"
        keepPreviousItems
        selectItems={omitSelf}
        renderItem={({ item: member }) => (
          <MemberRow
            member={member}
            onPress={() => navigation.replace('Chat', { userId: member.id })}
          />
        )}
        empty={{
          icon: 'account-search-outline',
          title: t('common.states.noResults'),
          message: t('common.states.noResultsHint'),
        }}
      />
    </Screen>
  );
}
