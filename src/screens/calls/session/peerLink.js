const RESTART_INTERVAL_MS = 8000;
const CONNECTION_TIMEOUT_MS = 40_000;

/**
 * The WebRTC connection of an active call. Only the caller makes offers, so two never collide; the
 * callee asks for one. While it is not connected, ICE restarts periodically until the timeout.
 *
 * @param {object} options
 * @param {import('../../../platform/types').Rtc} options.rtc
 * @param {RTCIceServer[]} options.iceServers
 * @param {boolean} options.isCaller
 * @param {MediaStream} options.stream
 * @param {(signal: object) => void} options.sendSignal
 * @param {(stream: MediaStream) => void} options.onRemoteVideo
 * @param {(state: 'connected' | 'reconnecting' | 'failed') => void} options.onStateChange
 */
export function createPeerLink({
  rtc,
  iceServers,
  isCaller,
  stream,
  sendSignal,
  onRemoteVideo,
  onStateChange,
}) {
  const connection = rtc.createPeerConnection({ iceServers });
  const [initialVideoTrack] = stream.getVideoTracks();
  const audioSender = connection.addTrack(stream.getAudioTracks()[0], stream);
  const earlyCandidates = [];
  let videoSender = initialVideoTrack ? connection.addTrack(initialVideoTrack, stream) : null;
  let offerNumber = 0;
  let lastStep = Promise.resolve();
  let recoveryTimers = null;
  let isClosed = false;

  /** Runs `step` after the earlier ones. The next ICE restart repairs a step that fails. */
  function enqueueStep(step) {
    lastStep = lastStep
      .then(() => !isClosed && step())
      .catch(error => !isClosed && console.warn('A call negotiation step failed', error));
    return lastStep;
  }

  async function sendDescription({ type, sdp }) {
    await connection.setLocalDescription({ type, sdp });
    sendSignal({ description: { type, sdp, offerNumber } });
  }

  function renegotiateConnection() {
    if (!isCaller) {
      sendSignal({ requestsRestart: true });
      return;
    }
    enqueueStep(async () => {
      offerNumber += 1;
      await sendDescription(await connection.createOffer({ iceRestart: offerNumber > 1 }));
    });
  }

  async function receiveDescription({ offerNumber: receivedNumber, ...description }) {
    if (isCaller && receivedNumber !== offerNumber) {
      return;
    }
    await connection.setRemoteDescription(description);
    if (!isCaller) {
      offerNumber = receivedNumber;
      await sendDescription(await connection.createAnswer());
    }
    await Promise.all(earlyCandidates.splice(0).map(receiveCandidate));
  }

  async function receiveCandidate(candidate) {
    if (connection.remoteDescription) {
      await connection.addIceCandidate(candidate);
    } else {
      earlyCandidates.push(candidate);
    }
  }

  function startRecovery() {
    recoveryTimers ??= {
      restart: isCaller ? setInterval(renegotiateConnection, RESTART_INTERVAL_MS) : null,
      timeout: setTimeout(() => onStateChange('failed'), CONNECTION_TIMEOUT_MS),
    };
  }

  function stopRecovery() {
    clearInterval(recoveryTimers?.restart);
    clearTimeout(recoveryTimers?.timeout);
    recoveryTimers = null;
  }

  connection.addEventListener('icecandidate', event => {
    if (event.candidate) {
      const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
      // The queue keeps a candidate behind the description to which it belongs.
      enqueueStep(() => sendSignal({ candidate: { candidate, sdpMid, sdpMLineIndex } }));
    }
  });

  connection.addEventListener('track', ({ track, streams }) => {
    if (track.kind === 'video') {
      onRemoteVideo(streams[0]);
    }
  });

  connection.addEventListener('connectionstatechange', () => {
    const state = connection.connectionState;
    if (state === 'connected') {
      stopRecovery();
      onStateChange('connected');
    } else if (!isClosed && !recoveryTimers && ['disconnected', 'failed'].includes(state)) {
      startRecovery();
      onStateChange('reconnecting');
    }
  });

  if (isCaller) {
    // Every offer has a video section, so that either member can turn the camera on later.
    videoSender ??= connection.addTransceiver('video', {
      direction: 'sendrecv',
      streams: [stream],
    }).sender;
    renegotiateConnection();
  }
  startRecovery();

  return {
    /** Restarts ICE, as after a change of network. */
    renegotiate: renegotiateConnection,

    receiveSignal({ description, candidate, requestsRestart }) {
      if (description) {
        enqueueStep(() => receiveDescription(description));
      } else if (candidate) {
        enqueueStep(() => receiveCandidate(candidate));
      } else if (requestsRestart && isCaller) {
        renegotiateConnection();
      }
    },

    replaceStream: nextStream =>
      enqueueStep(async () => {
        const [videoTrack = null] = nextStream.getVideoTracks();
        await audioSender.replaceTrack(nextStream.getAudioTracks()[0]);
        if (videoSender) {
          await videoSender.replaceTrack(videoTrack);
        } else if (videoTrack) {
          // The first stream's id keeps audio and video synchronised for the receiver.
          videoSender = connection.addTrack(videoTrack, stream);
          renegotiateConnection();
        }
      }),

    close() {
      isClosed = true;
      stopRecovery();
      connection.close();
    },
  };
}
