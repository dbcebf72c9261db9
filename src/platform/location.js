import Geolocation from '@react-native-community/geolocation';

import { permissions } from './permissions';
import { createPermissionError, PlatformError, withPlatformErrors } from './PlatformError';

const PERMISSION_DENIED_CODE = 1;
const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 15_000, maximumAge: 600_000 };

function convertPositionError(error) {
  return error.code === PERMISSION_DENIED_CODE
    ? createPermissionError('location')
    : new PlatformError('unavailable', error.message, { cause: error });
}

/** @type {import('./types').Location} */
export const location = withPlatformErrors({
  async getCurrentPosition() {
    await permissions.request('location');
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    });
    return new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        error => reject(convertPositionError(error)),
        POSITION_OPTIONS,
      );
    });
  },
});
