import { AUDIO_PROGRESS_INTERVAL_MS } from './constants';
import { toPath } from './fileSystem';
import { withPlatformErrors } from './PlatformError';

/** The note that is playing or paused, as `{sound, onEnd}`. */
let playback = null;

export function createSound() {
  const sound = require('react-native-nitro-sound').createSound();
  sound.setSubscriptionDuration(AUDIO_PROGRESS_INTERVAL_MS / 1000);
  return sound;
}

async function endPlayback() {
  if (!playback) {
    return;
  }
  const { sound, onEnd } = playback;
  playback = null;
  sound.removePlayBackListener();
  sound.removePlaybackEndListener();
  onEnd?.();
  await sound.stopPlayer();
}

/** @type {import('./types').VoicePlayer} */
export const voicePlayer = withPlatformErrors({
  async play(uri, { onProgress, onEnd } = {}) {
    const previousStop = endPlayback();
    const sound = createSound();
    const isCurrent = () => playback?.sound === sound;
    playback = { sound, onEnd };
    sound.addPlayBackListener(({ currentPosition, duration }) =>
      onProgress?.({ positionMs: currentPosition, durationMs: duration }),
    );
    sound.addPlaybackEndListener(() => isCurrent() && endPlayback());
    try {
      await previousStop;
      if (isCurrent()) {
        await sound.startPlayer(uri.startsWith('file://') ? toPath(uri) : uri);
      }
    } catch (error) {
      // The start also rejects when a stop or another note interrupts it, which is no failure.
      if (isCurrent()) {
        await endPlayback();
        throw error;
      }
    }
  },

  async pause() {
    await playback?.sound.pausePlayer();
  },

  async resume() {
    await playback?.sound.resumePlayer();
  },

  async seek(positionMs) {
    await playback?.sound.seekToPlayer(positionMs);
  },

  stop: endPlayback,
});
