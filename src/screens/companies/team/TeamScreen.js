import { useTranslation } from 'react-i18next';

import { useListTeamMembersInfiniteQuery } from '../../../api/companies';
import { getItems } from '../../../api/paging';
import {
  ActionBar,
  Button,
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useAccount } from '../../../hooks';
import { SentInvitations } from './SentInvitations';
import { TeamMemberRow } from './TeamMemberRow';
import { useLeaveCompany } from './useLeaveCompany';
import { useTeamMemberMenu } from './useTeamMemberMenu';

export function TeamScreen({ route, navigation }) {
  const { companyId } = route.params;
  const { t } = useTranslation();
  const account = useAccount();
  const query = useListTeamMembersInfiniteQuery({ companyId });
  const members = getItems(query.currentData);
  const showMemberMenu = useTeamMemberMenu(companyId);
  const { requestLeave, isLeaving } = useLeaveCompany({ isOnlyMember: members.length === 1 });
  const isOwnTeam = account.companyId === companyId;
  const isAdmin = isOwnTeam && account.companyRole === 'admin';

  const renderMember = ({ item: member }) => (
    <TeamMemberRow
      member={member}
      trailing={
        isAdmin &&
        members.length > 1 && (
          <IconButton
            icon="dots-horizontal"
            variant="plain"
            label={t('companies.team.memberActions', { name: member.name })}
            onPress={() => showMemberMenu(member)}
          />
        )
      }
    />
  );

  return (
    <Screen background="surface">
      <ScreenHeader title={t('companies.tabs.team')} subtitle={members[0]?.companyName} />
      <PagedList
        query={query}
        layout="rows"
        cover={isAdmin && <SentInvitations companyId={companyId} />}
        renderItem={renderMember}
        empty={{ icon: 'account-group-outline', title: t('companies.team.empty') }}
      />
      {isOwnTeam && members.length > 0 && (
        <ActionBar>
          <Button
            grow
            variant="danger"
            label={t('companies.leave.action')}
            loading={isLeaving}
            onPress={requestLeave}
          />
          {isAdmin && (
            <Button
              grow
              icon="account-plus-outline"
              label={t('companies.invite.action')}
              onPress={() => navigation.navigate('InviteTeamMember', { companyId })}
            />
          )}
        </ActionBar>
      )}
    </Screen>
  );
}
