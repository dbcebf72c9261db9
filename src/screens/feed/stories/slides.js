const MIN_DURATION_MS = 5000;
const MAX_DURATION_MS = 15_000;
const READING_MS_PER_CHARACTER = 70;

/**
 * @typedef {object} Slide One screen of the viewer. A story with several photos has one for each.
 * @property {string} key
 * @property {import('../../../api/generated/types').Story} story
 * @property {import('../../../api/generated/types').Media} [media] Absent for a text.
 * @property {number} position Its index among the slides of its author.
 * @property {number} authorSlideCount
 */

/** @returns {Slide[]} */
export function listSlides({ stories }) {
  const slides = stories.flatMap(story =>
    story.media.length > 0
      ? story.media.map(media => ({ key: media.id, story, media }))
      : [{ key: story.id, story }],
  );
  return slides.map((slide, position) => ({ ...slide, position, authorSlideCount: slides.length }));
}

/** Returns the first unseen slide of an author's `group`, or the first one once all are seen. */
export function findStartSlide(group) {
  const slides = listSlides(group);
  return slides.find(slide => !slide.story.isSeen) ?? slides[0];
}

/** Returns how long a photo or a text stays on screen. */
export function getDisplayDurationMs({ text }) {
  return Math.min(
    Math.max(text.length * READING_MS_PER_CHARACTER, MIN_DURATION_MS),
    MAX_DURATION_MS,
  );
}

export function hasUnseenStory({ stories }) {
  return stories.some(story => !story.isSeen);
}

/** Drops the stories that expired after `groups` was loaded, and puts authors with unseen ones first. */
export function arrangeGroups(groups, ownId) {
  const isLive = story => Date.parse(story.expiresAt) > Date.now();
  const liveGroups = groups
    .map(group => ({ ...group, stories: group.stories.filter(isLive) }))
    .filter(group => group.stories.length > 0);
  const otherGroups = liveGroups.filter(group => group.author.id !== ownId);
  return [
    ...liveGroups.filter(group => group.author.id === ownId),
    ...otherGroups.filter(hasUnseenStory),
    ...otherGroups.filter(group => !hasUnseenStory(group)),
  ];
}
