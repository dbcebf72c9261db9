import { useUnreadMessageCount } from '../api/messaging';
import { useInvitationCount } from '../screens/network/useInvitationCount';
import { useTradeBadgeCount } from '../screens/trade/usePendingCounts';

/**
 * @typedef {object} Tab
 * @property {string} name Its label is `navigation.tabs.<name>`.
 * @property {string} icon The filled icon. An inactive tab shows its `-outline` form.
 * @property {() => React.ComponentType} getComponent
 * @property {() => number} [useBadgeCount]
 */

/** @type {Tab[]} */
export const TABS = [
  {
    name: 'Discover',
    icon: 'compass',
    getComponent: () => require('../screens/feed/DiscoverScreen').DiscoverScreen,
  },
  {
    name: 'Trade',
    icon: 'handshake',
    getComponent: () => require('../screens/trade/TradeScreen').TradeScreen,
    useBadgeCount: useTradeBadgeCount,
  },
  {
    name: 'Messages',
    icon: 'message-text',
    getComponent: () => require('../screens/messaging/MessagesScreen').MessagesScreen,
    useBadgeCount: useUnreadMessageCount,
  },
  {
    name: 'Network',
    icon: 'account-group',
    getComponent: () => require('../screens/network/NetworkScreen').NetworkScreen,
    useBadgeCount: useInvitationCount,
  },
  {
    name: 'Profile',
    icon: 'account-circle',
    getComponent: () => require('../screens/profile/ProfileScreen').ProfileScreen,
  },
];
