import { nanoid } from '@reduxjs/toolkit';
import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs } = ReactNativeBlobUtil;

// File systems allow 255 bytes, and a Cyrillic letter takes two.
const MAX_FILE_NAME_LENGTH = 60;

export function toFileUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function toPath(fileUri) {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

/** Returns `name` as one path segment of a safe length, keeping its extension. */
export function sanitizeFileName(name) {
  const characters = [...name.replace(/[/\\:]/g, '_')].slice(-MAX_FILE_NAME_LENGTH);
  return characters.join('').replace(/^\.*$/, 'file');
}

export function getCacheDirectory() {
  return `${fs.dirs.CacheDir}/files`;
}

/** Returns a new cache path that ends in `name`, which is what other apps show for the file. */
export async function createCachePath(name) {
  const directory = `${getCacheDirectory()}/${nanoid()}`;
  await fs.mkdir(directory);
  return `${directory}/${sanitizeFileName(name)}`;
}

/** @returns {Promise<import('./types').LocalFile>} */
export async function describeFile(path, details) {
  const { size } = await fs.stat(path);
  return { uri: toFileUri(path), size, ...details };
}

export async function removePath(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}
