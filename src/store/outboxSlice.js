import { createSelector, createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {object} OutboxMessage
 * @property {string} clientId
 * @property {import('../api/generated/types').MemberSummary} recipient
 * @property {'text'|'image'|'file'|'audio'|'product'|'offer'} type
 * @property {string} sentAt When the member pressed Send.
 * @property {string} [text]
 * @property {import('../platform/types').LocalFile} [file] Kept until the ack.
 * @property {string} [attachmentId] Set once `file` is uploaded.
 * @property {number} [uploadProgress] From 0 to 1.
 * @property {object} [product] The card of a `product` message.
 * @property {object} [offer] The card of an `offer` message.
 * @property {import('../api/errors').ApiError} [error] Set while the message is failed.
 */

function findMessage(state, clientId) {
  return state.messages.find(message => message.clientId === clientId);
}

function listChatMessages(messages, recipientId) {
  return messages.filter(message => message.recipient.id === recipientId);
}

/** Messages that the server has not acknowledged yet, oldest first. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { messages: [] },
  reducers: {
    messageQueued(state, { payload: message }) {
      state.messages.push(message);
    },

    messageChanged(state, { payload: { clientId, ...changes } }) {
      Object.assign(findMessage(state, clientId) ?? {}, changes);
    },

    /** Fails every waiting message of a chat, so that none overtakes the one that failed first. */
    queueFailed(state, { payload: { recipientId, error } }) {
      listChatMessages(state.messages, recipientId).forEach(message => {
        message.error ??= error;
      });
    },

    /** Sends a failed message again, in order with those of its chat that failed the same way. */
    messageRetried(state, { payload: { recipient, error } }) {
      listChatMessages(state.messages, recipient.id)
        .filter(message => message.error?.code === error.code)
        .forEach(message => delete message.error);
    },

    messageDequeued(state, { payload: clientId }) {
      state.messages = state.messages.filter(message => message.clientId !== clientId);
    },
  },
  selectors: {
    selectOutboxMessages: state => state.messages,
    selectOutboxMessage: findMessage,
    selectChatOutbox: createSelector(
      [state => state.messages, (_state, recipientId) => recipientId],
      listChatMessages,
    ),
    selectUnsentMessageCount: state => state.messages.length,
  },
});

export const { messageChanged, messageDequeued, messageQueued, messageRetried, queueFailed } =
  outboxSlice.actions;
export const {
  selectChatOutbox,
  selectOutboxMessage,
  selectOutboxMessages,
  selectUnsentMessageCount,
} = outboxSlice.selectors;
