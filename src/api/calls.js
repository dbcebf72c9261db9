import { provideList } from './cache';
import { callsApi } from './generated/calls';
import { isUnfiltered, keepOffline } from './offlineCache';

callsApi.enhanceEndpoints({
  addTagTypes: ['call', 'connection'],
  endpoints: {
    listCalls: { providesTags: provideList('call') },
    getCallPermission: {
      providesTags: (_result, _error, { userId }) => [{ type: 'connection', id: userId }],
    },
  },
});

keepOffline(callsApi.endpoints.listCalls, { isKept: isUnfiltered });

/** Loads the permission beside a screen's own record, not after it. Skips without `userId`. */
export function useCallPermissionPrefetch(userId) {
  callsApi.endpoints.getCallPermission.useQuerySubscription(
    { userId },
    { refetchOnMountOrArgChange: true, skip: !userId },
  );
}

export { callsApi, useGetCallPermissionQuery, useListCallsInfiniteQuery } from './generated/calls';
