import { createLocalFile } from './files';

/** Records `stream` as MP4, and resolves `file` with a LocalFile once `stop` is called. */
export function startRecording(stream, { mimeType, name }) {
  const recorder = new MediaRecorder(stream, { mimeType });
  const startedAt = Date.now();
  const file = new Promise(resolve => {
    recorder.addEventListener('dataavailable', ({ data }) => {
      const blob = new Blob([data], { type: mimeType });
      resolve(createLocalFile(blob, name, { durationMs: Date.now() - startedAt }));
    });
  });
  recorder.start();
  return { file, stop: () => recorder.stop() };
}
