// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';
import { definePagedQuery } from '../paging';

export const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.infiniteQuery(
      definePagedQuery(({ limit } = {}) => ({
        method: 'GET',
        url: `/notifications`,
        params: { limit },
      })),
    ),
    countUnreadNotifications: build.query({
      query: () => ({
        method: 'GET',
        url: `/notifications/unread-count`,
      }),
    }),
    markNotificationsRead: build.mutation({
      query: ({ body } = {}) => ({
        method: 'POST',
        url: `/notifications/read`,
        data: body,
      }),
    }),
    registerPushToken: build.mutation({
      query: ({ body } = {}) => ({
        method: 'PUT',
        url: `/notifications/push-token`,
        data: body,
      }),
    }),
  }),
});

export const {
  useListNotificationsInfiniteQuery,
  useCountUnreadNotificationsQuery,
  useMarkNotificationsReadMutation,
  useRegisterPushTokenMutation,
} = notificationsApi;
