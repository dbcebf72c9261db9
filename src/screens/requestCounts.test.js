import { screen } from '@testing-library/react-native';

import { startScreenTour, TOUR_SCREEN_NAMES } from '../../dev/testing';
import { moderationRoutes } from './moderation/routes';

const MAX_REQUEST_COUNT = 3;

jest.useFakeTimers();

/** The web view loads its page itself, and other moderators change the cases without an event. */
function isCachedScreen(name) {
  return name !== 'WebPage' && !moderationRoutes.some(route => route.name === name);
}

test.each(TOUR_SCREEN_NAMES)('%s loads in one round trip', async name => {
  const tour = await startScreenTour();
  tour.holdReplies();

  const firstRequests = await tour.openScreen(name);
  const laterRequests = await tour.releaseReplies();

  expect(laterRequests).toEqual([]);
  expect(firstRequests.length).toBeLessThanOrEqual(MAX_REQUEST_COUNT);
  expect(screen.queryByText('This screen could not be shown')).not.toBeOnTheScreen();
});

test.each(TOUR_SCREEN_NAMES.filter(isCachedScreen))('%s opens again from the cache', async name => {
  const tour = await startScreenTour();
  await tour.openScreen(name);
  await tour.returnToStart();
  tour.holdReplies();

  await tour.openScreen(name);

  expect(screen.queryAllByLabelText('Loading').length).toBe(0);
});
