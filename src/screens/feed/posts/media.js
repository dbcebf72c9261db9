const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;

export function isVideo(media) {
  return Boolean(media?.mimeType.startsWith('video/'));
}

/** Returns the aspect ratio of `media` in a card, limited so that it is never a strip or a screenful. */
export function getCardAspectRatio({ width, height }) {
  const aspectRatio = width && height ? width / height : 1;
  return Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}
