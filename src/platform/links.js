import { Linking } from 'react-native';

import { withPlatformErrors } from './PlatformError';

/** @type {import('./types').Links} */
export const links = withPlatformErrors({
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  async open(url) {
    await Linking.openURL(url);
  },
});
