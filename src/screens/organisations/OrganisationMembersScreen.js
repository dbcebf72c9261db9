import { useTranslation } from 'react-i18next';

import {
  useGetOrganisationQuery,
  useListOrganisationMembersInfiniteQuery,
} from '../../api/organisations';
import { IconButton, PagedList, Screen, ScreenHeader } from '../../components';
import { joinParts } from '../../utils';
import { LinkedMemberRow } from '../connections/memberRows';
import { useMemberMenu } from './useMemberMenu';

export function OrganisationMembersScreen({ route }) {
  const { organisationId } = route.params;
  const { t } = useTranslation();
  const { data: organisation } = useGetOrganisationQuery({ organisationId });
  const query = useListOrganisationMembersInfiniteQuery({ organisationId });
  const showMemberMenu = useMemberMenu(organisationId);
  const mayManage = organisation?.viewerRole === 'admin' && organisation.memberCount > 1;

  const renderMember = ({ item: { member, role } }) => (
    <LinkedMemberRow
      member={member}
      subtitle={joinParts([
        role === 'admin' && t('organisations.roles.admin'),
        member.companyName ?? member.title,
      ])}
      trailing={
        mayManage && (
          <IconButton
            icon="dots-horizontal"
            variant="plain"
            label={t('organisations.members.actions', { name: member.name })}
            onPress={() => showMemberMenu({ member, role })}
          />
        )
      }
    />
  );

  return (
    <Screen background="surface">
      <ScreenHeader title={t('organisations.members.title')} subtitle={organisation?.name} />
      <PagedList
        query={query}
        layout="rows"
        renderItem={renderMember}
        empty={{ icon: 'account-group-outline', title: t('organisations.members.empty') }}
      />
    </Screen>
  );
}
