import { RTCView } from 'react-native-webrtc';

/** @param {import('../componentTypes').RtcViewProps} props */
export function RtcView({ stream, isOverlay = false, ...viewProps }) {
  return (
    <RTCView
      {...viewProps}
      streamURL={stream.toURL()}
      objectFit="cover"
      zOrder={isOverlay ? 1 : 0}
    />
  );
}
