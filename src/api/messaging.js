import { api } from './baseApi';
import { createListTag } from './cache';
import { messagingApi } from './generated/messaging';
import { OFFLINE_CHAT_COUNT } from './messageHistory';
import { isUnfiltered, keepOffline } from './offlineCache';
import { getItems } from './paging';

/** The argument of the unfiltered list, which events patch. Filtered lists are refetched. */
export const ALL_CONVERSATIONS = {};

const LIST_TAG = createListTag('conversation');
const FILTERED_LISTS_TAG = { type: 'conversation', id: 'FILTERED_LISTS' };
const UNREAD_COUNT_TAG = { type: 'conversation', id: 'UNREAD_COUNT' };

export function createChatTag(userId) {
  return { type: 'conversation', id: userId };
}

messagingApi.enhanceEndpoints({
  addTagTypes: ['conversation', 'user'],
  endpoints: {
    listConversations: {
      providesTags: (_data, _error, filters) => [
        isUnfiltered(filters) ? LIST_TAG : FILTERED_LISTS_TAG,
      ],
    },
    countUnreadMessages: { providesTags: [UNREAD_COUNT_TAG] },
    getChat: {
      providesTags: (_chat, _error, { userId }) => [
        createChatTag(userId),
        { type: 'user', id: userId },
      ],
    },
  },
});

keepOffline(messagingApi.endpoints.listConversations, { isKept: isUnfiltered });
keepOffline(messagingApi.endpoints.countUnreadMessages);
keepOffline(messagingApi.endpoints.getChat, { maxEntries: OFFLINE_CHAT_COUNT });

/** A reply that is under way may predate an event, and RTK Query ignores a refetch during it. */
function waitForQueries(endpointNames) {
  return dispatch =>
    Promise.all(
      dispatch(api.util.getRunningQueriesThunk()).filter(({ queryCacheKey }) =>
        endpointNames.includes(queryCacheKey.split('(')[0]),
      ),
    );
}

/** Refetches the list, the unread count and the open chats, which may have missed events. */
export function resynchroniseConversations() {
  return async dispatch => {
    await dispatch(
      waitForQueries(['listConversations', 'countUnreadMessages', 'getChat', 'getHistory']),
    );
    dispatch(api.util.invalidateTags(['conversation']));
  };
}

export function refetchUnreadCount() {
  return async dispatch => {
    await dispatch(waitForQueries(['countUnreadMessages']));
    dispatch(api.util.invalidateTags([UNREAD_COUNT_TAG]));
  };
}

const selectAllConversations = messagingApi.endpoints.listConversations.select(ALL_CONVERSATIONS);

export function selectConversation(state, peerId) {
  return getItems(selectAllConversations(state).data).find(({ peer }) => peer.id === peerId);
}

function replaceConversation(conversation, movesToTop) {
  return api.util.updateQueryData('listConversations', ALL_CONVERSATIONS, ({ pages }) => {
    const isSame = ({ id }) => id === conversation.id;
    const { items } = pages.find(page => page.items.some(isSame));
    const index = items.findIndex(isSame);
    if (movesToTop) {
      items.splice(index, 1);
      pages[0].items.unshift(conversation);
    } else {
      items[index] = conversation;
    }
  });
}

/**
 * A thunk that applies `getChanges(conversation)` to the list's row for `peerId`, and refetches
 * the filtered lists. The full list is refetched only if it lacks the row, or if `getChanges`
 * returns null because the row has missed an event.
 */
export function updateConversation(peerId, getChanges) {
  return async (dispatch, getState) => {
    await dispatch(waitForQueries(['listConversations']));
    const conversation = selectConversation(getState(), peerId);
    const changes = conversation && getChanges(conversation);
    if (changes) {
      const movesToTop = changes.lastMessage?.sequence > conversation.lastMessage.sequence;
      dispatch(replaceConversation({ ...conversation, ...changes }, movesToTop));
    }
    dispatch(
      api.util.invalidateTags(changes ? [FILTERED_LISTS_TAG] : [FILTERED_LISTS_TAG, LIST_TAG]),
    );
  };
}

/** A thunk that raises `readSequence` or `peerReadSequence` of the chat with `userId`. */
export function advanceReadMark(userId, markName, sequence) {
  return async dispatch => {
    await dispatch(waitForQueries(['getChat']));
    dispatch(
      api.util.updateQueryData('getChat', { userId }, chat => {
        chat[markName] = Math.max(chat[markName], sequence);
      }),
    );
  };
}

export function useUnreadMessageCount() {
  return messagingApi.useCountUnreadMessagesQuery().data?.count ?? 0;
}

export {
  useGetChatQuery,
  useListConversationsInfiniteQuery,
  useMarkConversationReadMutation,
} from './generated/messaging';
