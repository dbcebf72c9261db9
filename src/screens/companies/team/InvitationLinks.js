import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useListReceivedTeamInvitationsInfiniteQuery } from '../../../api/companies';
import { getItems } from '../../../api/paging';
import { CountBadge, ListRow, Notice } from '../../../components';

function useReceivedInvitations() {
  return getItems(useListReceivedTeamInvitationsInfiniteQuery({}).data);
}

/** The Profile row of a member who has no company. */
export function TeamInvitationsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invitations = useReceivedInvitations();
  const companyNames = invitations.map(invitation => invitation.company.name).join(', ');
  return (
    <ListRow
      icon="account-group-outline"
      tone="primary"
      title={t('companies.invitations.title')}
      subtitle={companyNames || t('companies.invitations.hint')}
      trailing={invitations.length > 0 && <CountBadge count={invitations.length} />}
      onPress={() => navigation.navigate('TeamInvitations')}
    />
  );
}

/** Tells a member who is about to create a company that another one has invited them. */
export function InvitationNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [invitation] = useReceivedInvitations();
  if (!invitation) {
    return null;
  }
  return (
    <Notice
      icon="account-group-outline"
      message={t('companies.invitations.notice', { name: invitation.company.name })}
      action={{
        label: t('companies.invitations.view'),
        onPress: () => navigation.replace('TeamInvitations'),
      }}
    />
  );
}
