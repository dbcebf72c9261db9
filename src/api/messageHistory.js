import { original } from '@reduxjs/toolkit';

import { api } from './baseApi';
import { messagingApi } from './generated/messaging';
import { dropBeforeGap, getLastContiguousSequence, mergeMessages } from './messageSequences';
import { keepOffline } from './offlineCache';
import { hasUrlExpired } from './signedUrls';

// An infinite query would refetch every loaded page after a reconnect. A history is one cache
// entry instead, `{messages}` from oldest to newest, and a refetch loads only what it lacks.

const HISTORY_PAGE_SIZE = 30;
export const OFFLINE_CHAT_COUNT = 30;
const MAX_CATCH_UP_COUNT = 100;

/** Resolves `{data}`, the `limit` messages below sequence `cursor` in ascending order, or `{error}`. */
async function fetchMessages(baseQuery, userId, params) {
  const url = `/conversations/${encodeURIComponent(userId)}/messages`;
  const { data, error } = await baseQuery({ method: 'GET', url, params });
  return error ? { error } : { data: [...data.items].reverse() };
}

/** Loads the newest page, and the messages between it and the cached ones. */
async function catchUp({ userId }, { getState }, _options, baseQuery) {
  const newest = await fetchMessages(baseQuery, userId, { limit: HISTORY_PAGE_SIZE });
  if (newest.error) {
    return newest;
  }
  const cachedSequence = getLastContiguousSequence(selectCachedMessages(getState(), userId));
  const cursor = newest.data[0]?.sequence ?? 0;
  const missingCount = cursor - cachedSequence - 1;
  if (cachedSequence === 0 || missingCount <= 0 || missingCount > MAX_CATCH_UP_COUNT) {
    return { data: { messages: newest.data } };
  }
  const missing = await fetchMessages(baseQuery, userId, { cursor, limit: missingCount });
  return missing.error ? missing : { data: { messages: [...missing.data, ...newest.data] } };
}

function mergeCatchUp(history, { messages }) {
  const mergedMessages = mergeMessages(original(history).messages, messages);
  return { messages: dropBeforeGap(mergedMessages, messages[0]?.sequence) };
}

async function loadOlderMessages({ userId }, { dispatch, getState }, _options, baseQuery) {
  const getOldestSequence = () => selectCachedMessages(getState(), userId)[0]?.sequence;
  const cursor = getOldestSequence();
  const page = await fetchMessages(baseQuery, userId, { cursor, limit: HISTORY_PAGE_SIZE });
  if (page.error) {
    return page;
  }
  if (getOldestSequence() === cursor) {
    dispatch(addToHistory(userId, page.data));
  }
  return { data: null };
}

const historyApi = api.enhanceEndpoints({ addTagTypes: ['conversation'] }).injectEndpoints({
  endpoints: build => ({
    getHistory: build.query({
      queryFn: catchUp,
      merge: mergeCatchUp,
      providesTags: [{ type: 'conversation', id: 'HISTORY' }],
    }),
    loadOlderMessages: build.mutation({ queryFn: loadOlderMessages }),
  }),
});

function keepNewestPage({ messages }) {
  return { messages: messages.slice(-HISTORY_PAGE_SIZE) };
}

keepOffline(historyApi.endpoints.getHistory, {
  maxEntries: OFFLINE_CHAT_COUNT,
  trim: keepNewestPage,
});

export const { useGetHistoryQuery, useLoadOlderMessagesMutation } = historyApi;

export function selectCachedMessages(state, userId) {
  return historyApi.endpoints.getHistory.select({ userId })(state).data?.messages ?? [];
}

function updateHistory(userId, getNextHistory) {
  return api.util.updateQueryData('getHistory', { userId }, draft =>
    getNextHistory(original(draft)),
  );
}

function addToHistory(userId, messages) {
  return updateHistory(userId, history => ({
    messages: mergeMessages(history.messages, messages),
  }));
}

/** Adds or replaces one message of the chat with `userId`, if that chat is cached or loading. */
export function cacheMessage(userId, message) {
  return dispatch => {
    const addMessage = () => dispatch(addToHistory(userId, [message]));
    addMessage();
    // The reply to a first load may predate the message, and there is no cache to add it to yet.
    dispatch(api.util.getRunningQueryThunk('getHistory', { userId }))?.then(addMessage);
  };
}

/** Forgets the older pages of a chat, so that it opens as fast the next time. */
export function trimHistory(userId) {
  return updateHistory(userId, keepNewestPage);
}

/** A thunk that resolves the attachment of `message`, signed again if its URL has expired. */
export function loadAttachment({ id, attachment }) {
  return async dispatch => {
    if (!hasUrlExpired(attachment.url)) {
      return attachment;
    }
    const options = { subscribe: false, forceRefetch: true };
    const { data } = await dispatch(
      messagingApi.endpoints.getMessage.initiate({ messageId: id }, options),
    );
    return data?.attachment ?? attachment;
  };
}
