// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';
import { definePagedQuery } from '../paging';

export const usersApi = api.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query({
      query: () => ({
        method: 'GET',
        url: `/users/me`,
      }),
    }),
    updateAccount: build.mutation({
      query: ({ body } = {}) => ({
        method: 'PATCH',
        url: `/users/me`,
        data: body,
      }),
    }),
    findNearestCity: build.mutation({
      query: ({ body } = {}) => ({
        method: 'POST',
        url: `/cities/nearest`,
        data: body,
      }),
    }),
    listBlockedMembers: build.infiniteQuery(
      definePagedQuery(({ limit } = {}) => ({
        method: 'GET',
        url: `/blocks`,
        params: { limit },
      })),
    ),
    blockMember: build.mutation({
      query: ({ userId } = {}) => ({
        method: 'PUT',
        url: `/blocks/${encodeURIComponent(userId)}`,
      }),
    }),
    unblockMember: build.mutation({
      query: ({ userId } = {}) => ({
        method: 'DELETE',
        url: `/blocks/${encodeURIComponent(userId)}`,
      }),
    }),
  }),
});

export const {
  useGetAccountQuery,
  useUpdateAccountMutation,
  useFindNearestCityMutation,
  useListBlockedMembersInfiniteQuery,
  useBlockMemberMutation,
  useUnblockMemberMutation,
} = usersApi;
