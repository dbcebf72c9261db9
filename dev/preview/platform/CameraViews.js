import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { MAX_RECORDING_DURATION_MS } from '../../../src/platform/constants';
import { useMountedCallback } from '../../../src/platform/views/useMountedCallback';
import { RtcView } from './MediaViews';
import { openMediaStream, stopTracks } from './permissions';
import { startRecording } from './recording';

const SCANNER_INPUT_STYLE = { margin: '96px 24px 0', padding: 12, borderRadius: 8, fontSize: 14 };

/** Takes the code's text from a field, because desktop browsers have no QR decoder. */
export function QrScanner({ isActive = true, onScan, style, testID }) {
  return (
    <View style={[{ backgroundColor: '#0f172a' }, style]} testID={testID}>
      <input
        aria-label="QR code text"
        placeholder="Preview: type a link and press Enter"
        disabled={!isActive}
        style={SCANNER_INPUT_STYLE}
        onKeyDown={event => event.key === 'Enter' && onScan(event.target.value)}
      />
    </View>
  );
}

export function VideoRecorder({ isRecording, facingMode, onRecorded, onError, ...frame }) {
  const [stream, setStream] = useState(null);
  const reportError = useMountedCallback(onError);
  const reportRecording = useMountedCallback(onRecorded);

  useEffect(() => {
    const opening = openMediaStream({ audio: true, video: { facingMode } });
    opening.then(setStream, reportError);
    return () => void opening.then(stopTracks, () => {});
  }, [facingMode, reportError]);

  useEffect(() => {
    if (!isRecording || !stream) {
      return undefined;
    }
    const recording = startRecording(stream, { mimeType: 'video/mp4', name: 'video.mp4' });
    recording.file.then(reportRecording);
    const timer = setTimeout(recording.stop, MAX_RECORDING_DURATION_MS);
    return () => {
      clearTimeout(timer);
      recording.stop();
    };
  }, [isRecording, stream, reportRecording]);

  return <RtcView stream={stream} {...frame} />;
}
