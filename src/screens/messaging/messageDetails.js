// What the list and the chat both say about a message, whether it is stored or in the outbox.

/** The icon and colour of each delivery status. Its label is `messaging.status.<status>`. */
export const STATUS_MARKS = {
  sending: { icon: 'clock-outline', color: 'textMuted' },
  failed: { icon: 'alert-circle-outline', color: 'error' },
  sent: { icon: 'check', color: 'textMuted' },
  read: { icon: 'check-all', color: 'secondary' },
};

export function isInOutbox(message) {
  return message.sequence === undefined;
}

export function isOwnMessage(message, userId) {
  return isInOutbox(message) || message.senderId === userId;
}

/** Returns the delivery status of the member's own message, or null where no mark is shown. */
export function getDeliveryStatus(message, userId, peerReadSequence) {
  if (isInOutbox(message)) {
    return message.error ? 'failed' : 'sending';
  }
  if (message.senderId !== userId || message.type === 'call' || message.isRemoved) {
    return null;
  }
  return message.sequence <= peerReadSequence ? 'read' : 'sent';
}

/** Returns the stored attachment, or the local file in the same shape. */
export function getAttachment({ attachment, file }) {
  if (!file) {
    return attachment;
  }
  const { uri, name, durationMs, ...details } = file;
  return { ...details, url: uri, fileName: name, durationSeconds: durationMs / 1000 };
}
