import { useTranslation } from 'react-i18next';

import { useChangeTeamRoleMutation, useRemoveTeamMemberMutation } from '../../../api/companies';
import { showErrorToast, showToast, useActionMenu, useConfirm } from '../../../components';
import { useAccount } from '../../../hooks';

export const ROLE_ICONS = { admin: 'shield-account-outline', member: 'account-outline' };

/** Returns `showMemberMenu(member)`, in which an admin changes a role or removes a colleague. */
export function useTeamMemberMenu(companyId) {
  const { t } = useTranslation();
  const account = useAccount();
  const confirm = useConfirm();
  const showActionMenu = useActionMenu();
  const [changeTeamRole] = useChangeTeamRoleMutation();
  const [removeTeamMember] = useRemoveTeamMemberMutation();

  async function requestRoleChange(member, role) {
    const isConfirmed = await confirm({
      title: member.name,
      message: t(`companies.roleDescriptions.${role}`),
      confirmLabel: t(`companies.team.assignRole.${role}`),
    });
    if (isConfirmed) {
      await changeTeamRole({ companyId, userId: member.id, body: { role } }).unwrap();
      showToast(t('companies.team.roleChanged'));
    }
  }

  async function requestRemoval(member) {
    const isConfirmed = await confirm({
      title: t('companies.team.removeTitle', { name: member.name }),
      message: t('companies.team.removeMessage'),
      confirmLabel: t('companies.team.remove'),
      destructive: true,
    });
    if (isConfirmed) {
      await removeTeamMember({ companyId, userId: member.id }).unwrap();
      showToast(t('companies.team.removed'));
    }
  }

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
    showActionMenu({ title: member.name, actions }).catch(showErrorToast);
  };
}
