export const MAX_IMAGE_SIDE_PX = 1600;
// At quality 1, iOS can return the original HEIC file instead of a JPEG.
export const IMAGE_QUALITY = 0.8;
export const MAX_VIDEO_DURATION_MS = 60_000;
export const AUDIO_PROGRESS_INTERVAL_MS = 100;

/** One Android notification channel each. */
export const NOTIFICATION_CATEGORIES = ['trade', 'messages', 'calls', 'network', 'account'];
