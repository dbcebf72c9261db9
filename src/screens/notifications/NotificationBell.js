import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCountUnreadNotificationsQuery } from '../../api/notifications';
import { IconButton } from '../../components';

/** The header button that opens the notification list, with a dot while any is unread. */
export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useCountUnreadNotificationsQuery().data?.count ?? 0;
  return (
    <IconButton
      icon="bell-outline"
      label={
        unreadCount > 0
          ? t('notifications.bellWithUnread', { unreadCount })
          : t('notifications.title')
      }
      showDot={unreadCount > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
