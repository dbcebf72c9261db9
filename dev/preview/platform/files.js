import { nanoid } from '@reduxjs/toolkit';

import { PlatformError, withPlatformErrors } from '../../../src/platform/PlatformError';
import { showNotice } from './banners';

// Object URLs end with the page, so persisted files are kept in the Cache API under this prefix.
const PERSISTED_URI_PREFIX = '/persisted-files/';
const CACHE_NAME = 'ortak-files';

/** @returns {import('../../../src/platform/types').LocalFile} */
export function createLocalFile(blob, name, details = {}) {
  const mimeType = blob.type.split(';')[0] || 'application/octet-stream';
  return { uri: URL.createObjectURL(blob), name, mimeType, size: blob.size, ...details };
}

export function isPersistedUri(uri) {
  return uri.startsWith(PERSISTED_URI_PREFIX);
}

async function readBlob(uri) {
  const response = await (isPersistedUri(uri) ? caches.match(uri) : fetch(uri));
  if (!response) {
    throw new PlatformError('failed', `No file is stored at ${uri}`);
  }
  return response.blob();
}

/** Returns an address that a media element can load. */
export async function resolveUri(uri) {
  return isPersistedUri(uri) ? URL.createObjectURL(await readBlob(uri)) : uri;
}

export const files = withPlatformErrors({
  async createFormPart(file) {
    // React Native percent-encodes the name of a form part, so the server gets the same here.
    const name = encodeURIComponent(file.name);
    return new File([await readBlob(file.uri)], name, { type: file.mimeType });
  },
  async persist(file) {
    const uri = PERSISTED_URI_PREFIX + nanoid();
    const cache = await caches.open(CACHE_NAME);
    await cache.put(uri, new Response(await readBlob(file.uri)));
    return { ...file, uri };
  },
  async remove(file) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(file.uri);
  },
  async download({ url, name, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      const { status } = response;
      throw new PlatformError('failed', `The download returned HTTP ${status}`, { status });
    }
    return createLocalFile(await response.blob(), name);
  },
  async clear() {
    await caches.delete(CACHE_NAME);
  },
});

export const sharing = withPlatformErrors({
  async shareText({ text, url }) {
    showNotice('Shared', [text, url].filter(Boolean).join(' '));
    return true;
  },
  async shareFile(file) {
    const href = await resolveUri(file.uri);
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    return true;
  },
});
