import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { NOTIFICATION_CATEGORIES } from '../../api/generated/reference';
import {
  useMarkNotificationsReadMutation,
  useRegisterPushTokenMutation,
} from '../../api/notifications';
import { useIsOnline } from '../../hooks';
import { isLinkShown } from '../../navigation/links';
import { usePlatform } from '../../platform/PlatformContext';
import { isPermissionDenied } from '../../platform/PlatformError';
import { useSocketEvent } from '../../realtime/SocketContext';

/** Pushes are best effort: the notification list holds whatever they miss. */
function reportFailure(error) {
  if (!isPermissionDenied(error)) {
    console.warn('A push notification step failed', error);
  }
}

/** Registers the device for pushes, and shows each one unless its screen is already in view. */
export function PushNotifications() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notifications, permissions } = usePlatform();
  const isOnline = useIsOnline();
  const [registerPushToken] = useRegisterPushTokenMutation();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();

  useEffect(() => {
    permissions.request('notifications').catch(reportFailure);
  }, [permissions]);

  useEffect(() => {
    const channelNames = NOTIFICATION_CATEGORIES.map(category => [
      category,
      t(`notifications.categories.${category}.name`),
    ]);
    notifications.createChannels(Object.fromEntries(channelNames)).catch(reportFailure);
  }, [notifications, t]);

  useEffect(() => {
    if (isOnline) {
      notifications
        .getDeviceToken()
        .then(token => registerPushToken({ body: { token } }), reportFailure);
    }
  }, [isOnline, notifications, registerPushToken]);

  useSocketEvent('push', ({ link, ...notification }) => {
    if (AppState.currentState !== 'background' && isLinkShown(link, navigation.getRootState())) {
      markNotificationsRead({ body: { link } });
    } else {
      notifications.display({ ...notification, data: { link } }).catch(reportFailure);
    }
  });

  return null;
}
