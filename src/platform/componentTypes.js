/**
 * The components in `platform.components`. Each also takes `style` and `testID`, and calls
 * `onError` with a `PlatformError`.
 *
 * @typedef {object} PlatformComponents
 * @property {React.ComponentType<ImageProps>} Image
 * @property {React.ComponentType<VideoProps>} Video
 * @property {React.ComponentType<{uri: string, onLoad?: () => void, onError?: Function}>} PdfView
 *   Shows a file from `files.download` or from a picker.
 * @property {React.ComponentType<{uri: string, onLoad?: () => void, onError?: Function}>} WebView
 * @property {React.ComponentType<QrScannerProps>} QrScanner
 * @property {React.ComponentType<VideoRecorderProps>} VideoRecorder
 * @property {React.ComponentType<RtcViewProps>} RtcView
 */

/**
 * A cached image.
 * @typedef {object} ImageProps
 * @property {string} uri
 * @property {'cover' | 'contain'} [resizeMode] `cover` by default.
 * @property {string} [accessibilityLabel]
 * @property {() => void} [onLoad]
 * @property {Function} [onError]
 */

/**
 * A video without controls.
 * @typedef {object} VideoProps
 * @property {string} uri
 * @property {boolean} [paused]
 * @property {boolean} [muted]
 * @property {boolean} [loop]
 * @property {'cover' | 'contain'} [resizeMode] `cover` by default.
 * @property {(video: {durationMs: number}) => void} [onLoad]
 * @property {(progress: {positionMs: number}) => void} [onProgress]
 * @property {() => void} [onEnd]
 * @property {Function} [onError]
 */

/**
 * A camera preview. Mount it after `permissions.request('camera')`.
 * @typedef {object} QrScannerProps
 * @property {boolean} [isActive] `true` by default.
 * @property {(text: string) => void} onScan Repeats while a code is in view.
 * @property {Function} [onError]
 */

/**
 * A camera preview without controls. Mount it after requesting the camera and the microphone.
 * @typedef {object} VideoRecorderProps
 * @property {boolean} isRecording Set it to start, and clear it to finish.
 * @property {'user' | 'environment'} [facingMode] `environment` by default.
 * @property {(file: import('./types').LocalFile) => void} onRecorded Also called when the
 *   recording stops by itself at 60 s.
 * @property {Function} [onError]
 */

/**
 * The picture of a call. Remote audio plays without it.
 * @typedef {object} RtcViewProps
 * @property {MediaStream} stream
 * @property {boolean} [mirror]
 * @property {boolean} [isOverlay] Set it on the self view, which lies over the remote picture.
 */

export {};
