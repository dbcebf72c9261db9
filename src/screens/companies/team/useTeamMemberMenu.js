import { useTranslation } from 'react-i18next';

import { useChangeTeamRoleMutation, useRemoveTeamMemberMutation } from '../../../api/companies';
import { useAction, useActionMenu } from '../../../components';
import { useAccount } from '../../../hooks';

export const ROLE_ICONS = { admin: 'shield-account-outline', member: 'account-outline' };

/** Returns `showMemberMenu(member)`, in which an admin changes a role or removes a colleague. */
export function useTeamMemberMenu(companyId) {
  const { t } = useTranslation();
  const account = useAccount();
  const { runAction } = useAction();
  const showActionMenu = useActionMenu();
  const [changeTeamRole] = useChangeTeamRoleMutation();
  const [removeTeamMember] = useRemoveTeamMemberMutation();

  const requestRoleChange = (member, role) =>
    runAction(() => changeTeamRole({ companyId, userId: member.id, body: { role } }), {
      confirmation: {
        title: member.name,
        message: t(`companies.roleDescriptions.${role}`),
        confirmLabel: t(`companies.team.assignRole.${role}`),
      },
      successMessage: t('companies.team.roleChanged'),
    });

  const requestRemoval = member =>
    runAction(() => removeTeamMember({ companyId, userId: member.id }), {
      confirmation: {
        title: t('companies.team.removeTitle', { name: member.name }),
        message: t('companies.team.removeMessage'),
        confirmLabel: t('companies.team.remove'),
        destructive: true,
      },
      successMessage: t('companies.team.removed'),
    });

  return function showMemberMenu(member) {
    const otherRole = member.companyRole === 'admin' ? 'member' : 'admin';
    const actions = [
      {
        label: t(`companies.team.assignRole.${otherRole}`),
        icon: ROLE_ICONS[otherRole],
        onPress: () => requestRoleChange(member, otherRole),
      },
      member.id !== account.id && {
        label: t('companies.team.remove'),
        icon: 'account-remove-outline',
        destructive: true,
        onPress: () => requestRemoval(member),
      },
    ];
    showActionMenu({ title: member.name, actions });
  };
}
