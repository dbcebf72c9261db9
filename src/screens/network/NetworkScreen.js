import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader } from '../../components';
import { NotificationBell } from '../notifications/NotificationBell';

export function NetworkScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader large title={t('navigation.tabs.Network')} actions={<NotificationBell />} />
      <EmptyState
        icon="account-group-outline"
        title={t('network.empty.title')}
        message={t('network.empty.message')}
      />
    </Screen>
  );
}
