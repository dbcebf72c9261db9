import {
  createPermissionError,
  PlatformError,
  toPlatformError,
} from '../../../src/platform/PlatformError';
import { showNotice } from './banners';

const POSITION_TIMEOUT_MS = 15_000;

export function stopTracks(stream) {
  stream.getTracks().forEach(track => track.stop());
}

/** @param {MediaStreamConstraints} constraints */
export async function openMediaStream(constraints) {
  try {
    return await navigator.mediaDevices.getUserMedia(constraints);
  } catch (error) {
    if (error.name === 'NotAllowedError') {
      throw createPermissionError(constraints.video ? 'camera' : 'microphone');
    }
    if (error.name === 'NotFoundError') {
      throw new PlatformError('unavailable', error.message, { cause: error });
    }
    throw toPlatformError(error);
  }
}

export function getCurrentPosition() {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      error =>
        reject(
          error.code === error.PERMISSION_DENIED
            ? createPermissionError('location')
            : new PlatformError('unavailable', error.message),
        ),
      { timeout: POSITION_TIMEOUT_MS },
    );
  });
}

// A browser prompts only when a capability is used. Notifications are drawn in the page.
const PROMPTS = {
  camera: () => openMediaStream({ video: true }).then(stopTracks),
  microphone: () => openMediaStream({ audio: true }).then(stopTracks),
  location: getCurrentPosition,
};

async function isGranted(name) {
  if (name === 'notifications') {
    return true;
  }
  const status = await navigator.permissions.query({
    name: name === 'location' ? 'geolocation' : name,
  });
  return status.state === 'granted';
}

export const permissions = {
  isGranted,
  async request(name) {
    if (!(await isGranted(name))) {
      await PROMPTS[name]();
    }
  },
  openSettings: async () => showNotice('Settings opened', "Use the browser's site settings"),
};
