import { useTranslation } from 'react-i18next';

import { useListBlockedMembersInfiniteQuery, useUnblockMemberMutation } from '../../api/account';
import {
  Button,
  MemberRow,
  PagedList,
  Screen,
  ScreenHeader,
  showErrorToast,
  useConfirm,
} from '../../components';
import { useFormatters } from '../../hooks';

function BlockedMemberRow({ member }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const name = useFormatters().formatMemberName(member);
  const [unblockMember, { isLoading }] = useUnblockMemberMutation();

  async function requestUnblock() {
    const isConfirmed = await confirm({
      title: t('profile.blocked.confirmTitle', { name }),
      message: t('profile.blocked.confirmMessage'),
      confirmLabel: t('profile.blocked.unblock'),
    });
    if (isConfirmed) {
      await unblockMember({ userId: member.id }).unwrap().catch(showErrorToast);
    }
  }

  return (
    <MemberRow
      member={member}
      trailing={
        <Button
          label={t('profile.blocked.unblock')}
          variant="outline"
          size="small"
          loading={isLoading}
          onPress={requestUnblock}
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
