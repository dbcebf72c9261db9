import { useTranslation } from 'react-i18next';

import { EmptyState, Logo, Screen, ScreenHeader } from '../../components';
import { NotificationBell } from '../notifications/NotificationBell';

export function DiscoverScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader large leading={<Logo />} actions={<NotificationBell />} />
      <EmptyState
        icon="newspaper-variant-outline"
        title={t('feed.empty.title')}
        message={t('feed.empty.message')}
      />
    </Screen>
  );
}
