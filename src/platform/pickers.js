import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { IMAGE_QUALITY, MAX_IMAGE_SIDE_PX } from './constants';
import { pickDocuments } from './documentPicker';
import { permissions } from './permissions';
import { createPermissionError, PlatformError, withPlatformErrors } from './PlatformError';

const IMAGE_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_IMAGE_SIDE_PX,
  maxHeight: MAX_IMAGE_SIDE_PX,
  quality: IMAGE_QUALITY,
  assetRepresentationMode: 'compatible',
};
// `compatible` makes iOS convert HEVC to H.264, which every Android phone plays.
const VIDEO_OPTIONS = { mediaType: 'video', assetRepresentationMode: 'compatible' };

// iOS calls a JPEG image/jpg. Android encodes a resized HEIC photo as JPEG, but keeps its label.
const JPEG_ALIASES = ['image/jpg', 'image/heic', 'image/heif'];

function readAssets({ didCancel, errorCode, errorMessage, assets }) {
  if (errorCode === 'permission') {
    throw createPermissionError('camera');
  }
  if (errorCode) {
    const code = errorCode === 'camera_unavailable' ? 'unavailable' : 'failed';
    throw new PlatformError(code, errorMessage ?? `The image picker returned ${errorCode}`);
  }
  return didCancel || assets.length === 0 ? null : assets;
}

function convertImage({ uri, fileName, type, fileSize, width, height }) {
  return {
    uri,
    name: fileName.replace(/\.hei[cf]$/i, '.jpg'),
    mimeType: JPEG_ALIASES.includes(type) ? 'image/jpeg' : type,
    size: fileSize,
    width,
    height,
  };
}

function convertVideo({ uri, fileName, type, fileSize, duration }) {
  const durationMs = Math.round(duration * 1000);
  return { uri, name: fileName, mimeType: type, size: fileSize, durationMs };
}

/** @type {import('./types').Pickers} */
export const pickers = withPlatformErrors({
  async pickImages({ limit = 1 } = {}) {
    const response = await launchImageLibrary({ ...IMAGE_OPTIONS, selectionLimit: limit });
    // Before Android 13, the system's picker does not enforce the limit.
    return readAssets(response)?.slice(0, limit).map(convertImage) ?? null;
  },

  async takePhoto() {
    await permissions.request('camera');
    return readAssets(await launchCamera(IMAGE_OPTIONS))?.map(convertImage)[0] ?? null;
  },

  async pickVideo() {
    return readAssets(await launchImageLibrary(VIDEO_OPTIONS))?.map(convertVideo)[0] ?? null;
  },

  pickDocuments,
});
