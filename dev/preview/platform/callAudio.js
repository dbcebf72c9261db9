const TONE_PERIOD_MS = 3000;
const TONE_DURATION_SECONDS = 1;
const TONE_VOLUME = 0.05;

/** What the phone's audio system would be doing, for browser tests. */
export const callAudioState = { isActive: false, isSpeakerOn: false, tone: null };

let stopTone = null;

function startTone(name, frequency) {
  stopTone?.();
  const context = new AudioContext();
  const volume = new GainNode(context, { gain: TONE_VOLUME });
  volume.connect(context.destination);
  const playBeep = () => {
    const oscillator = new OscillatorNode(context, { frequency });
    oscillator.connect(volume);
    oscillator.start();
    oscillator.stop(context.currentTime + TONE_DURATION_SECONDS);
  };
  playBeep();
  const timer = setInterval(playBeep, TONE_PERIOD_MS);
  callAudioState.tone = name;
  stopTone = () => {
    clearInterval(timer);
    context.close();
    callAudioState.tone = null;
    stopTone = null;
  };
}

function stopToneNamed(name) {
  if (callAudioState.tone === name) {
    stopTone();
  }
}

export const callAudio = {
  startRingtone: () => startTone('ringtone', 660),
  stopRingtone: () => stopToneNamed('ringtone'),
  startRingback: () => startTone('ringback', 425),
  stopRingback: () => stopToneNamed('ringback'),
  async start({ video }) {
    stopToneNamed('ringtone');
    Object.assign(callAudioState, { isActive: true, isSpeakerOn: video });
  },
  setSpeaker(isOn) {
    callAudioState.isSpeakerOn = isOn;
  },
  async stop() {
    stopTone?.();
    Object.assign(callAudioState, { isActive: false, isSpeakerOn: false });
  },
};
