import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import { getFilePath } from './files';
import { createCachePath, toFileUri } from './fileSystem';
import { withPlatformErrors } from './PlatformError';

async function openShareSheet(options) {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? true : null;
}

/** @type {import('./types').Sharing} */
export const sharing = withPlatformErrors({
  // As `url`, an ortak:// link would be dropped by most receiving apps on iOS.
  shareText: async ({ text, url }) =>
    openShareSheet({ message: [text, url].filter(Boolean).join('\n') }),

  async shareFile(file) {
    // On Android, other apps can be given only files in the cache directory.
    const path = await createCachePath(file.name);
    await ReactNativeBlobUtil.fs.cp(getFilePath(file), path);
    return openShareSheet({ url: toFileUri(path), type: file.mimeType });
  },
});
