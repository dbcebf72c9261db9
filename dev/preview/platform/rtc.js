import { withPlatformErrors } from '../../../src/platform/PlatformError';
import { openMediaStream, stopTracks } from './permissions';

/** Every connection and captured stream of this page, oldest first, for browser tests. */
export const peerConnections = [];
export const localStreams = [];

// A phone plays remote audio by itself, whereas a browser needs an element.
function playRemoteAudio({ track }) {
  if (track.kind === 'audio') {
    Object.assign(new Audio(), { srcObject: new MediaStream([track]), autoplay: true });
  }
}

export const rtc = withPlatformErrors({
  createPeerConnection(configuration) {
    const connection = new RTCPeerConnection(configuration);
    connection.addEventListener('track', playRemoteAudio);
    peerConnections.push(connection);
    return connection;
  },
  async getUserMedia({ video }) {
    const stream = await openMediaStream({ audio: true, video });
    localStreams.push(stream);
    return stream;
  },
  async switchCamera(stream, facingMode) {
    await stream.getVideoTracks()[0].applyConstraints({ facingMode });
  },
  releaseStream: stopTracks,
});
