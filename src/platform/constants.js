export const MAX_IMAGE_SIDE_PX = 1600;
// At quality 1, iOS can return the original HEIC file instead of a JPEG.
export const IMAGE_QUALITY = 0.8;
// A recorder writes a few frames after its limit, and the API refuses a video over 60 s.
export const MAX_RECORDING_DURATION_MS = 59_500;
export const AUDIO_PROGRESS_INTERVAL_MS = 100;
