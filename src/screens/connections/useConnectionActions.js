import { useTranslation } from 'react-i18next';

import {
  useAcceptConnectionMutation,
  useCancelConnectionMutation,
  useDeclineConnectionMutation,
  useInviteConnectionMutation,
  useRemoveConnectionMutation,
} from '../../api/connections';
import { useAction } from '../../components';

/** Each action takes the other member `{id, name}`, shows its outcome and resolves its success. */
export function useConnectionActions() {
  const { t } = useTranslation();
  const { runAction, isLoading } = useAction();
  const [inviteConnection] = useInviteConnectionMutation();
  const [acceptConnection] = useAcceptConnectionMutation();
  const [declineConnection] = useDeclineConnectionMutation();
  const [cancelConnection] = useCancelConnectionMutation();
  const [removeConnection] = useRemoveConnectionMutation();

  const describeConnection = (connection, name) =>
    connection.status === 'accepted'
      ? t('network.toasts.connected', { name })
      : t('network.toasts.invited');

  return {
    isLoading,
    invite: ({ id, name }) =>
      runAction(() => inviteConnection({ body: { userId: id } }), {
        successMessage: connection => describeConnection(connection, name),
      }),
    accept: ({ id, name }) =>
      runAction(() => acceptConnection({ userId: id }), {
        successMessage: t('network.toasts.connected', { name }),
      }),
    decline: ({ id }) =>
      runAction(() => declineConnection({ userId: id }), {
        successMessage: t('network.toasts.declined'),
      }),
    cancel: ({ id, name }) =>
      runAction(() => cancelConnection({ userId: id }), {
        confirmation: {
          title: t('network.withdraw.title'),
          message: t('network.withdraw.message', { name }),
          confirmLabel: t('network.withdraw.action'),
        },
        successMessage: t('network.toasts.withdrawn'),
      }),
    remove: ({ id, name }) =>
      runAction(() => removeConnection({ userId: id }), {
        confirmation: {
          title: t('network.remove.title'),
          message: t('network.remove.message', { name }),
          confirmLabel: t('network.remove.action'),
          destructive: true,
        },
        successMessage: t('network.toasts.removed'),
      }),
  };
}
