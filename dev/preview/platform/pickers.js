import { IMAGE_QUALITY, MAX_IMAGE_SIDE_PX } from '../../../src/platform/constants';
import { withPlatformErrors } from '../../../src/platform/PlatformError';
import { createLocalFile } from './files';

/** Opens the file chooser, and resolves the converted files or `null` after a cancellation. */
async function chooseFiles({ accept, limit = 1, convert }) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple: limit > 1, hidden: true });
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const chosenFiles = [...input.files].slice(0, limit);
  return chosenFiles.length > 0 ? Promise.all(chosenFiles.map(convert)) : null;
}

async function compressImage(file) {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_IMAGE_SIDE_PX / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  const type = file.type === 'image/jpeg' ? 'image/jpeg' : 'image/png';
  const blob = await canvas.convertToBlob({ type, quality: IMAGE_QUALITY });
  return createLocalFile(blob, file.name, { width, height });
}

async function describeVideo(file) {
  const localFile = createLocalFile(file, file.name);
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    video.addEventListener('loadedmetadata', resolve);
    video.addEventListener('error', () => reject(video.error));
    video.src = localFile.uri;
  });
  return { ...localFile, durationMs: Math.round(video.duration * 1000) };
}

async function chooseFile(options) {
  return (await chooseFiles(options))?.[0] ?? null;
}

export const pickers = withPlatformErrors({
  pickImages: ({ limit } = {}) => chooseFiles({ accept: 'image/*', limit, convert: compressImage }),
  takePhoto: () => chooseFile({ accept: 'image/*', convert: compressImage }),
  pickVideo: () => chooseFile({ accept: 'video/*', convert: describeVideo }),
  pickDocuments: ({ mimeTypes, limit }) =>
    chooseFiles({
      accept: mimeTypes.join(','),
      limit,
      convert: file => createLocalFile(file, file.name),
    }),
});
