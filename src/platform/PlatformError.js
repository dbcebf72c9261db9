/** The rejection of every platform method. A cancellation is not an error: it resolves `null`. */
export class PlatformError extends Error {
  /**
   * @param {'permission_denied' | 'unavailable' | 'failed'} code `unavailable`: the device lacks
   *   the capability, or it is switched off.
   * @param {string} message
   * @param {{permission?: import('./types').PermissionName, status?: number, cause?: unknown}} [details]
   *   `status` is the HTTP status of a refused download.
   */
  constructor(code, message, { permission, status, cause } = {}) {
    super(message, { cause });
    this.name = 'PlatformError';
    this.code = code;
    this.permission = permission;
    this.status = status;
  }
}

/** @param {import('./types').PermissionName} permission */
export function createPermissionError(permission) {
  return new PlatformError('permission_denied', `The ${permission} permission is denied`, {
    permission,
  });
}

export function isPermissionDenied(error) {
  return error instanceof PlatformError && error.code === 'permission_denied';
}

/** Converts a library's error to a `failed` PlatformError and returns a PlatformError unchanged. */
export function toPlatformError(error) {
  return error instanceof PlatformError
    ? error
    : new PlatformError('failed', error?.message ?? String(error), { cause: error });
}

/** Returns `adapter` with every async method rejecting with a PlatformError. */
export function withPlatformErrors(adapter) {
  const wrapMethod =
    method =>
    (...args) => {
      const result = method(...args);
      return result instanceof Promise
        ? result.catch(error => Promise.reject(toPlatformError(error)))
        : result;
    };
  return Object.fromEntries(
    Object.entries(adapter).map(([name, method]) => [name, wrapMethod(method)]),
  );
}
