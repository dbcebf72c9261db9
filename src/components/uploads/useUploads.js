import { useEffect, useRef, useState } from 'react';

import { useMediaUpload } from '../../api/media';
import { createClientId, findFileError } from '../../utils';

/**
 * @typedef {object} Upload
 * @property {string} id
 * @property {import('../../platform/types').LocalFile} file
 * @property {number} pickIndex How many files were picked before it.
 * @property {number} progress From 0 to 1.
 * @property {object | null} error Set when the upload failed.
 */

/**
 * Uploads files one after another, so that they finish in the order in which they were picked.
 * An upload leaves `uploads` when it succeeds. Unmounting cancels the rest.
 *
 * @param {string} purpose
 * @param {(media: object, upload: Upload) => void} onUploaded
 * @returns {{uploads: Upload[], refusals: {file: object, error: object}[],
 *   addFiles: (files: object[]) => void, retryUpload: (upload: Upload) => void,
 *   removeUpload: (upload: Upload) => void}} `refusals` are the last files that failed the checks.
 */
export function useUploads(purpose, onUploaded) {
  const uploadMedia = useMediaUpload();
  const [uploads, setUploads] = useState([]);
  const [refusals, setRefusals] = useState([]);
  const [abortControllers] = useState(() => new Map());
  const queueRef = useRef(Promise.resolve());
  const pickCountRef = useRef(0);

  useEffect(
    () => () => abortControllers.forEach(controller => controller.abort()),
    [abortControllers],
  );

  function updateUpload(id, changes) {
    setUploads(current =>
      current.map(upload => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload({ id }) {
    abortControllers.get(id)?.abort();
    abortControllers.delete(id);
    setUploads(current => current.filter(upload => upload.id !== id));
  }

  async function sendFile(upload, signal) {
    const { id, file } = upload;
    try {
      const onProgress = progress => updateUpload(id, { progress });
      const media = await uploadMedia(file, purpose, { onProgress, signal });
      if (!signal.aborted) {
        onUploaded(media, upload);
        removeUpload(upload);
      }
    } catch (error) {
      updateUpload(id, { error });
    }
  }

  function enqueueUpload(upload) {
    const controller = new AbortController();
    abortControllers.set(upload.id, controller);
    queueRef.current = queueRef.current.then(() => sendFile(upload, controller.signal));
  }

  function addFiles(files) {
    const checkedFiles = files.map(file => ({ file, error: findFileError(file, purpose) }));
    const newUploads = checkedFiles
      .filter(({ error }) => !error)
      .map(({ file }) => ({
        id: createClientId(),
        file,
        pickIndex: pickCountRef.current++,
        progress: 0,
        error: null,
      }));
    setRefusals(checkedFiles.filter(({ error }) => error));
    setUploads(current => [...current, ...newUploads]);
    newUploads.forEach(enqueueUpload);
  }

  function retryUpload(upload) {
    updateUpload(upload.id, { progress: 0, error: null });
    enqueueUpload(upload);
  }

  return { uploads, refusals, addFiles, retryUpload, removeUpload };
}
