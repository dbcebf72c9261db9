import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

import { createPermissionError, PlatformError, withPlatformErrors } from './PlatformError';

const ANDROID_12_API_LEVEL = 31;
const SYSTEM_PERMISSIONS = {
  android: {
    camera: PERMISSIONS.ANDROID.CAMERA,
    microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
    // Only the city is needed.
    location: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  },
  ios: {
    camera: PERMISSIONS.IOS.CAMERA,
    microphone: PERMISSIONS.IOS.MICROPHONE,
    location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
  },
};

async function checkStatus(name) {
  return name === 'notifications'
    ? (await checkNotifications()).status
    : check(SYSTEM_PERMISSIONS[Platform.OS][name]);
}

async function requestStatus(name) {
  return name === 'notifications'
    ? (await requestNotifications(['alert', 'badge', 'sound'])).status
    : request(SYSTEM_PERMISSIONS[Platform.OS][name]);
}

function isGrantedStatus(status) {
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
}

/** From Android 12, a call reaches a Bluetooth headset only with this optional permission. */
export async function requestHeadsetPermission() {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
    await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
  }
}

/** @type {import('./types').Permissions} */
export const permissions = withPlatformErrors({
  isGranted: async name => isGrantedStatus(await checkStatus(name)),

  async request(name) {
    const status = await requestStatus(name);
    if (status === RESULTS.UNAVAILABLE) {
      throw new PlatformError('unavailable', `The ${name} is unavailable on this device`);
    }
    if (!isGrantedStatus(status)) {
      throw createPermissionError(name);
    }
  },

  openSettings: async () => openSettings('application'),
});
