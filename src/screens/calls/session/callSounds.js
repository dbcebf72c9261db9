import { i18n } from '../../../i18n';
import { createLink } from '../../../navigation/links';

function reportFailure(error) {
  console.warn('A call audio step failed', error);
}

/**
 * The ringtone, the audio route and the notifications of one call. A failure here does not end it.
 *
 * @param {object} options
 * @param {import('../../../platform/types').Platform} options.platform
 * @param {{id: string, name: string}} options.peer
 * @param {(changes: object) => void} options.onChange Receives changed fields of the ActiveCall.
 */
export function createCallSounds({ platform, peer, onChange }) {
  const { callAudio, notifications, voicePlayer } = platform;
  let isRinging = false;
  let isSpeakerOn = false;

  function stopRinging() {
    if (isRinging) {
      isRinging = false;
      callAudio.stopRingtone();
      // The id of the incoming-call push is its link.
      notifications.cancel(createLink('Chat', { userId: peer.id })).catch(reportFailure);
    }
  }

  function setSpeaker(isOn) {
    isSpeakerOn = isOn;
    callAudio.setSpeaker(isOn);
    onChange({ isSpeakerOn });
  }

  return {
    stopRinging,
    setSpeaker,
    startRingback: callAudio.startRingback,
    stopRingback: callAudio.stopRingback,
    toggleSpeaker: () => setSpeaker(!isSpeakerOn),

    startRinging() {
      isRinging = true;
      callAudio.startRingtone();
    },

    /** Routes the audio for a call, to the speaker if `video` is set. */
    start({ video }) {
      voicePlayer.stop().catch(reportFailure);
      callAudio
        .start({ video, title: i18n.t('calls.inProgress'), body: peer.name })
        .catch(reportFailure);
      // Video starts on the speaker unforced, so that a connected headset keeps the audio.
      isSpeakerOn ||= video;
      onChange({ isSpeakerOn });
    },

    stop() {
      stopRinging();
      callAudio.stop().catch(reportFailure);
    },
  };
}
