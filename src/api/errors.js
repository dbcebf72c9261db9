import { isAxiosError, isCancel } from 'axios';

const UNAVAILABLE_STATUSES = [403, 404];

/**
 * The one shape of a failed request or socket event.
 * @typedef {object} ApiError
 * @property {number | null} status The HTTP status, or `null` without an HTTP reply.
 * @property {string} code The server's code, `network_error`, `cancelled` or `unknown_error`.
 * @property {string} message Technical English. Screens show their translation of `code`.
 * @property {object} fields The refusals of single fields, by field name.
 * @property {object} details Values that the translation of `code` can name.
 */

/** @returns {ApiError} */
export function createApiError({ status = null, code, message, fields, details }) {
  return { status, code, message, fields: fields ?? {}, details: details ?? {} };
}

export function createNetworkError(message) {
  return createApiError({ code: 'network_error', message });
}

/** Returns whether the server refused a read because its record is removed or hidden. */
export function isRecordUnavailable(error) {
  return UNAVAILABLE_STATUSES.includes(error?.status);
}

/** Converts the rejection of an axios request to an {@link ApiError}. */
export function toApiError(error) {
  if (isCancel(error)) {
    return createApiError({ code: 'cancelled', message: 'The request was cancelled' });
  }
  if (!isAxiosError(error)) {
    return createApiError({ code: 'unknown_error', message: error.message });
  }
  if (!error.response) {
    return createNetworkError(error.message);
  }
  const { status, data } = error.response;
  // A proxy in front of the API answers without the API's error format.
  const body = data?.code ? data : { code: 'unknown_error', message: error.message };
  return createApiError({ ...body, status });
}
