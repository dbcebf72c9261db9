import { AUDIO_PROGRESS_INTERVAL_MS } from '../../../src/platform/constants';
import { PlatformError, withPlatformErrors } from '../../../src/platform/PlatformError';
import { resolveUri } from './files';
import { openMediaStream, stopTracks } from './permissions';
import { startRecording } from './recording';

let finishRecording = null;
let playback = null;

function startLevelMeter(stream, onProgress) {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const startedAt = Date.now();
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const level = Math.min(1, Math.max(...samples.map(Math.abs)));
    onProgress?.({ durationMs: Date.now() - startedAt, level });
  }, AUDIO_PROGRESS_INTERVAL_MS);

  return function stopLevelMeter() {
    clearInterval(timer);
    context.close();
  };
}

export const voiceRecorder = withPlatformErrors({
  async start({ onProgress } = {}) {
    await finishRecording?.();
    await voicePlayer.stop();
    const stream = await openMediaStream({ audio: true });
    const recording = startRecording(stream, { mimeType: 'audio/mp4', name: 'voice-note.m4a' });
    const stopLevelMeter = startLevelMeter(stream, onProgress);
    finishRecording = () => {
      finishRecording = null;
      stopLevelMeter();
      recording.stop();
      return recording.file.finally(() => stopTracks(stream));
    };
  },
  async stop() {
    if (!finishRecording) {
      throw new PlatformError('failed', 'No recording is in progress');
    }
    return finishRecording();
  },
  async cancel() {
    await finishRecording?.();
  },
});

function endPlayback() {
  const endedPlayback = playback;
  playback = null;
  endedPlayback?.listeners.abort();
  endedPlayback?.audio.pause();
  endedPlayback?.onEnd?.();
}

export const voicePlayer = withPlatformErrors({
  async play(uri, { onProgress, onEnd } = {}) {
    const audio = new Audio(await resolveUri(uri));
    endPlayback();
    playback = { audio, onEnd, listeners: new AbortController() };
    const { signal } = playback.listeners;
    const reportProgress = () =>
      onProgress?.({ positionMs: audio.currentTime * 1000, durationMs: audio.duration * 1000 });
    audio.addEventListener('timeupdate', reportProgress, { signal });
    audio.addEventListener('ended', endPlayback, { signal });
    await audio.play();
  },
  pause: async () => playback?.audio.pause(),
  resume: async () => playback?.audio.play(),
  async seek(positionMs) {
    if (playback) {
      playback.audio.currentTime = positionMs / 1000;
    }
  },
  stop: async () => endPlayback(),
});
