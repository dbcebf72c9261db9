import { createCallSounds } from './callSounds';
import { createLocalMedia } from './localMedia';
import { createPeerLink } from './peerLink';

const HEARTBEAT_INTERVAL_MS = 15_000;
/** The server ends a call after 45 s of ringing. This timeout covers a device that cannot hear it. */
const RING_TIMEOUT_MS = 50_000;

/**
 * Runs one call on this device. The server owns its state; the session follows that state with the
 * devices and the peer connection, and releases them in `finishCall`, which every ending passes through.
 *
 * @param {object} options
 * @param {import('../../../store/callSlice').ActiveCall} options.call
 * @param {import('../../../platform/types').Platform} options.platform
 * @param {ReturnType<import('../../../realtime/socket').createSocket>} options.socket
 * @param {(changes: object) => void} options.onChange Receives changed fields of the ActiveCall.
 * @param {(streams: {local?: MediaStream, remote?: MediaStream}) => void} options.onStreams
 */
export function createCallSession({ call, platform, socket, onChange, onStreams }) {
  const sounds = createCallSounds({ platform, peer: call.peer, onChange });
  const media = createLocalMedia({ rtc: platform.rtc, onChange, onStream: handleLocalStream });
  const earlyUpdates = [];
  const earlySignals = [];
  /** @type {'ringing' | 'joining' | 'joined' | 'finished'} */
  let stage = 'ringing';
  let callId = call.id;
  let iceServers = [];
  let peerLink = null;
  let connectedAt = null;
  let subscriptions = [];
  let heartbeatTimer = null;
  let ringTimer = null;

  function finishCall(endReason, error = null) {
    if (stage === 'finished') {
      return;
    }
    stage = 'finished';
    subscriptions.forEach(unsubscribe => unsubscribe());
    clearInterval(heartbeatTimer);
    clearTimeout(ringTimer);
    peerLink?.close();
    media.release();
    sounds.stop();
    onChange({ phase: 'ended', endReason, error, endedAt: Date.now() });
  }

  function leaveCall(endReason) {
    if (stage !== 'finished' && callId) {
      socket.send(call.isOutgoing || peerLink ? 'call:end' : 'call:decline', { callId });
    }
    finishCall(endReason);
  }

  const sendSignal = signal => socket.send('call:signal', { callId, ...signal });
  const sendDevices = () => peerLink && sendSignal({ devices: media.getDevices() });

  async function handleLocalStream(stream) {
    onStreams({ local: stream });
    sounds.start({ video: media.getDevices().isCameraOn });
    await peerLink?.replaceStream(stream);
    sendDevices();
  }

  function handleLinkState(state) {
    if (state === 'failed') {
      leaveCall('failed');
      return;
    }
    connectedAt ??= Date.now();
    onChange({ phase: state, connectedAt });
    sendDevices();
  }

  function connectPeer(isCaller) {
    clearTimeout(ringTimer);
    sounds.stopRingback();
    onChange({ phase: 'connecting' });
    peerLink = createPeerLink({
      rtc: platform.rtc,
      iceServers,
      isCaller,
      stream: media.getStream(),
      sendSignal,
      onRemoteVideo: remote => onStreams({ remote }),
      onStateChange: handleLinkState,
    });
    earlySignals.splice(0).forEach(handleSignal);
  }

  function handleSignal(signal) {
    if (callId && signal.callId !== callId) {
      return;
    }
    if (!peerLink) {
      earlySignals.push(signal);
    } else if (signal.devices) {
      onChange({ peerDevices: signal.devices });
    } else {
      peerLink.receiveSignal(signal);
    }
  }

  function handleUpdate(update) {
    // Until the ack, it is unknown which call is this one and which device has answered it.
    if (stage === 'joining' && (!callId || update.state === 'active')) {
      earlyUpdates.push(update);
    } else if (stage === 'finished' || update.id !== callId || update.state === 'ringing') {
      return;
    } else if (update.state !== 'active') {
      finishCall(update.wasBusy ? 'busy' : update.state);
    } else if (stage === 'ringing') {
      finishCall('cancelled');
    } else if (!peerLink) {
      connectPeer(update.isOutgoing);
    }
  }

  /** The ack also repeats a missed update. An unanswered heartbeat is left to the next one. */
  function sendHeartbeat() {
    if (callId) {
      socket.sendWithAck('call:heartbeat', { callId }).then(handleUpdate, () => {});
    }
  }

  /** The socket reconnects on each change of network, and signals may have been lost meanwhile. */
  function handleReconnect() {
    sendHeartbeat();
    peerLink?.renegotiate();
    sendDevices();
  }

  function startRingTimer() {
    ringTimer = setTimeout(() => finishCall('missed'), RING_TIMEOUT_MS);
  }

  function handleJoined(ack) {
    callId = ack.call.id;
    if (stage === 'finished') {
      socket.send('call:end', { callId });
      return;
    }
    stage = 'joined';
    iceServers = ack.iceServers;
    if (ack.call.state === 'ringing') {
      onChange({ phase: 'outgoing' });
      sounds.startRingback();
      startRingTimer();
    }
    [ack.call, ...earlyUpdates.splice(0)].forEach(handleUpdate);
  }

  function handleMissingMicrophone() {
    if (call.isOutgoing) {
      finishCall('failed');
      return;
    }
    stage = 'ringing';
    onChange({ phase: 'incoming' });
    earlyUpdates.splice(0).forEach(handleUpdate);
  }

  async function joinCall(event, payload, { video }) {
    stage = 'joining';
    const hasStream = await media.open({ video });
    if (stage === 'finished') {
      return;
    }
    if (!hasStream) {
      handleMissingMicrophone();
      return;
    }
    try {
      handleJoined(await socket.sendWithAck(event, payload));
    } catch (error) {
      finishCall(error.code === 'call_on_other_device' ? 'cancelled' : 'refused', error);
    }
  }

  return {
    start() {
      subscriptions = [
        socket.subscribe('call:updated', handleUpdate),
        socket.subscribe('call:signal', handleSignal),
        socket.subscribe('connect', handleReconnect),
      ];
      heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
      if (call.isOutgoing) {
        const { clientId, kind, peer } = call;
        joinCall('call:invite', { clientId, calleeId: peer.id, kind }, { video: kind === 'video' });
      } else {
        sounds.startRinging();
        startRingTimer();
        // The caller may have cancelled while this code was loading.
        sendHeartbeat();
      }
    },

    accept({ video }) {
      if (stage === 'ringing') {
        sounds.stopRinging();
        onChange({ phase: 'connecting' });
        joinCall('call:accept', { callId }, { video });
      }
    },

    /** Declines, cancels or ends the call. It does nothing once the call has ended. */
    hangUp: () => leaveCall(peerLink ? 'ended' : 'cancelled'),

    toggleMute() {
      media.toggleMute();
      sendDevices();
    },

    async toggleCamera() {
      await media.toggleCamera();
      if (media.getDevices().isCameraOn) {
        sounds.setSpeaker(true);
      }
    },

    switchCamera: media.switchCamera,
    toggleSpeaker: sounds.toggleSpeaker,
  };
}
