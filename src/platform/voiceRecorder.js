import { createCachePath, describeFile, removePath } from './fileSystem';
import { permissions } from './permissions';
import { PlatformError, withPlatformErrors } from './PlatformError';
import { createSound, voicePlayer } from './voicePlayer';

const FILE_NAME = 'voice-note.m4a';
const SILENCE_DECIBELS = -60;
// AAC in MP4, which is also Android's default. Five minutes take 2.4 MB.
const AUDIO_SETTINGS = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
  AVFormatIDKeyIOS: 'aac',
};

/** A promise of the recording in progress, as `{sound, path, startedAt}`. */
let pendingRecording = null;

function toLevel(decibels = SILENCE_DECIBELS) {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

async function startRecording(onProgress) {
  await permissions.request('microphone');
  await voicePlayer.stop();
  const path = await createCachePath(FILE_NAME);
  const sound = createSound();
  sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
    onProgress?.({ durationMs: currentPosition, level: toLevel(currentMetering) }),
  );
  await sound.startRecorder(path, AUDIO_SETTINGS, true);
  return { sound, path, startedAt: Date.now() };
}

/** Waits for a start in progress, so that a quick stop cannot leave the microphone on. */
async function takeRecording() {
  const recording = pendingRecording;
  pendingRecording = null;
  // `start` has already reported a failed start.
  return recording?.catch(() => null);
}

function stopRecorder({ sound }) {
  sound.removeRecordBackListener();
  return sound.stopRecorder();
}

async function cancelRecording() {
  const recording = await takeRecording();
  if (recording) {
    // Android's recorder rejects a stop that comes before its first audio frame.
    await Promise.allSettled([stopRecorder(recording)]);
    await removePath(recording.path);
  }
}

/** @type {import('./types').VoiceRecorder} */
export const voiceRecorder = withPlatformErrors({
  async start({ onProgress } = {}) {
    pendingRecording = cancelRecording().then(() => startRecording(onProgress));
    await pendingRecording;
  },

  async stop() {
    const recording = await takeRecording();
    if (!recording) {
      throw new PlatformError('failed', 'No recording is in progress');
    }
    const durationMs = Date.now() - recording.startedAt;
    await stopRecorder(recording);
    return describeFile(recording.path, { name: FILE_NAME, mimeType: 'audio/mp4', durationMs });
  },

  cancel: cancelRecording,
});
