import { createListTag, invalidateLists, provideList } from './cache';
import { notificationsApi } from './generated/notifications';
import { keepOffline } from './offlineCache';

notificationsApi.enhanceEndpoints({
  addTagTypes: ['notification'],
  endpoints: {
    listNotifications: { providesTags: provideList('notification') },
    countUnreadNotifications: { providesTags: [createListTag('notification')] },
    markNotificationsRead: { invalidatesTags: invalidateLists('notification') },
  },
});

keepOffline(notificationsApi.endpoints.listNotifications);

export {
  notificationsApi,
  useCountUnreadNotificationsQuery,
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
  useRegisterPushTokenMutation,
} from './generated/notifications';
