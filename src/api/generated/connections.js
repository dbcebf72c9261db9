// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';
import { definePagedQuery } from '../paging';

export const connectionsApi = api.injectEndpoints({
  endpoints: build => ({
    getBusinessCard: build.query({
      query: ({ userId } = {}) => ({
        method: 'GET',
        url: `/users/${encodeURIComponent(userId)}`,
      }),
    }),
    listConnections: build.infiniteQuery(
      definePagedQuery(({ limit, q } = {}) => ({
        method: 'GET',
        url: `/connections`,
        params: { limit, q },
      })),
    ),
    inviteConnection: build.mutation({
      query: ({ body } = {}) => ({
        method: 'POST',
        url: `/connections`,
        data: body,
      }),
    }),
    listConnectionInvitations: build.infiniteQuery(
      definePagedQuery(({ limit, direction } = {}) => ({
        method: 'GET',
        url: `/connections/invitations`,
        params: { limit, direction },
      })),
    ),
    getConnectionCounts: build.query({
      query: () => ({
        method: 'GET',
        url: `/connections/counts`,
      }),
    }),
    acceptConnection: build.mutation({
      query: ({ userId } = {}) => ({
        method: 'POST',
        url: `/connections/${encodeURIComponent(userId)}/accept`,
      }),
    }),
    declineConnection: build.mutation({
      query: ({ userId } = {}) => ({
        method: 'POST',
        url: `/connections/${encodeURIComponent(userId)}/decline`,
      }),
    }),
    cancelConnection: build.mutation({
      query: ({ userId } = {}) => ({
        method: 'POST',
        url: `/connections/${encodeURIComponent(userId)}/cancel`,
      }),
    }),
    removeConnection: build.mutation({
      query: ({ userId } = {}) => ({
        method: 'DELETE',
        url: `/connections/${encodeURIComponent(userId)}`,
      }),
    }),
  }),
});

export const {
  useGetBusinessCardQuery,
  useListConnectionsInfiniteQuery,
  useInviteConnectionMutation,
  useListConnectionInvitationsInfiniteQuery,
  useGetConnectionCountsQuery,
  useAcceptConnectionMutation,
  useDeclineConnectionMutation,
  useCancelConnectionMutation,
  useRemoveConnectionMutation,
} = connectionsApi;
