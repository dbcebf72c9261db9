import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

/**
 * A thunk that uploads `file` and resolves the stored media, or rejects with an `ApiError`.
 *
 * @param {import('../platform/types').LocalFile} file
 * @param {string} purpose For example `product_photo`.
 * @param {{onProgress?: (fraction: number) => void, signal?: AbortSignal}} [options]
 */
export function uploadMedia(file, purpose, { onProgress, signal } = {}) {
  return async (_dispatch, _getState, { platform, sendRequest }) => {
    const form = new FormData();
    form.append('purpose', purpose);
    form.append('file', await platform.files.createFormPart(file));
    return sendRequest({
      method: 'POST',
      url: '/media',
      data: form,
      headers: { 'Content-Type': 'multipart/form-data' },
      onUploadProgress: event => onProgress?.(event.progress ?? 0),
      signal,
      // A large file on a slow network outlasts any fixed timeout; `signal` cancels it.
      timeout: 0,
    });
  };
}

/** Returns `uploadMedia(file, purpose, {onProgress, signal})`, bound to the store. */
export function useMediaUpload() {
  const dispatch = useDispatch();
  return useCallback((...args) => dispatch(uploadMedia(...args)), [dispatch]);
}
