// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';
import { definePagedQuery } from '../paging';

export const messagingApi = api.injectEndpoints({
  endpoints: build => ({
    listConversations: build.infiniteQuery(
      definePagedQuery(({ limit, q, isUnread } = {}) => ({
        method: 'GET',
        url: `/conversations`,
        params: { limit, q, isUnread },
      })),
    ),
    countUnreadMessages: build.query({
      query: () => ({
        method: 'GET',
        url: `/conversations/unread-count`,
      }),
    }),
    getChat: build.query({
      query: ({ userId } = {}) => ({
        method: 'GET',
        url: `/conversations/${encodeURIComponent(userId)}`,
      }),
    }),
    listMessages: build.infiniteQuery(
      definePagedQuery(({ userId, limit } = {}) => ({
        method: 'GET',
        url: `/conversations/${encodeURIComponent(userId)}/messages`,
        params: { limit },
      })),
    ),
    markConversationRead: build.mutation({
      query: ({ userId, body } = {}) => ({
        method: 'POST',
        url: `/conversations/${encodeURIComponent(userId)}/read`,
        data: body,
      }),
    }),
    getMessage: build.query({
      query: ({ messageId } = {}) => ({
        method: 'GET',
        url: `/messages/${encodeURIComponent(messageId)}`,
      }),
    }),
  }),
});

export const {
  useListConversationsInfiniteQuery,
  useCountUnreadMessagesQuery,
  useGetChatQuery,
  useListMessagesInfiniteQuery,
  useMarkConversationReadMutation,
  useGetMessageQuery,
} = messagingApi;
