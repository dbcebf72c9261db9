/**
 * The microphone and the camera of one call. Turning the camera on or off captures a new stream,
 * so that a camera that is off is also released.
 *
 * @param {object} options
 * @param {import('../../../platform/types').Rtc} options.rtc
 * @param {(changes: object) => void} options.onChange Receives changed fields of the ActiveCall.
 * @param {(stream: MediaStream) => Promise<void>} options.onStream The previous stream is released
 *   once it has settled.
 */
export function createLocalMedia({ rtc, onChange, onStream }) {
  let stream = null;
  let isMuted = false;
  let facingMode = 'user';
  let isCapturing = false;
  let isReleased = false;

  const isCameraOn = () => Boolean(stream?.getVideoTracks().length);

  function applyMute() {
    stream?.getAudioTracks().forEach(track => {
      track.enabled = !isMuted;
    });
  }

  async function adoptStream(nextStream) {
    if (isReleased) {
      rtc.releaseStream(nextStream);
      return;
    }
    const previousStream = stream;
    stream = nextStream;
    facingMode = 'user';
    applyMute();
    onChange({
      isCameraOn: isCameraOn(),
      facingMode,
      microphoneError: null,
      ...(isCameraOn() && { cameraError: null }),
    });
    await onStream(stream);
    if (previousStream) {
      rtc.releaseStream(previousStream);
    }
  }

  /** Resolves the name of the device that could not be opened, or null. */
  async function captureStream(video) {
    isCapturing = true;
    try {
      await adoptStream(await rtc.getUserMedia({ video }));
      return null;
    } catch (error) {
      const device = error.permission ?? (video ? 'camera' : 'microphone');
      onChange({ [`${device}Error`]: error.code });
      return device;
    } finally {
      isCapturing = false;
    }
  }

  return {
    getStream: () => stream,
    getDevices: () => ({ isMuted, isCameraOn: isCameraOn() }),

    /** Resolves whether there is a stream. Without the camera, the call goes ahead as audio. */
    async open({ video }) {
      if ((await captureStream(video)) === 'camera' && !isReleased) {
        await captureStream(false);
      }
      return stream !== null;
    },

    toggleMute() {
      isMuted = !isMuted;
      applyMute();
      onChange({ isMuted });
    },

    async toggleCamera() {
      if (stream && !isCapturing) {
        await captureStream(!isCameraOn());
      }
    },

    async switchCamera() {
      const nextFacingMode = facingMode === 'user' ? 'environment' : 'user';
      try {
        await rtc.switchCamera(stream, nextFacingMode);
        facingMode = nextFacingMode;
        onChange({ facingMode, cameraError: null });
      } catch (error) {
        onChange({ cameraError: error.code });
      }
    },

    /** Frees both devices, also when a capture is still pending. */
    release() {
      isReleased = true;
      if (stream) {
        rtc.releaseStream(stream);
        stream = null;
      }
    },
  };
}
