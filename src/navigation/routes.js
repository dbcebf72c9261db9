import { authRoutes, webPageRoute } from '../screens/auth/routes';
import { catalogueRoutes } from '../screens/catalogue/routes';
import { companyRoutes } from '../screens/companies/routes';
import { deleteAccountRoute } from '../screens/deletion/routes';
import { expertRoutes } from '../screens/experts/routes';
import { feedRoutes } from '../screens/feed/routes';
import { marketRoutes } from '../screens/markets/routes';
import { messagingRoutes } from '../screens/messaging/routes';
import { moderationRoutes } from '../screens/moderation/routes';
import { networkRoutes } from '../screens/network/routes';
import { notificationRoutes } from '../screens/notifications/routes';
import { companyPromptRoute, onboardingRoutes } from '../screens/onboarding/routes';
import { organisationRoutes } from '../screens/organisations/routes';
import { productRoutes } from '../screens/products/routes';
import { profileRoutes } from '../screens/profile/routes';
import { dealRoutes } from '../screens/trade/deals/routes';
import { tradeRoutes } from '../screens/trade/routes';
import { verificationRoutes } from '../screens/verification/routes';

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {() => React.ComponentType} getComponent Requires the screen, which loads on first use.
 * @property {string} [path] The path of its `ortak://` link, such as `products/:productId`.
 * @property {import('@react-navigation/native-stack').NativeStackNavigationOptions} [options]
 */

/** @type {Route[]} */
export const SIGN_IN_ROUTES = [...authRoutes, webPageRoute];

/** @type {Route[]} */
export const ONBOARDING_ROUTES = [...onboardingRoutes, deleteAccountRoute];

/** @type {Route[]} */
export const MEMBER_ROUTES = [
  { name: 'Tabs', getComponent: () => require('./TabNavigator').TabNavigator },
  companyPromptRoute,
  webPageRoute,
  ...feedRoutes,
  ...catalogueRoutes,
  ...companyRoutes,
  ...productRoutes,
  ...verificationRoutes,
  ...tradeRoutes,
  ...dealRoutes,
  ...messagingRoutes,
  ...marketRoutes,
  ...networkRoutes,
  ...expertRoutes,
  ...organisationRoutes,
  ...notificationRoutes,
  ...profileRoutes,
  deleteAccountRoute,
  ...moderationRoutes,
];
