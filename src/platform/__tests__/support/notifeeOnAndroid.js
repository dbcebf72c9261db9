import { NativeModules, Platform } from 'react-native';

/** Notifee's native module. Its JavaScript, with the validation of every option, runs for real. */
export const nativeNotifee = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotifications: jest.fn(async () => {}),
  cancelAllNotificationsWithIds: jest.fn(async () => {}),
  createChannel: jest.fn(async () => {}),
  createChannels: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async () => null),
  stopForegroundService: jest.fn(async () => {}),
};

NativeModules.NotifeeApiModule = nativeNotifee;
// Notifee reads the system's name once, when it is imported.
Platform.OS = 'android';
require('@notifee/react-native');
