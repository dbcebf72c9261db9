import { toIsoDate } from '../../../utils';
import { getDeliveryStatus, isOwnMessage } from '../messageDetails';

/**
 * Returns the props of each MessageRow: the stored messages, then those in the outbox. A row's
 * `key` stays the same when its message moves from the outbox to the history.
 */
export function buildTimelineEntries({
  messages,
  outboxMessages,
  userId,
  peerReadSequence,
  firstUnreadSequence,
  hasOlder,
}) {
  // After a lost ack a message is in both lists.
  const storedClientIds = new Set(
    messages.filter(({ senderId }) => senderId === userId).map(({ clientId }) => clientId),
  );
  const unstoredMessages = outboxMessages.filter(({ clientId }) => !storedClientIds.has(clientId));

  return [...messages, ...unstoredMessages].map((message, index, allMessages) => {
    const isOwn = isOwnMessage(message, userId);
    const previous = allMessages[index - 1];
    return {
      key: (isOwn && message.clientId) || message.id,
      message,
      isOwn,
      status: getDeliveryStatus(message, userId, peerReadSequence),
      // The day of the oldest loaded message may begin on an older page.
      startsDay: previous ? toIsoDate(previous.sentAt) !== toIsoDate(message.sentAt) : !hasOlder,
      startsUnread: message.sequence === firstUnreadSequence,
    };
  });
}
