import { createChangeTags, createListTag, invalidateOnChange, provideList } from './cache';
import { connectionsApi } from './generated/connections';
import { isUnfiltered, keepOffline } from './offlineCache';

/** The API stops counting here. */
export const MAX_CONNECTION_COUNT = 500;

const OFFLINE_CARD_COUNT = 20;

// The id of a `connection` tag is that of the other member.
const changesConnection = {
  invalidatesTags: invalidateOnChange(({ userId, body }) =>
    createChangeTags('connection', userId ?? body.userId),
  ),
};

connectionsApi.enhanceEndpoints({
  addTagTypes: ['company', 'connection', 'user'],
  endpoints: {
    getBusinessCard: {
      providesTags: (card, _error, { userId }) => [
        { type: 'user', id: userId },
        { type: 'connection', id: userId },
        card?.company && { type: 'company', id: card.company.id },
      ],
    },
    listConnections: { providesTags: provideList('connection') },
    listConnectionInvitations: { providesTags: provideList('connection') },
    getConnectionCounts: { providesTags: [createListTag('connection')] },
    inviteConnection: changesConnection,
    acceptConnection: changesConnection,
    declineConnection: changesConnection,
    cancelConnection: changesConnection,
    removeConnection: changesConnection,
  },
});

keepOffline(connectionsApi.endpoints.getBusinessCard, { maxEntries: OFFLINE_CARD_COUNT });
keepOffline(connectionsApi.endpoints.listConnections, { isKept: isUnfiltered });
keepOffline(connectionsApi.endpoints.listConnectionInvitations, { maxEntries: 2 });
keepOffline(connectionsApi.endpoints.getConnectionCounts);

export {
  useAcceptConnectionMutation,
  useCancelConnectionMutation,
  useDeclineConnectionMutation,
  useGetBusinessCardQuery,
  useGetConnectionCountsQuery,
  useInviteConnectionMutation,
  useListConnectionInvitationsInfiniteQuery,
  useListConnectionsInfiniteQuery,
  useRemoveConnectionMutation,
} from './generated/connections';
