import { api } from '../api/baseApi';
import { createChatTag } from '../api/messaging';
import {
  messageChanged,
  queueFailed,
  selectOutboxMessage,
  selectOutboxMessages,
} from '../store/outboxSlice';
import { receiveMessage } from './messageEvents';
import { attemptDelivery, waitFor } from './outboxDelivery';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 2000;

/** After these errors the server has not decided about the message, so it is sent again. */
const RECOVERABLE_CODES = [
  'network_error',
  'cancelled',
  'unknown_error',
  'internal_error',
  'service_unavailable',
  'conflict',
  'token_expired',
  'session_revoked',
  'media_not_found',
];

function failMessage({ clientId, recipient }, { code, details }) {
  return dispatch => {
    const error = { code, details };
    if (RECOVERABLE_CODES.includes(code) || code === 'rate_limited') {
      dispatch(queueFailed({ recipientId: recipient.id, error }));
    } else {
      dispatch(messageChanged({ clientId, error }));
      // The refusal may be the first sign of a block or of a deleted account.
      dispatch(api.util.invalidateTags([createChatTag(recipient.id)]));
    }
  };
}

/** A thunk that ends with the message delivered, failed or discarded, or with `signal` aborted. */
function deliverMessage(clientId, signal) {
  return async (dispatch, getState) => {
    const getMessage = () => !signal.aborted && selectOutboxMessage(getState(), clientId);

    for (let attemptCount = 1; getMessage(); attemptCount += 1) {
      const recipientId = getMessage().recipient.id;
      try {
        const message = await dispatch(attemptDelivery(getMessage(), signal));
        if (!signal.aborted) {
          dispatch(receiveMessage({ message, memberIds: [recipientId, message.senderId] }));
        }
        return;
      } catch (error) {
        if (!getMessage()) {
          return;
        }
        if (error.code === 'media_not_found') {
          dispatch(messageChanged({ clientId, attachmentId: undefined }));
        }
        if (attemptCount === MAX_ATTEMPT_COUNT || !RECOVERABLE_CODES.includes(error.code)) {
          dispatch(failMessage(getMessage(), error));
          return;
        }
        await waitFor(RETRY_DELAY_MS, signal);
      }
    }
  };
}

/**
 * Sends the outbox until the returned function is called: one message at a time in each chat, and
 * chats independently of each other. Run it only while the device is online, so that time without
 * a network uses up no attempt.
 */
export function startOutboxSender(store) {
  const deliveryByRecipientId = new Map();

  async function startDelivery({ clientId, recipient }) {
    const controller = new AbortController();
    deliveryByRecipientId.set(recipient.id, { clientId, controller });
    await store.dispatch(deliverMessage(clientId, controller.signal));
    if (!controller.signal.aborted) {
      deliveryByRecipientId.delete(recipient.id);
      updateDeliveries();
    }
  }

  function updateDeliveries() {
    const state = store.getState();
    // A message leaves the outbox on its ack, on its `message:new`, or when it is discarded.
    deliveryByRecipientId.forEach(({ clientId, controller }, recipientId) => {
      if (!selectOutboxMessage(state, clientId)) {
        deliveryByRecipientId.delete(recipientId);
        controller.abort();
      }
    });
    for (const message of selectOutboxMessages(state)) {
      if (!message.error && !deliveryByRecipientId.has(message.recipient.id)) {
        startDelivery(message);
      }
    }
  }

  const unsubscribe = store.subscribe(updateDeliveries);
  updateDeliveries();

  return function stopOutboxSender() {
    unsubscribe();
    deliveryByRecipientId.forEach(({ controller }) => controller.abort());
  };
}
