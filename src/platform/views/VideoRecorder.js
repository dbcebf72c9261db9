import { useEffect, useState } from 'react';
import { Camera, CommonResolutions, useVideoOutput } from 'react-native-vision-camera';

import { MAX_RECORDING_DURATION_MS } from '../constants';
import { describeFile } from '../fileSystem';
import { toPlatformError } from '../PlatformError';
import { useMountedCallback } from './useMountedCallback';

// A minute takes 30 MB, well within the API's 100 MB.
const OUTPUT_OPTIONS = {
  targetResolution: CommonResolutions.HD_16_9,
  targetBitRate: 4_000_000,
  enableAudio: true,
  fileType: 'mp4',
};

async function startRecorder(output, { onRecorded, onError }) {
  // iOS would choose HEVC, which not every Android phone plays.
  await output.setOutputSettings({ codec: 'h264' });
  const recorder = await output.createRecorder({ maxDuration: MAX_RECORDING_DURATION_MS / 1000 });
  const startedAt = Date.now();
  await recorder.startRecording(path => {
    const durationMs = Math.min(Date.now() - startedAt, MAX_RECORDING_DURATION_MS);
    const details = { name: 'video.mp4', mimeType: 'video/mp4', durationMs };
    describeFile(path, details).then(onRecorded, onError);
  }, onError);
  return recorder;
}

/** @param {import('../componentTypes').VideoRecorderProps} props */
export function VideoRecorder({ isRecording, facingMode, onRecorded, onError, ...viewProps }) {
  const output = useVideoOutput(OUTPUT_OPTIONS);
  const [isCameraStarted, setIsCameraStarted] = useState(false);
  const reportRecording = useMountedCallback(onRecorded);
  const reportError = useMountedCallback(error => onError?.(toPlatformError(error)));

  useEffect(() => {
    if (!isRecording || !isCameraStarted) {
      return undefined;
    }
    const callbacks = { onRecorded: reportRecording, onError: reportError };
    const pendingRecorder = startRecorder(output, callbacks).catch(reportError);
    return () => {
      pendingRecorder
        .then(recorder => recorder?.isRecording && recorder.stopRecording())
        .catch(reportError);
    };
  }, [isRecording, isCameraStarted, output, reportRecording, reportError]);

  return (
    <Camera
      {...viewProps}
      device={facingMode === 'user' ? 'front' : 'back'}
      isActive
      outputs={[output]}
      onStarted={() => setIsCameraStarted(true)}
      onError={reportError}
    />
  );
}
