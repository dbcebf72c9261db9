import { showNotice } from './banners';

const linkListeners = new Set();

/** Delivers `url` to the running app, as a phone does when a link is tapped in another app. */
export function openLink(url) {
  linkListeners.forEach(listener => listener(url));
}

export const links = {
  // `?link=ortak://...` in the page's address stands for a launch from that link.
  getInitialUrl: async () => new URLSearchParams(window.location.search).get('link'),
  subscribe(listener) {
    linkListeners.add(listener);
    return () => linkListeners.delete(listener);
  },
  open: async url => showNotice('Opened in another app', url),
};
