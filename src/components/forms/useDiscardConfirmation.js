import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../overlays/useConfirm';

/**
 * Asks before the screen is left while `hasChanges`: by the back button, a swipe or Android back.
 *
 * @param {boolean} hasChanges
 * @param {() => Promise<boolean> | null} getRunningSave Leaving during a save does not ask: it waits,
 *   and stays if the save fails.
 */
export function useDiscardConfirmation(hasChanges, getRunningSave) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasChanges, async ({ data }) => {
    const isAllowed = await (getRunningSave() ??
      confirm({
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
