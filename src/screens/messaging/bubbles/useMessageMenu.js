import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { showErrorToast, showToast, useActionMenu, useConfirm } from '../../../components';
import { usePlatform } from '../../../platform/PlatformContext';
import { dequeueMessage } from '../../../store/outbox';
import { useReportAction } from '../../reports/useReport';
import { isInOutbox } from '../messageDetails';

/** Returns `discardMessage(message)`, which asks before it takes a message out of the outbox. */
export function useDiscardMessage() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  return async function discardMessage({ clientId }) {
    const isConfirmed = await confirm({
      title: t('messaging.discard.title'),
      message: t('messaging.discard.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      dispatch(dequeueMessage(clientId));
    }
  };
}

/** Returns the function that opens the menu of `message`, or undefined if it has no action. */
export function useMessageMenu(message, isOwn) {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  const showActionMenu = useActionMenu();
  const discardMessage = useDiscardMessage();
  const createReportAction = useReportAction();
  const isReportable = !isOwn && !message.isRemoved && message.type !== 'call';

  const actions = [
    message.text && {
      label: t('messaging.copy'),
      icon: 'content-copy',
      onPress: () =>
        clipboard
          .copyText(message.text)
          .then(() => showToast(t('messaging.copied')), showErrorToast),
    },
    isInOutbox(message) && {
      label: t('common.delete'),
      icon: 'delete-outline',
      destructive: true,
      onPress: () => discardMessage(message),
    },
    isReportable && createReportAction({ targetType: 'message', targetId: message.id }),
  ].filter(Boolean);

  return actions.length > 0 ? () => showActionMenu({ actions }) : undefined;
}
