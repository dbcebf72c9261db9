import { createClientId } from '../utils';
import { messageDequeued, messageQueued, selectOutboxMessage } from './outboxSlice';

/** The upload purpose of each message type that has a file. */
export const PURPOSE_BY_TYPE = {
  image: 'message_image',
  file: 'message_file',
  audio: 'voice_note',
};

/**
 * A thunk that puts messages in the outbox, all or none. Their files are copied first, so that
 * they outlive a restart; without files the messages are queued synchronously.
 *
 * @param {import('../api/generated/types').MemberSummary} recipient
 * @param {{type: string, text?: string, file?: object, product?: object, offer?: object}[]} contents
 */
export function queueMessages(recipient, contents) {
  return async (dispatch, _getState, { platform }) => {
    const keptContents = [];
    for (const content of contents) {
      const file = content.file && (await platform.files.persist(content.file));
      keptContents.push({ ...content, file });
    }
    const sentAt = new Date().toISOString();
    keptContents.forEach(content =>
      dispatch(messageQueued({ ...content, clientId: createClientId(), recipient, sentAt })),
    );
  };
}

/** A thunk that takes a delivered or discarded message out of the outbox, and deletes its file. */
export function dequeueMessage(clientId) {
  return (dispatch, getState, { platform }) => {
    const message = selectOutboxMessage(getState(), clientId);
    if (message) {
      dispatch(messageDequeued(clientId));
    }
    if (message?.file) {
      platform.files
        .remove(message.file)
        .catch(error => console.warn('Cannot delete the file of a sent message', error));
    }
  };
}
