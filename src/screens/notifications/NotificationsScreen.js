import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCountUnreadNotificationsQuery,
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../api/notifications';
import { IconButton, PagedList, Screen, ScreenHeader, showErrorToast } from '../../components';
import { useOpenLink } from '../../navigation/links';
import { NotificationRow } from './NotificationRow';

function MarkAllReadButton() {
  const { t } = useTranslation();
  const { data } = useCountUnreadNotificationsQuery();
  const [markRead, { isLoading }] = useMarkNotificationsReadMutation();
  if (!data?.count) {
    return null;
  }
  return (
    <IconButton
      icon="check-all"
      label={t('notifications.markAllRead')}
      loading={isLoading}
      onPress={() => markRead({ body: {} }).unwrap().catch(showErrorToast)}
    />
  );
}

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const query = useListNotificationsInfiniteQuery();
  const [markRead] = useMarkNotificationsReadMutation();

  const openNotification = useCallback(
    ({ id, link, readAt }) => {
      if (readAt === null) {
        markRead({ body: { id } });
      }
      openLink(link);
    },
    [markRead, openLink],
  );

  return (
    <Screen background="surface">
      <ScreenHeader
        title={t('notifications.title')}
        actions={
          <>
            <MarkAllReadButton />
            <IconButton
              icon="cog-outline"
              label={t('notifications.settings.title')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          </>
        }
      />
      <PagedList
        query={query}
        layout="rows"
        renderItem={({ item }) => (
          <NotificationRow notification={item} onPress={openNotification} />
        )}
        empty={{
          icon: 'bell-outline',
          title: t('notifications.empty.title'),
          message: t('notifications.empty.message'),
        }}
      />
    </Screen>
  );
}
