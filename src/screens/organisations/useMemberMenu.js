import { useTranslation } from 'react-i18next';

import {
  useChangeOrganisationRoleMutation,
  useRemoveOrganisationMemberMutation,
} from '../../api/organisations';
import { useAction, useActionMenu } from '../../components';
import { useAccount } from '../../hooks';

/** Returns `showMemberMenu({member, role})`, with which an admin manages one member. */
export function useMemberMenu(organisationId) {
  const { t } = useTranslation();
  const account = useAccount();
  const showActionMenu = useActionMenu();
  const { runAction } = useAction();
  const [changeRole] = useChangeOrganisationRoleMutation();
  const [removeMember] = useRemoveOrganisationMemberMutation();

  function buildAction(actionName, memberName, { startMutation, ...appearance }) {
    const label = t(`organisations.members.${actionName}.action`);
    const confirmation = {
      title: memberName,
      message: t(`organisations.members.${actionName}.message`),
      confirmLabel: label,
      destructive: appearance.destructive,
    };
    return { label, ...appearance, onPress: () => runAction(startMutation, { confirmation }) };
  }

  return function showMemberMenu({ member, role }) {
    const params = { organisationId, userId: member.id };
    const nextRole = role === 'admin' ? 'member' : 'admin';
    return showActionMenu({
      title: member.name,
      actions: [
        buildAction(nextRole === 'admin' ? 'promote' : 'demote', member.name, {
          icon: 'shield-account-outline',
          startMutation: () => changeRole({ ...params, body: { role: nextRole } }),
        }),
        member.id !== account.id &&
          buildAction('remove', member.name, {
            icon: 'account-remove-outline',
            destructive: true,
            startMutation: () => removeMember(params),
          }),
      ],
    });
  };
}
