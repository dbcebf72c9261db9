import { useTranslation } from 'react-i18next';

import { useBlockMemberMutation, useUnblockMemberMutation } from '../../api/account';
import { useAction } from '../../components';

/** `block` and `unblock` take a member `{id, name}`, ask first and resolve their success. */
export function useBlockActions() {
  const { t } = useTranslation();
  const { runAction, isLoading } = useAction();
  const [blockMember] = useBlockMemberMutation();
  const [unblockMember] = useUnblockMemberMutation();
  return {
    isLoading,
    block: ({ id, name }) =>
      runAction(() => blockMember({ userId: id }), {
        confirmation: {
          title: t('network.block.title', { name }),
          message: t('network.block.message'),
          confirmLabel: t('network.block.action'),
          destructive: true,
        },
      }),
    unblock: ({ id, name }) =>
      runAction(() => unblockMember({ userId: id }), {
        confirmation: {
          title: t('profile.blocked.confirmTitle', { name }),
          message: t('profile.blocked.confirmMessage'),
          confirmLabel: t('profile.blocked.unblock'),
        },
      }),
  };
}
