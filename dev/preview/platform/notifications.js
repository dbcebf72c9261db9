import { nanoid } from '@reduxjs/toolkit';

import { hideAllBanners, hideBanner, showBanner } from './banners';

const DEVICE_TOKEN_KEY = 'ortak.deviceToken';

const pressListeners = new Set();

export const notifications = {
  async getDeviceToken() {
    const token = localStorage.getItem(DEVICE_TOKEN_KEY) ?? nanoid(32);
    localStorage.setItem(DEVICE_TOKEN_KEY, token);
    return token;
  },
  // Channels exist only on Android.
  async createChannels() {},
  async display({ id, title, body, data = {} }) {
    const onPress = () => pressListeners.forEach(listener => listener(data));
    showBanner({ id, role: 'alert', title, body, onPress });
  },
  cancel: async id => hideBanner(id),
  cancelAll: async () => hideAllBanners(),
  subscribeToPresses(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
