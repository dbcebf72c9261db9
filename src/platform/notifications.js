import notifee, { AndroidImportance, EventType } from '@notifee/react-native';
import { nanoid } from '@reduxjs/toolkit';

import { ANDROID_NOTIFICATION_OPTIONS, escapeNotificationText } from './notificationContent';
import { withPlatformErrors } from './PlatformError';
import { getInstallationId } from './storage';

/** Collects presses from Notifee's three sources, and returns the function that subscribes. */
function listenForPresses() {
  const listeners = new Set();
  let pendingData = null;
  let lastDisplayId = null;

  function handlePress(notification) {
    const { displayId, json } = notification?.data ?? {};
    // The press that launches the app arrives both as an event and as the initial notification.
    if (!json || displayId === lastDisplayId) {
      return;
    }
    lastDisplayId = displayId;
    const data = JSON.parse(json);
    pendingData = listeners.size === 0 ? data : null;
    listeners.forEach(listener => listener(data));
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return function subscribeToPresses(listener) {
    listeners.add(listener);
    if (pendingData) {
      listener(pendingData);
      pendingData = null;
    }
    notifee.getInitialNotification().then(
      initial => handlePress(initial?.notification),
      error => console.warn('Could not read the initial notification', error),
    );
    return () => listeners.delete(listener);
  };
}

/**
 * Notifee needs its handlers before the first render, so the entry point calls this once.
 * @returns {import('./types').Notifications}
 */
export function createNotifications() {
  return withPlatformErrors({
    getDeviceToken: async () => getInstallationId(),

    async createChannels(names) {
      await notifee.createChannels(
        Object.entries(names).map(([category, name]) => ({
          id: category,
          name,
          importance: AndroidImportance.HIGH,
          // An incoming call plays the ringtone instead.
          ...(category !== 'calls' && { sound: 'default' }),
        })),
      );
    },

    async display({ id, category, title, body, data = {} }) {
      await notifee.displayNotification({
        id,
        title: escapeNotificationText(title),
        body: escapeNotificationText(body),
        // Notifee refuses null, boolean and array values in `data`.
        data: { displayId: nanoid(), json: JSON.stringify(data) },
        android: { ...ANDROID_NOTIFICATION_OPTIONS, channelId: category },
        ios: { threadId: category, sound: 'default' },
      });
    },

    cancel: async id => notifee.cancelNotification(id),
    cancelAll: async () => notifee.cancelAllNotifications(),
    subscribeToPresses: listenForPresses(),
  });
}
