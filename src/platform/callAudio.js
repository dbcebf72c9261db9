import { Platform } from 'react-native';

import { startCallService, stopCallService } from './callService';
import { withPlatformErrors } from './PlatformError';

const VIBRATION_PATTERN_MS = [0, 800, 1200];
// iOS gives an app neither the member's ringtone nor a tone generator, so there `_BUNDLE_` plays
// ios/Ortak/incallmanager_ringtone.mp3 and incallmanager_ringback.mp3.
const RINGTONE_SOURCES = { android: '_DEFAULT_', ios: '_BUNDLE_' };
const RINGBACK_SOURCES = { android: '_DTMF_', ios: '_BUNDLE_' };

const loadInCallManager = () => require('react-native-incall-manager').default;

/** @type {import('./types').CallAudio} */
export const callAudio = withPlatformErrors({
  startRingtone: () =>
    loadInCallManager().startRingtone(RINGTONE_SOURCES[Platform.OS], VIBRATION_PATTERN_MS),
  stopRingtone: () => loadInCallManager().stopRingtone(),
  startRingback: () => loadInCallManager().startRingback(RINGBACK_SOURCES[Platform.OS]),
  stopRingback: () => loadInCallManager().stopRingback(),
  setSpeaker: isOn => loadInCallManager().setForceSpeakerphoneOn(isOn),

  async start({ video, title, body }) {
    const manager = loadInCallManager();
    manager.stopRingtone();
    manager.start({ media: video ? 'video' : 'audio' });
    // On iOS, the `audio` background mode keeps the call running.
    if (Platform.OS === 'android') {
      await startCallService({ video, title, body });
    }
  },

  async stop() {
    const manager = loadInCallManager();
    manager.stopRingtone();
    manager.stopRingback();
    manager.stop();
    await stopCallService();
  },
});
