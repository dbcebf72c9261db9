import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { hasUrlExpired, refetchQueriesWithUrl } from '../../api/signedUrls';

/**
 * Tracks whether the image or video at `uri` failed to load; a new `uri` is tried again. After the
 * failure of an expired signed URL, it refetches the record that holds it.
 *
 * @param {string | null | undefined} uri
 * @param {() => void} [onExpired] Obtains a new URL in place of that refetch.
 * @returns {{hasFailed: boolean, handleError: () => void}}
 */
export function useMediaFailure(uri, onExpired) {
  const dispatch = useDispatch();
  const [failedUri, setFailedUri] = useState(null);
  const renewUrl = onExpired ?? (() => dispatch(refetchQueriesWithUrl(uri)));

  function handleError() {
    setFailedUri(uri);
    if (hasUrlExpired(uri)) {
      renewUrl();
    }
  }

  return { hasFailed: failedUri !== null && uri === failedUri, handleError };
}
