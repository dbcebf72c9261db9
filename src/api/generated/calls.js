// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';
import { definePagedQuery } from '../paging';

export const callsApi = api.injectEndpoints({
  endpoints: build => ({
    listCalls: build.infiniteQuery(
      definePagedQuery(({ limit, q } = {}) => ({
        method: 'GET',
        url: `/calls`,
        params: { limit, q },
      })),
    ),
    getCallPermission: build.query({
      query: ({ userId } = {}) => ({
        method: 'GET',
        url: `/users/${encodeURIComponent(userId)}/call-permission`,
      }),
    }),
  }),
});

export const {
  useListCallsInfiniteQuery,
  useGetCallPermissionQuery,
} = callsApi;
