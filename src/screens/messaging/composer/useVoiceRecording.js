import { useEffect, useRef, useState } from 'react';

import { MEDIA_PURPOSES } from '../../../api/generated/reference';
import { usePlatformErrorHandler } from '../../../components';
import { usePlatform } from '../../../platform/PlatformContext';
import { useCallGuard } from '../useCallGuard';

// A second short of the limit, because the recorder stops after its last progress report.
const MAX_DURATION_MS = (MEDIA_PURPOSES.voice_note.maxDurationSeconds - 1) * 1000;
const LEVEL_COUNT = 48;

/**
 * Records a voice note for `onRecorded(file)`. At the length limit, or when a call starts, the
 * recorder stops, and the note waits for `send` or `cancel`.
 */
export function useVoiceRecording(onRecorded) {
  const { voiceRecorder } = usePlatform();
  const showPlatformError = usePlatformErrorHandler();
  const [progress, setProgress] = useState(null);
  // The current recording. Its `file` is a promise, set when the recorder is told to stop.
  const session = useRef(null);

  useEffect(
    () => () => {
      if (session.current) {
        session.current = null;
        voiceRecorder.cancel().catch(error => console.warn('Cannot cancel a recording', error));
      }
    },
    [voiceRecorder],
  );

  function stopRecorder(recording) {
    recording.file ??= voiceRecorder.stop();
    return recording.file;
  }

  /** Ends the current recording, and returns it. */
  function endSession() {
    const recording = session.current;
    session.current = null;
    setProgress(null);
    return recording;
  }

  function reportFailure(error) {
    endSession();
    return showPlatformError(error);
  }

  function stopEarly() {
    if (session.current) {
      stopRecorder(session.current).catch(reportFailure);
    }
  }

  const guardAction = useCallGuard(stopEarly);

  function handleProgress({ durationMs, level }) {
    setProgress(
      previous =>
        previous && { durationMs, levels: [...previous.levels, level].slice(-LEVEL_COUNT) },
    );
    if (durationMs >= MAX_DURATION_MS) {
      stopEarly();
    }
  }

  async function startRecording() {
    if (session.current) {
      return;
    }
    session.current = { file: null };
    await voiceRecorder.start({ onProgress: handleProgress });
    if (session.current) {
      setProgress({ durationMs: 0, levels: [] });
    } else {
      // The chat closed while the permission prompt was open.
      await voiceRecorder.cancel();
    }
  }

  async function sendRecording() {
    const recording = endSession();
    if (recording) {
      await onRecorded(await stopRecorder(recording));
    }
  }

  async function cancelRecording() {
    endSession();
    await voiceRecorder.cancel();
  }

  return {
    ...progress,
    isActive: progress !== null,
    isAtLimit: progress?.durationMs >= MAX_DURATION_MS,
    start: guardAction(() => startRecording().catch(reportFailure)),
    send: () => sendRecording().catch(reportFailure),
    cancel: () => cancelRecording().catch(reportFailure),
  };
}
