import * as Keychain from 'react-native-keychain';

import { PlatformError, withPlatformErrors } from './PlatformError';
import { getInstallationId } from './storage';

const SERVICE = 'com.ortak.app.tokens';

/** @type {import('./types').TokenStore} */
export const tokenStore = withPlatformErrors({
  async getTokens() {
    const credentials = await Keychain.getGenericPassword({ service: SERVICE });
    // The iOS keychain outlives an uninstall, and a new installation must start signed out.
    const isCurrent = credentials && credentials.username === getInstallationId();
    return isCurrent ? JSON.parse(credentials.password) : null;
  },

  async setTokens(tokens) {
    const result = await Keychain.setGenericPassword(getInstallationId(), JSON.stringify(tokens), {
      service: SERVICE,
      // A call refreshes its tokens while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new PlatformError('failed', 'The keychain did not store the tokens');
    }
  },

  async clearTokens() {
    await Keychain.resetGenericPassword({ service: SERVICE });
  },
});
