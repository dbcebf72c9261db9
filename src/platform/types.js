/**
 * The contract between the app and the device. The entry point passes one `Platform` to `App`,
 * and components read it with `usePlatform()`.
 *
 * Results follow one convention:
 * - success resolves the value;
 * - a cancellation by the member resolves `null`;
 * - anything else rejects with a `PlatformError`, whose `code` is `permission_denied` (with
 *   `permission`), `unavailable` or `failed`.
 * A method asks for the permission that it needs. Every `subscribe*` returns an `Unsubscribe`.
 *
 * @typedef {object} Platform
 * @property {string} apiUrl The API's address, without a trailing slash.
 * @property {TokenStore} tokenStore
 * @property {Storage} storage
 * @property {Network} network
 * @property {Device} device
 * @property {Permissions} permissions
 * @property {Location} location
 * @property {Pickers} pickers
 * @property {Files} files
 * @property {Sharing} sharing
 * @property {{copyText: (text: string) => Promise<void>}} clipboard
 * @property {Notifications} notifications
 * @property {Links} links
 * @property {VoiceRecorder} voiceRecorder
 * @property {VoicePlayer} voicePlayer
 * @property {Rtc} rtc
 * @property {CallAudio} callAudio
 * @property {import('./componentTypes').PlatformComponents} components
 */

/** @typedef {() => void} Unsubscribe */

/**
 * A file on the device. It is serialisable, and `uri` works in `Image`, `Video` and `voicePlayer`.
 * @typedef {object} LocalFile
 * @property {string} uri
 * @property {string} name
 * @property {string} mimeType
 * @property {number} size In bytes.
 * @property {number} [width] Images.
 * @property {number} [height] Images.
 * @property {number} [durationMs] Videos and voice notes.
 */

/**
 * @typedef {{accessToken: string, refreshToken: string}} Tokens
 * @typedef {object} TokenStore
 * @property {() => Promise<Tokens | null>} getTokens
 * @property {(tokens: Tokens) => Promise<void>} setTokens
 * @property {() => Promise<void>} clearTokens
 */

/**
 * A redux-persist storage engine.
 * @typedef {object} Storage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {{isOnline: boolean, networkId: string}} NetworkState `networkId` changes when the
 *   device moves to another network.
 * @typedef {object} Network
 * @property {(listener: (state: NetworkState) => void) => Unsubscribe} subscribe Reports the
 *   current state first, then every change.
 */

/**
 * @typedef {object} Device
 * @property {() => string[]} getLanguageCodes ISO 639 codes, most preferred first.
 * @property {() => string} getCountryCode An ISO 3166 code, of any country.
 */

/**
 * @typedef {'camera' | 'microphone' | 'location' | 'notifications'} PermissionName
 * @typedef {object} Permissions
 * @property {(name: PermissionName) => Promise<boolean>} isGranted Never prompts.
 * @property {(name: PermissionName) => Promise<void>} request Rejects with `permission_denied`.
 * @property {() => Promise<void>} openSettings
 */

/**
 * @typedef {object} Location
 * @property {() => Promise<{lat: number, lng: number}>} getCurrentPosition
 */

/**
 * Images are never HEIC, and at most 1600 px on the long side. The caller checks size and duration.
 * @typedef {object} Pickers
 * @property {(options?: {limit?: number}) => Promise<LocalFile[] | null>} pickImages `limit` is 1
 *   by default.
 * @property {() => Promise<LocalFile | null>} takePhoto
 * @property {() => Promise<LocalFile | null>} pickVideo
 * @property {(options: {mimeTypes: string[], limit?: number}) => Promise<LocalFile[] | null>} pickDocuments
 */

/**
 * @typedef {object} Files
 * @property {(file: LocalFile) => Promise<unknown>} createFormPart The value for `FormData.append`.
 * @property {(file: LocalFile) => Promise<LocalFile>} persist Returns a copy that survives restarts.
 * @property {(file: LocalFile) => Promise<void>} remove Deletes a persisted file, if it exists.
 * @property {(source: {url: string, name: string, headers?: object}) => Promise<LocalFile>} download
 * @property {() => Promise<void>} clear Deletes persisted and downloaded files and cached images.
 */

