import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';

import { ANDROID_NOTIFICATION_OPTIONS, escapeNotificationText } from './notificationContent';

const CHANNEL_ID = 'ongoing-call';
const { FOREGROUND_SERVICE_TYPE_CAMERA, FOREGROUND_SERVICE_TYPE_MICROPHONE } =
  AndroidForegroundServiceType;

let serviceStart = null;

// The service runs until stopForegroundService, so its task never settles.
notifee.registerForegroundService(() => new Promise(() => {}));

async function displayServiceNotification({ video, title, body }) {
  await notifee.createChannel({ id: CHANNEL_ID, name: title, importance: AndroidImportance.LOW });
  await notifee.displayNotification({
    id: CHANNEL_ID,
    title: escapeNotificationText(title),
    body: escapeNotificationText(body),
    android: {
      ...ANDROID_NOTIFICATION_OPTIONS,
      channelId: CHANNEL_ID,
      ongoing: true,
      asForegroundService: true,
      // Android 14 refuses a type whose permission is not granted.
      foregroundServiceTypes: video
        ? [FOREGROUND_SERVICE_TYPE_MICROPHONE, FOREGROUND_SERVICE_TYPE_CAMERA]
        : [FOREGROUND_SERVICE_TYPE_MICROPHONE],
    },
  });
}

/** Starts the foreground service without which Android mutes an app in the background. */
export function startCallService(options) {
  serviceStart = displayServiceNotification(options);
  return serviceStart;
}

export async function stopCallService() {
  if (!serviceStart) {
    return;
  }
  const pendingStart = serviceStart;
  serviceStart = null;
  // A call can end before its service has started.
  await Promise.allSettled([pendingStart]);
  await notifee.stopForegroundService();
}
