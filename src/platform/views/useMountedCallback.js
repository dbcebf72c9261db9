import { useCallback, useEffect, useRef } from 'react';

/** Returns a stable function that calls the latest `callback`, and nothing after unmounting. */
export function useMountedCallback(callback) {
  const callbackRef = useRef(callback);
  useEffect(() => {
    callbackRef.current = callback;
    return () => {
      callbackRef.current = null;
    };
  });
  return useCallback(value => void callbackRef.current?.(value), []);
}