/**
 * Both resolve `true` once shared and `null` when the sheet is dismissed.
 * @typedef {object} Sharing
 * @property {(content: {text: string, url?: string}) => Promise<true | null>} shareText
 * @property {(file: LocalFile) => Promise<true | null>} shareFile
 */

/**
 * @typedef {import('../api/generated/types').Notification['category']} NotificationCategory
 * @typedef {object} LocalNotification
 * @property {string} id A notification replaces an earlier one with the same id.
 * @property {NotificationCategory} category
 * @property {string} title
 * @property {string} [body]
 * @property {object} [data] Any JSON value, handed back on a press.
 *
 * @typedef {object} Notifications
 * @property {() => Promise<string>} getDeviceToken Stable for this installation.
 * @property {(names: Record<NotificationCategory, string>) => Promise<void>} createChannels Takes
 *   translated names. Call it before `display`, and again when the language changes.
 * @property {(notification: LocalNotification) => Promise<void>} display Never prompts, and shows
 *   nothing without the permission.
 * @property {(id: string) => Promise<void>} cancel
 * @property {() => Promise<void>} cancelAll
 * @property {(listener: (data: object) => void) => Unsubscribe} subscribeToPresses Also reports,
 *   once, a press that came before the subscription, such as the one that launched the app.
 */

/**
 * @typedef {object} Links
 * @property {() => Promise<string | null>} getInitialUrl
 * @property {(listener: (url: string) => void) => Unsubscribe} subscribe
 * @property {(url: string) => Promise<void>} open Opens `url` in another app.
 */

/**
 * @typedef {object} VoiceRecorder
 * @property {(options?: {onProgress?: (progress: {durationMs: number, level: number}) => void}) => Promise<void>} start
 *   `level` is the loudness, from 0 to 1.
 * @property {() => Promise<LocalFile>} stop Returns an `audio/mp4` file.
 * @property {() => Promise<void>} cancel Discards the recording, if there is one.
 */

/**
 * Plays one voice note at a time.
 * @typedef {object} VoicePlayer
 * @property {(uri: string, options?: {onProgress?: (progress: {positionMs: number, durationMs: number}) => void, onEnd?: () => void}) => Promise<void>} play
 *   `onEnd` is called once: at the end, on `stop`, or when another note starts.
 * @property {() => Promise<void>} pause
 * @property {() => Promise<void>} resume
 * @property {(positionMs: number) => Promise<void>} seek
 * @property {() => Promise<void>} stop
 */

/**
 * Connections and streams have the W3C interface, and take descriptions and candidates as plain
 * objects.
 * @typedef {object} Rtc
 * @property {(configuration: RTCConfiguration) => RTCPeerConnection} createPeerConnection
 * @property {(options: {video: boolean}) => Promise<MediaStream>} getUserMedia The microphone, with
 *   the front camera if `video` is set.
 * @property {(stream: MediaStream, facingMode: 'user' | 'environment') => Promise<void>} switchCamera
 * @property {(stream: MediaStream) => void} releaseStream Frees the camera and the microphone.
 */

/**
 * @typedef {object} CallAudio
 * @property {() => void} startRingtone
 * @property {() => void} stopRingtone
 * @property {(options: {video: boolean, title: string, body: string}) => Promise<void>} start Call it
 *   after `getUserMedia`. It routes the audio (to the speaker for video) and keeps the call running
 *   in the background, under a notification. `title` is a fixed text such as "Call in progress",
 *   which also names the Android channel, and `body` names the other member.
 * @property {() => void} startRingback Call it after `start`.
 * @property {() => void} stopRingback
 * @property {(isOn: boolean) => void} setSpeaker
 * @property {() => Promise<void>} stop Ends all of the above. It is safe to call at any time.
 */

export {};
