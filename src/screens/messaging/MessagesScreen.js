import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader } from '../../components';
import { NotificationBell } from '../notifications/NotificationBell';

export function MessagesScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader large title={t('navigation.tabs.Messages')} actions={<NotificationBell />} />
      <EmptyState
        icon="message-text-outline"
        title={t('messaging.empty.title')}
        message={t('messaging.empty.message')}
      />
    </Screen>
  );
}
