import { useTranslation } from 'react-i18next';

import { useListBlockedMembersInfiniteQuery } from '../../api/account';
import { Button, MemberRow, PagedList, Screen, ScreenHeader } from '../../components';
import { useBlockActions } from '../connections/useBlockActions';

function BlockedMemberRow({ member }) {
  const { t } = useTranslation();
  const { unblock, isLoading } = useBlockActions();
  return (
    <MemberRow
      member={member}
      trailing={
        <Button
          label={t('profile.blocked.unblock')}
          variant="outline"
          size="small"
          loading={isLoading}
          onPress={() => unblock(member)}
        />
      }
    />
  );
}

export function BlockedMembersScreen() {
  const { t } = useTranslation();
  const query = useListBlockedMembersInfiniteQuery();
  return (
    <Screen background="surface">
      <ScreenHeader title={t('profile.blocked.title')} />
      <PagedList
        query={query}
        layout="rows"
        renderItem={({ item }) => <BlockedMemberRow member={item} />}
        empty={{
          icon: 'account-cancel-outline',
          title: t('profile.blocked.emptyTitle'),
          message: t('profile.blocked.emptyMessage'),
        }}
      />
    </Screen>
  );
}
