import { uploadMedia } from '../api/media';
import { PURPOSE_BY_TYPE } from '../store/outbox';
import { messageChanged } from '../store/outboxSlice';

const CONNECTION_TIMEOUT_MS = 10_000;
const UPLOAD_STALL_TIMEOUT_MS = 60_000;
const PROGRESS_STEP_COUNT = 10;

/** Resolves after `timeoutMs`, on the abort of `signal`, or when `subscribe` calls its listener. */
export function waitFor(timeoutMs, signal, subscribe) {
  return new Promise(resolve => {
    const timer = setTimeout(finishWaiting, timeoutMs);
    const unsubscribe = subscribe?.(finishWaiting);
    signal.addEventListener('abort', finishWaiting);

    function finishWaiting() {
      clearTimeout(timer);
      unsubscribe?.();
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}

/** Uploads the message's file, and resolves its id. An upload that stops advancing is cancelled. */
async function uploadFile({ clientId, type, file }, dispatch, signal) {
  const upload = new AbortController();
  const abortUpload = () => upload.abort();
  let stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
  signal.addEventListener('abort', abortUpload);

  function onProgress(fraction) {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
    // Rounded, because each change of the outbox is written to storage.
    const uploadProgress = Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
    dispatch(messageChanged({ clientId, uploadProgress }));
  }

  try {
    const options = { onProgress, signal: upload.signal };
    const media = await dispatch(uploadMedia(file, PURPOSE_BY_TYPE[type], options));
    dispatch(messageChanged({ clientId, attachmentId: media.id }));
    return media.id;
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortUpload);
    dispatch(messageChanged({ clientId, uploadProgress: undefined }));
  }
}

/**
 * A thunk that makes one attempt to deliver an outbox message. It resolves the stored message, or
 * null once `signal` is aborted, and rejects with an `ApiError`.
 *
 * @param {import('../store/outboxSlice').OutboxMessage} message
 * @param {AbortSignal} signal
 */
export function attemptDelivery(message, signal) {
  return async (dispatch, _getState, { socket }) => {
    const { clientId, recipient, type, text, file } = message;
    const attachmentId =
      message.attachmentId ?? (file && (await uploadFile(message, dispatch, signal)));
    if (!socket.isConnected()) {
      await waitFor(CONNECTION_TIMEOUT_MS, signal, finish => socket.subscribe('connect', finish));
    }
    if (signal.aborted) {
      return null;
    }
    const refId = (message.product ?? message.offer)?.id;
    const payload = { clientId, recipientId: recipient.id, type, text, attachmentId, refId };
    return socket.sendWithAck('message:send', payload);
  };
}
