import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast, useActionMenu } from '../../components';
import { createLink } from '../../navigation/links';
import { usePlatform } from '../../platform/PlatformContext';
import { useBlockActions } from '../connections/useBlockActions';
import { useConnectionActions } from '../connections/useConnectionActions';
import { useReportAction } from '../reports/useReport';
import { useSanctions } from '../reports/useSanctions';

/** Returns `showCardMenu(card)`, which lists the less frequent actions on another member. */
export function useCardMenu() {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  const showActionMenu = useActionMenu();
  const { remove } = useConnectionActions();
  const { block } = useBlockActions();
  const createReportAction = useReportAction();
  const { listMemberActions } = useSanctions();

  const copyLink = card =>
    clipboard
      .copyText(createLink('BusinessCard', { userId: card.id }))
      .then(() => showToast(t('network.toasts.linkCopied')), showErrorToast);

  return card =>
    showActionMenu({
      title: card.name,
      actions: [
        { label: t('network.card.copyLink'), icon: 'link-variant', onPress: () => copyLink(card) },
        card.connectionState === 'connected' && {
          label: t('network.remove.action'),
          icon: 'account-minus-outline',
          onPress: () => remove(card),
        },
        !card.isBlocked && {
          label: t('network.block.action'),
          icon: 'account-cancel-outline',
          destructive: true,
          onPress: () => block(card),
        },
        createReportAction({ targetType: 'member', targetId: card.id }),
        ...listMemberActions(card),
      ],
    });
}
