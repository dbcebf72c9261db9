import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { NOTIFICATION_CATEGORIES } from '../../api/generated/reference';
import {
  ListCard,
  PermissionNotice,
  Screen,
  ScreenContent,
  ScreenHeader,
  SwitchRow,
  Text,
} from '../../components';
import { useAccountSetting } from '../../hooks/useAccountSetting';
import { usePlatform } from '../../platform/PlatformContext';
import { CATEGORY_TILES } from './categories';

/** Checks again on each return to the app, as from the phone's settings. */
function useIsPermissionGranted() {
  const { permissions } = usePlatform();
  const [isGranted, setIsGranted] = useState(true);
  useEffect(() => {
    const checkPermission = () => permissions.isGranted('notifications').then(setIsGranted);
    checkPermission();
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [permissions]);
  return isGranted;
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const isPermissionGranted = useIsPermissionGranted();
  const [mutedCategories, saveMutedCategories] = useAccountSetting('mutedCategories');

  function switchCategory(category, isOn) {
    const otherCategories = mutedCategories.filter(muted => muted !== category);
    saveMutedCategories(isOn ? otherCategories : [...otherCategories, category]);
  }

  return (
    <Screen>
      <ScreenHeader title={t('notifications.settings.title')} />
      <ScreenContent>
        {!isPermissionGranted && <PermissionNotice permission="notifications" />}
        <ListCard>
          {NOTIFICATION_CATEGORIES.map(category => (
            <SwitchRow
              key={category}
              {...CATEGORY_TILES[category]}
              title={t(`notifications.categories.${category}.name`)}
              subtitle={t(`notifications.categories.${category}.description`)}
              value={!mutedCategories.includes(category)}
              onChange={isOn => switchCategory(category, isOn)}
            />
          ))}
        </ListCard>
        <Text variant="secondary" color="textMuted">
          {t('notifications.settings.hint')}
        </Text>
      </ScreenContent>
    </Screen>
  );
}
