import { useTranslation } from 'react-i18next';

import {
  useLiftSuspensionMutation,
  useListSuspendedMembersInfiniteQuery,
} from '../../api/moderation';
import { Button, MemberRow, PagedList, Screen, ScreenHeader } from '../../components';
import { useFormatters } from '../../hooks';
import { useDecision } from '../reports/useDecision';

export function SuspendedMembersScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const query = useListSuspendedMembersInfiniteQuery({});
  const [liftSuspension] = useLiftSuspensionMutation();
  const requestDecision = useDecision();

  const requestLifting = member =>
    requestDecision({
      outcome: 'lifted',
      title: t('moderation.lift.title', { name: member.name }),
      message: t('moderation.lift.message'),
      submitLabel: t('moderation.lift.submit'),
      sendDecision: body => liftSuspension({ userId: member.id, body }),
    });

  const renderMember = ({ item: member }) => (
    <MemberRow
      member={member}
      subtitle={t('moderation.suspensions.since', { date: formatDate(member.suspendedAt) })}
      trailing={
        <Button
          size="small"
          variant="outline"
          label={t('moderation.lift.action')}
          aria-label={`${t('moderation.lift.submit')}: ${member.name}`}
          onPress={() => requestLifting(member)}
        />
      }
    />
  );

  return (
    <Screen background="surface">
      <ScreenHeader title={t('moderation.suspensions.title')} />
      <PagedList
        query={query}
        layout="rows"
        renderItem={renderMember}
        empty={{
          icon: 'account-lock-open-outline',
          title: t('moderation.suspensions.emptyTitle'),
          message: t('moderation.suspensions.emptyMessage'),
        }}
      />
    </Screen>
  );
}
