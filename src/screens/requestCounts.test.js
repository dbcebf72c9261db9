import { screen } from '@testing-library/react-native';

import { startScreenTour, TOUR_SCREEN_NAMES } from '../../dev/testing';

const MAX_REQUEST_COUNT = 3;

jest.useFakeTimers();

/** The web view loads its page itself, with the caching that the operator's site allows. */
function isCachedScreen(name) {
  return name !== 'WebPage';
}

test('Discover and the tab badges load in one round trip', async () => {
  const tour = await startScreenTour({ isHeld: true });

  const laterRequests = await tour.releaseReplies();

  expect(laterRequests).toEqual([]);
  expect(tour.launchRequests.sort()).toEqual([
    'countPendingTradeActions',
    'countUnreadMessages',
    'countUnreadNotifications',
    'getConnectionCounts',
    'getRates',
    'listPosts',
    'listStories',
  ]);
});

test('a draft loads with its reach in one round trip', async () => {
  const tour = await startScreenTour();
  tour.holdReplies();

  await tour.openScreen('RequestEditor', { requestId: '11', values: { sector: 'textiles' } });

  expect(await tour.releaseReplies()).toEqual([]);
});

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
