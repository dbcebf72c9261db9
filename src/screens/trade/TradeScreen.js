import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader } from '../../components';
import { NotificationBell } from '../notifications/NotificationBell';

export function TradeScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader large title={t('navigation.tabs.Trade')} actions={<NotificationBell />} />
      <EmptyState
        icon="handshake-outline"
        title={t('trade.empty.title')}
        message={t('trade.empty.message')}
      />
    </Screen>
  );
}
