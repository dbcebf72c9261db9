// A chat's cached messages are sorted by `sequence`, which the server assigns without gaps.

/** Returns the union of both lists in order. An incoming message replaces its cached copy. */
export function mergeMessages(cachedMessages, incomingMessages) {
  const messageBySequence = new Map(cachedMessages.map(message => [message.sequence, message]));
  for (const message of incomingMessages) {
    // A reply that was under way during a removal must not bring the content back.
    if (!messageBySequence.get(message.sequence)?.isRemoved) {
      messageBySequence.set(message.sequence, message);
    }
  }
  return [...messageBySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

function isAfterGap(message, index, messages) {
  return index > 0 && message.sequence !== messages[index - 1].sequence + 1;
}

export function hasGap(messages) {
  return messages.some(isAfterGap);
}

/** Returns the sequence of the last message before the first gap, or 0 without messages. */
export function getLastContiguousSequence(messages) {
  const gapIndex = messages.findIndex(isAfterGap);
  return messages.at(gapIndex === -1 ? -1 : gapIndex - 1)?.sequence ?? 0;
}

/** Drops the messages that a gap separates from `sequence`. They load again as older pages. */
export function dropBeforeGap(messages, sequence) {
  const gapIndex = messages.findLastIndex(
    (message, index) => message.sequence <= sequence && isAfterGap(message, index, messages),
  );
  return gapIndex === -1 ? messages : messages.slice(gapIndex);
}
