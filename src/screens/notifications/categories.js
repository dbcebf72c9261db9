/** The icon tile of each notification category. */
export const CATEGORY_TILES = {
  requests: { icon: 'inbox-arrow-down-outline', tone: 'primary' },
  offers: { icon: 'handshake-outline', tone: 'success' },
  messages: { icon: 'message-text-outline', tone: 'info' },
  calls: { icon: 'phone-outline', tone: 'warning' },
  connections: { icon: 'account-plus-outline', tone: 'secondary' },
  community: { icon: 'bank-outline', tone: 'info' },
  account: { icon: 'shield-check-outline', tone: 'neutral' },
};
