const BANNER_DURATION_MS = 6000;
const BANNER_STYLE = `
  position: fixed; z-index: 10000; top: 4px; left: 72px; right: 72px; padding: 8px 12px;
  border-radius: 12px; background: #1e293b; color: #f8fafc; font: 12px/16px system-ui, sans-serif;
  box-shadow: 0 6px 20px #0006; cursor: pointer; overflow: hidden; white-space: nowrap`;

const banners = new Map();

function createLine(text, fontWeight) {
  const line = document.createElement('div');
  line.textContent = text;
  Object.assign(line.style, { fontWeight, overflow: 'hidden', textOverflow: 'ellipsis' });
  return line;
}

export function hideBanner(id) {
  banners.get(id)?.remove();
  banners.delete(id);
}

export function hideAllBanners() {
  [...banners.keys()].forEach(hideBanner);
}

/** Shows what the phone's system would show. It leaves the header's buttons uncovered. */
export function showBanner({ id, role, title, body = '', onPress }) {
  hideBanner(id);
  const banner = document.createElement('div');
  banner.setAttribute('role', role);
  banner.dataset.testid = role === 'alert' ? 'system-notification' : 'system-notice';
  banner.style.cssText = BANNER_STYLE;
  banner.append(createLine(title, 600), createLine(body, 400));
  banner.addEventListener('click', () => {
    banner.remove();
    onPress?.();
  });
  document.body.append(banner);
  banners.set(id, banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Reports an action that a phone would hand to its system or to another app. */
export function showNotice(title, body) {
  showBanner({ id: 'notice', role: 'status', title, body });
}
