import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  useCancelTeamInvitationMutation,
  useListSentTeamInvitationsInfiniteQuery,
} from '../../../api/companies';
import { getItems } from '../../../api/paging';
import { IconButton, SectionHeader, TextLink, useAction } from '../../../components';
import { spacing } from '../../../theme';
import { TeamMemberRow } from './TeamMemberRow';

/** The company's unanswered invitations, above its members. Without any it renders nothing. */
export function SentInvitations({ companyId }) {
  const { t } = useTranslation();
  const query = useListSentTeamInvitationsInfiniteQuery({ companyId });
  const invitations = getItems(query.currentData);
  if (invitations.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('companies.team.invited')} style={styles.inset} />
      {invitations.map(invitation => (
        <SentInvitationRow key={invitation.id} invitation={invitation} />
      ))}
      {query.hasNextPage && (
        <TextLink
          label={t('common.showMore')}
          onPress={() => query.fetchNextPage()}
          style={styles.inset}
        />
      )}
      <SectionHeader title={t('companies.team.members')} style={styles.inset} />
    </>
  );
}

function SentInvitationRow({ invitation }) {
  const { t } = useTranslation();
  const { runAction, isLoading } = useAction();
  const [cancelInvitation] = useCancelTeamInvitationMutation();

  function handleCancel() {
    runAction(() => cancelInvitation({ invitationId: invitation.id }), {
      successMessage: t('companies.invite.cancelled'),
    });
  }

  return (
    <TeamMemberRow
      member={invitation.invitee}
      role={invitation.role}
      trailing={
        <IconButton
          icon="close"
          variant="plain"
          label={t('companies.invite.cancel', { name: invitation.invitee.name })}
          loading={isLoading}
          onPress={handleCancel}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  inset: { marginTop: spacing.lg, marginHorizontal: spacing.screen },
});
