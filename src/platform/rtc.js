import { permissions, requestHeadsetPermission } from './permissions';
import { withPlatformErrors } from './PlatformError';

const VIDEO_CONSTRAINTS = { width: 1280, height: 720, frameRate: 30 };

const loadWebRtc = () => require('react-native-webrtc');

/** @type {import('./types').Rtc} */
export const rtc = withPlatformErrors({
  createPeerConnection(configuration) {
    const { RTCPeerConnection } = loadWebRtc();
    return new RTCPeerConnection(configuration);
  },

  async getUserMedia({ video }) {
    // The library's own request would drop a denied track and still resolve.
    if (video) {
      await permissions.request('camera');
    }
    await permissions.request('microphone');
    await requestHeadsetPermission();
    return loadWebRtc().mediaDevices.getUserMedia({
      audio: true,
      video: video ? { ...VIDEO_CONSTRAINTS, facingMode: 'user' } : false,
    });
  },

  async switchCamera(stream, facingMode) {
    await stream.getVideoTracks()[0].applyConstraints({ ...VIDEO_CONSTRAINTS, facingMode });
  },

  releaseStream(stream) {
    stream.getTracks().forEach(track => track.stop());
    // Stopping a track only disables it; the native capturer is freed here.
    stream.release();
  },
});
