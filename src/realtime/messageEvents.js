import { cacheMessage } from '../api/messageHistory';
import { advanceReadMark, refetchUnreadCount, updateConversation } from '../api/messaging';
import { selectUserId } from '../store/authSlice';
import { dequeueMessage } from '../store/outbox';

// Each thunk may see an event twice or out of order: an ack repeats a `message:new`, and two
// server processes publish independently.

function isUnreadBy(userId, { senderId, call }) {
  return senderId !== userId && (call === null || call.outcome === 'missed');
}

function getChangesForMessage({ lastMessage, unreadCount }, message, userId) {
  if (message.sequence <= lastMessage.sequence) {
    return message.sequence === lastMessage.sequence && message.isRemoved
      ? { lastMessage: message }
      : {};
  }
  if (message.sequence > lastMessage.sequence + 1) {
    return null;
  }
  return { lastMessage: message, unreadCount: unreadCount + (isUnreadBy(userId, message) ? 1 : 0) };
}

/** Applies an ack, a `message:new` or a `message:removed` to the chat, the list and the outbox. */
export function receiveMessage({ message, memberIds }) {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    const peerId = memberIds.find(memberId => memberId !== userId);
    dispatch(cacheMessage(peerId, message));
    dispatch(updateConversation(peerId, row => getChangesForMessage(row, message, userId)));
    if (message.senderId === userId) {
      dispatch(dequeueMessage(message.clientId));
    } else if (isUnreadBy(userId, message)) {
      dispatch(refetchUnreadCount());
    }
  };
}

/** Applies a `message:status`, which says how far one of the two members has read. */
export function receiveStatus({ readerId, senderId, readSequence, lastSequence, unreadCount }) {
  return (dispatch, getState) => {
    if (readerId === selectUserId(getState())) {
      dispatch(advanceReadMark(senderId, 'readSequence', readSequence));
      dispatch(refetchUnreadCount());
      dispatch(
        updateConversation(senderId, row =>
          row.lastMessage.sequence === lastSequence ? { unreadCount } : null,
        ),
      );
    } else {
      dispatch(advanceReadMark(readerId, 'peerReadSequence', readSequence));
      dispatch(
        updateConversation(readerId, row => ({
          peerReadSequence: Math.max(row.peerReadSequence, readSequence),
        })),
      );
    }
  };
}
