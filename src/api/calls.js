import { provideList } from './cache';
import { callsApi } from './generated/calls';
import { keepOffline } from './offlineCache';

callsApi.enhanceEndpoints({
  addTagTypes: ['call', 'connection'],
  endpoints: {
    listCalls: { providesTags: provideList('call') },
    getCallPermission: {
      providesTags: (_result, _error, { userId }) => [{ type: 'connection', id: userId }],
    },
  },
});

keepOffline(callsApi.endpoints.listCalls, { isKept: query => !query.q });

export { callsApi, useGetCallPermissionQuery, useListCallsInfiniteQuery } from './generated/calls';
