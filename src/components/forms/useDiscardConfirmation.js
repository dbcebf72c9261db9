import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../overlays/useConfirm';

/**
 * Asks before the screen is left while `hasChanges`: by the back button, a swipe or Android back.
 *
 * @param {boolean} hasChanges
 * @param {() => boolean} [canLeave] Checked on leaving, for a save that navigates before a render.
 */
export function useDiscardConfirmation(hasChanges, canLeave) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasChanges, async ({ data }) => {
    const isAllowed =
      canLeave?.() ||
      (await confirm({
        title: t('common.forms.discardTitle'),
        message: t('common.forms.discardMessage'),
        confirmLabel: t('common.forms.discard'),
        cancelLabel: t('common.forms.keepEditing'),
        destructive: true,
      }));
    if (isAllowed) {
      navigation.dispatch(data.action);
    }
  });
}
