import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import {
  trimHistory,
  useGetHistoryQuery,
  useLoadOlderMessagesMutation,
} from '../../../api/messageHistory';
import { hasGap } from '../../../api/messageSequences';

const ALWAYS_CATCH_UP = { refetchOnMountOrArgChange: true, refetchOnFocus: true };

/** The stored messages of the chat with `userId`, oldest first, and the paging of older ones. */
export function useHistory(userId) {
  const dispatch = useDispatch();
  const query = useGetHistoryQuery({ userId }, ALWAYS_CATCH_UP);
  const [loadOlderMessages, olderPage] = useLoadOlderMessagesMutation();
  const messages = query.currentData?.messages;
  const hasOlder = messages?.[0]?.sequence > 1;

  const { refetch } = query;
  const hasMissedEvents = messages && !query.isFetching && !query.isError && hasGap(messages);
  useEffect(() => {
    if (hasMissedEvents) {
      refetch();
    }
  }, [hasMissedEvents, refetch]);

  useEffect(() => () => void dispatch(trimHistory(userId)), [dispatch, userId]);

  return {
    query,
    messages,
    hasOlder,
    hasOlderFailed: olderPage.isError,
    loadOlder: () => hasOlder && !olderPage.isLoading && loadOlderMessages({ userId }),
  };
}
