import FastImage from '@d11/react-native-fast-image';
import { nanoid } from '@reduxjs/toolkit';
import ReactNativeBlobUtil from 'react-native-blob-util';

import {
  createCachePath,
  describeFile,
  getCacheDirectory,
  removePath,
  sanitizeFileName,
  toFileUri,
  toPath,
} from './fileSystem';
import { PlatformError, withPlatformErrors } from './PlatformError';

const { fs } = ReactNativeBlobUtil;

const PERSISTED_DIRECTORY_NAME = 'persisted-files';
const DOWNLOAD_TIMEOUT_MS = 60_000;

function getPersistedDirectory() {
  return `${fs.dirs.DocumentDir}/${PERSISTED_DIRECTORY_NAME}`;
}

/** Returns the current path of a persisted file: iOS moves the app's directory on an update. */
function findPersistedPath(file) {
  const [, storedName] = toPath(file.uri).split(`/${PERSISTED_DIRECTORY_NAME}/`);
  return storedName ? `${getPersistedDirectory()}/${storedName}` : null;
}

export function getFilePath(file) {
  return findPersistedPath(file) ?? toPath(file.uri);
}

function readMimeType(headers) {
  const [, value] = Object.entries(headers).find(([name]) => /^content-type$/i.test(name)) ?? [];
  return value?.split(';')[0] ?? 'application/octet-stream';
}

/** @type {import('./types').Files} */
export const files = withPlatformErrors({
  async createFormPart(file) {
    const path = getFilePath(file);
    // An upload reports a missing file as a network error, which the outbox would retry.
    if (!(await fs.exists(path))) {
      throw new PlatformError('failed', `No file exists at ${path}`);
    }
    return { uri: toFileUri(path), name: file.name, type: file.mimeType };
  },

  async persist(file) {
    const directory = `${getPersistedDirectory()}/${nanoid()}`;
    const path = `${directory}/${sanitizeFileName(file.name)}`;
    await fs.mkdir(directory);
    await fs.cp(getFilePath(file), path);
    return { ...file, uri: toFileUri(path) };
  },

  async remove(file) {
    const path = findPersistedPath(file);
    if (path) {
      await removePath(path.slice(0, path.lastIndexOf('/')));
    }
  },

  async download({ url, name, headers = {} }) {
    const path = await createCachePath(name);
    const request = ReactNativeBlobUtil.config({ path, timeout: DOWNLOAD_TIMEOUT_MS });
    const { status, headers: responseHeaders } = (await request.fetch('GET', url, headers)).info();
    if (status !== 200) {
      await removePath(path);
      throw new PlatformError('failed', `The download returned HTTP ${status}`, { status });
    }
    return describeFile(path, { name, mimeType: readMimeType(responseHeaders) });
  },

  async clear() {
    await Promise.all([
      removePath(getPersistedDirectory()),
      removePath(getCacheDirectory()),
      FastImage.clearDiskCache(),
    ]);
  },
});
