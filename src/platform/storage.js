import { nanoid } from '@reduxjs/toolkit';
import { createMMKV } from 'react-native-mmkv';

import { withPlatformErrors } from './PlatformError';

const INSTALLATION_ID_KEY = 'installationId';

const mmkv = createMMKV({ id: 'ortak' });

/** @type {import('./types').Storage} */
export const storage = withPlatformErrors({
  getItem: async key => mmkv.getString(key) ?? null,
  setItem: async (key, value) => mmkv.set(key, value),
  async removeItem(key) {
    mmkv.remove(key);
  },
});

/** Returns an identifier that lasts until the app is uninstalled. It is not a secret. */
export function getInstallationId() {
  if (!mmkv.contains(INSTALLATION_ID_KEY)) {
    mmkv.set(INSTALLATION_ID_KEY, nanoid(32));
  }
  return mmkv.getString(INSTALLATION_ID_KEY);
}
