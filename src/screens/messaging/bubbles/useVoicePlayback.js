import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import { usePlatform } from '../../../platform/PlatformContext';
import { useCallGuard } from '../useCallGuard';
import { useAttachmentLoader } from './attachmentContents';

const IDLE = { state: 'idle', positionMs: 0 };

/** The playback of one voice note. `state` is `idle`, `loading`, `playing` or `paused`. */
export function useVoicePlayback(message) {
  const { t } = useTranslation();
  const { voicePlayer } = usePlatform();
  const loadVoiceNote = useAttachmentLoader(message);
  const [playback, setPlayback] = useState(IDLE);
  const ownsPlayer = useRef(false);

  useEffect(
    () => () => {
      if (ownsPlayer.current) {
        ownsPlayer.current = false;
        voicePlayer.stop().catch(error => console.warn('Cannot stop a voice note', error));
      }
    },
    [voicePlayer],
  );

  function updatePlayback(changes) {
    setPlayback(previous => (previous === IDLE ? IDLE : { ...previous, ...changes }));
  }

  function resetPlayback() {
    ownsPlayer.current = false;
    setPlayback(IDLE);
  }

  async function startPlayback() {
    setPlayback({ ...IDLE, state: 'loading' });
    ownsPlayer.current = true;
    const { url } = await loadVoiceNote();
    // A call may have started, or the chat closed, while the URL was renewed.
    if (ownsPlayer.current) {
      const onProgress = ({ positionMs }) => updatePlayback({ positionMs });
      await voicePlayer.play(url, { onProgress, onEnd: resetPlayback });
      updatePlayback({ state: 'playing' });
    }
  }

  async function setPaused(isPaused) {
    await (isPaused ? voicePlayer.pause() : voicePlayer.resume());
    updatePlayback({ state: isPaused ? 'paused' : 'playing' });
  }

  async function seekPosition(positionMs) {
    await voicePlayer.seek(positionMs);
    updatePlayback({ positionMs });
  }

  function reportFailure() {
    resetPlayback();
    showToast(t('messaging.voice.playbackFailed'), 'error');
  }

  const guardAction = useCallGuard(() => {
    if (ownsPlayer.current) {
      resetPlayback();
      voicePlayer.stop().catch(reportFailure);
    }
  });

  return {
    ...playback,
    toggle: guardAction(() =>
      (playback === IDLE ? startPlayback() : setPaused(playback.state === 'playing')).catch(
        reportFailure,
      ),
    ),
    seek: positionMs => seekPosition(positionMs).catch(reportFailure),
  };
}
