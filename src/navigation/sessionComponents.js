import { CallHost } from '../screens/calls/CallHost';
import { MessageDelivery } from '../realtime/MessageDelivery';
import { PushNotifications } from '../screens/notifications/PushNotifications';

/**
 * Components that stay mounted, above every screen, while an onboarded member is signed in. A
 * domain listens to its socket events in one, with `useSocketEvent`.
 */
export const SESSION_COMPONENTS = {
  MessageDelivery,
  PushNotifications,
  CallHost,
};
