import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServer, renderScreen } from '../../../dev/testing';

const EXPIRED_URL = '/media/a?expires=1';
const VALID_URL = '/media/a?expires=9999999999';
const AUTHOR = { id: '7', name: 'Dilnoza Karimova' };
const POST = { id: '9', author: AUTHOR, organisation: null, sourceLang: 'en' };

function buildMedia(url, mimeType) {
  return [{ id: 'a'.repeat(32), url, mimeType, thumbnailUrl: null, durationSeconds: 8 }];
}

function serveVideo(server, url) {
  server.on('getPost', { ...POST, kind: 'video', media: buildMedia(url, 'video/mp4') });
}

function serveStory(server, url, mimeType) {
  const media = buildMedia(url, mimeType);
  const story = { ...POST, kind: 'story', media, expiresAt: '2100-01-01T00:00:00Z' };
  server.on('listStories', { items: [{ author: AUTHOR, stories: [story] }] });
}

async function renderVideo(url) {
  const server = createFakeServer();
  serveVideo(server, url);
  await renderScreen('Videos', { params: { postId: POST.id }, server });
  const layout = { width: 390, height: 700 };
  fireEvent(await screen.findByTestId('video-pager'), 'layout', { nativeEvent: { layout } });
  return { server, player: await screen.findByTestId('platform-Video') };
}

test('a video whose URL has expired plays from a new one', async () => {
  const { player, server } = await renderVideo(EXPIRED_URL);
  serveVideo(server, VALID_URL);

  fireEvent(player, 'error');

  expect(await screen.findByTestId('platform-Video')).toHaveProp('uri', VALID_URL);
});

test('a video that fails with a valid URL says so and refetches nothing', async () => {
  const { player, server } = await renderVideo(VALID_URL);

  await act(async () => fireEvent(player, 'error'));

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(server.getRequests('getPost')).toHaveLength(1);
});

test.each([
  ['video/mp4', 'platform-Video'],
  ['image/jpeg', 'platform-Image'],
])('a story in %s whose URL has expired is shown from a new one', async (mimeType, testId) => {
  const server = createFakeServer();
  serveStory(server, EXPIRED_URL, mimeType);
  await renderScreen('Stories', { params: { authorId: AUTHOR.id }, server });
  const view = await screen.findByTestId(testId);
  serveStory(server, VALID_URL, mimeType);

  fireEvent(view, 'error');

  await waitFor(() => expect(screen.getByTestId(testId)).toHaveProp('uri', VALID_URL));
});
