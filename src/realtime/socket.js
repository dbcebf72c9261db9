import { io } from 'socket.io-client';

import { createApiError, createNetworkError } from '../api/errors';

const ACK_TIMEOUT_MS = 10_000;
const RENEWAL_MARGIN_MS = 60_000;
const RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * The app's one Socket.IO connection. Between `open` and `close` it reconnects without limit and
 * renews its token ahead of expiry. Subscriptions outlive reconnects.
 */
export function createSocket({ url, tokenManager, createConnection = io }) {
  let isOpen = false;
  let refusalCount = 0;
  let presentedToken = null;
  let timer = null;

  const connection = createConnection(url, {
    autoConnect: false,
    transports: ['websocket'],
    auth(sendAuth) {
      presentedToken = tokenManager.getAccessToken();
      sendAuth({ token: presentedToken });
    },
  });

  function scheduleTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = isOpen ? setTimeout(callback, delayMs) : null;
  }

  async function sendWithAck(event, payload) {
    // Socket.IO would buffer the event, and could deliver it under the next member's token.
    if (!connection.connected) {
      throw createNetworkError(`The socket is not connected: ${event} was not sent`);
    }
    const ack = await connection
      .timeout(ACK_TIMEOUT_MS)
      .emitWithAck(event, payload)
      .catch(error => Promise.reject(createNetworkError(`No ack for ${event}: ${error.message}`)));
    if (ack.error) {
      throw createApiError(ack.error);
    }
    return ack.data;
  }

  function scheduleRenewal() {
    const delayMs = tokenManager.getMillisecondsToExpiry() - RENEWAL_MARGIN_MS;
    scheduleTimer(renewToken, Math.max(delayMs, RETRY_DELAY_MS));
  }

  async function renewToken() {
    try {
      await tokenManager.refresh(presentedToken);
      const token = tokenManager.getAccessToken();
      await sendWithAck('session:renew', { token });
      presentedToken = token;
      scheduleRenewal();
    } catch {
      if (connection.connected) {
        scheduleTimer(renewToken, MAX_RETRY_DELAY_MS);
      }
    }
  }

  async function reconnectWithNewToken() {
    // A failed refresh leads to another refusal, and so to another attempt.
    await Promise.allSettled([tokenManager.refresh(presentedToken)]);
    if (isOpen) {
      connection.connect();
    }
  }

  function handleConnect() {
    refusalCount = 0;
    scheduleRenewal();
  }

  function handleConnectionLoss() {
    clearTimeout(timer);
    // Socket.IO retries after a network failure, but not after the server has refused or closed it.
    if (!connection.active) {
      scheduleTimer(
        reconnectWithNewToken,
        Math.min(refusalCount * RETRY_DELAY_MS, MAX_RETRY_DELAY_MS),
      );
      refusalCount += 1;
    }
  }

  connection.on('connect', handleConnect);
  connection.on('connect_error', handleConnectionLoss);
  connection.on('disconnect', handleConnectionLoss);

  return {
    /** Resolves the ack's `data`, or rejects with an `ApiError` (`network_error` without an ack). */
    sendWithAck,
    isConnected: () => connection.connected,

    open() {
      isOpen = true;
      connection.connect();
    },

    close() {
      isOpen = false;
      clearTimeout(timer);
      connection.disconnect();
    },

    /** Sends an event that may be lost, such as a typing indicator. */
    send(event, payload) {
      if (connection.connected) {
        connection.emit(event, payload);
      }
    },

    /** `event` is a server event, `connect` or `disconnect`. Returns an unsubscribe function. */
    subscribe(event, listener) {
      connection.on(event, listener);
      return () => connection.off(event, listener);
    },
  };
}
