import { showNotice } from './banners';
import { getCurrentPosition } from './permissions';

const TOKENS_KEY = 'ortak.tokens';

export const storage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const tokenStore = {
  getTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY)),
  setTokens: tokens => storage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: () => storage.removeItem(TOKENS_KEY),
};

export const network = {
  subscribe(listener) {
    const reportState = () =>
      listener({ isOnline: navigator.onLine, networkId: navigator.onLine ? 'browser' : 'none' });
    const subscription = new AbortController();
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

export const device = {
  getLanguageCodes: () => navigator.languages.map(tag => tag.split('-')[0]),
  getCountryCode: () => navigator.language.match(/-([A-Z]{2})\b/)?.[1] ?? 'US',
};

export const location = { getCurrentPosition };

export const clipboard = {
  copyText: text => navigator.clipboard.writeText(text).catch(() => showNotice('Copy', text)),
};
