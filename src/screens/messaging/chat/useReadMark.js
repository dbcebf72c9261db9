import { useEffect, useState } from 'react';

import { getLastContiguousSequence } from '../../../api/messageSequences';
import { useMarkConversationReadMutation } from '../../../api/messaging';
import { useIsInView } from '../../../hooks';
import { createLink } from '../../../navigation/links';
import { usePlatform } from '../../../platform/PlatformContext';

/**
 * Marks the peer's messages as read while the chat is in view. Returns the sequence of the first
 * message that was unread when the chat opened, or null.
 */
export function useReadMark(peerId, chatQuery, historyQuery) {
  const { notifications } = usePlatform();
  const [markConversationRead] = useMarkConversationReadMutation();
  const isInView = useIsInView();
  const [firstUnreadSequence, setFirstUnreadSequence] = useState(undefined);

  // False during each refetch, so a mark that was lost with the connection is sent again after it.
  const isCurrent = [chatQuery, historyQuery].every(query => query.isSuccess && !query.isFetching);
  const messages = isCurrent ? historyQuery.data.messages : [];
  const firstUnread = messages.find(
    ({ senderId, sequence }) => senderId === peerId && sequence > chatQuery.data.readSequence,
  );
  if (isCurrent && firstUnreadSequence === undefined) {
    setFirstUnreadSequence(firstUnread?.sequence ?? null);
  }

  const sequenceToMark = isInView && firstUnread ? getLastContiguousSequence(messages) : null;
  useEffect(() => {
    if (sequenceToMark) {
      markConversationRead({ userId: peerId, body: { sequence: sequenceToMark } });
      // The id of a push is its link.
      notifications
        .cancel(createLink('Chat', { userId: peerId }))
        .catch(error => console.warn('Cannot cancel the notification of a read chat', error));
    }
  }, [markConversationRead, notifications, peerId, sequenceToMark]);

  return firstUnreadSequence ?? null;
}
