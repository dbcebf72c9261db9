import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildRecord, createFakeServer, renderApp } from '../../../../dev/testing';

const HOUR_MS = 60 * 60 * 1000;

/** `stories` are overrides, of which each has a unique `text`. */
function buildGroup(name, ...stories) {
  const author = buildRecord('MemberSummary', { id: `9${name.length}`, name });
  const expiresAt = new Date(Date.now() + HOUR_MS).toISOString();
  const defaults = { kind: 'story', author, organisation: null, sourceLang: 'en', expiresAt };
  return {
    author,
    stories: stories.map((story, index) =>
      buildRecord('Story', { ...defaults, id: `${author.id}${index}`, ...story }),
    ),
  };
}

async function renderStories(...groups) {
  const server = createFakeServer();
  server.on('listStories', { items: groups });
  const app = await renderApp({ server });
  await screen.findAllByRole('button', { name: /stories: / });
  return app;
}

async function fireOnButton(name, eventName = 'press') {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent(button, eventName);
  });
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function listRowLabels() {
  return screen
    .getAllByRole('button', { name: /stories: / })
    .map(({ props }) => props.accessibilityLabel);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a story that expired after loading is not in the row', async () => {
  const expiresAt = new Date(Date.now() - 1000).toISOString();

  await renderStories(
    buildGroup('Elif', { text: 'Expired', expiresAt }),
    buildGroup('Kerem', { text: 'Live' }),
  );

  expect(listRowLabels()).toEqual(['New stories: Kerem']);
});

test('the viewer starts at the first unseen story', async () => {
  await renderStories(buildGroup('Elif', { text: 'First', isSeen: true }, { text: 'Second' }));

  await fireOnButton('New stories: Elif');

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a story gives way to that of the next author after five seconds', async () => {
  await renderStories(
    buildGroup('Elif', { text: 'First' }),
    buildGroup('Kerem', { text: 'Second' }),
  );
  await fireOnButton('New stories: Elif');

  await advanceTime(5000);

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a tap on the left steps back', async () => {
  await renderStories(buildGroup('Elif', { text: 'First' }, { text: 'Second' }));
  await fireOnButton('New stories: Elif');
  await fireOnButton('Next story');

  await fireOnButton('Previous story');

  expect(screen.getByText('First')).toBeOnTheScreen();
});

test('holding pauses a story, and releasing plays its remaining time', async () => {
  await renderStories(buildGroup('Elif', { text: 'First' }, { text: 'Second' }));
  await fireOnButton('New stories: Elif');
  await advanceTime(3000);

  await fireOnButton('Next story', 'longPress');
  await advanceTime(10_000);
  expect(screen.getByText('First')).toBeOnTheScreen();
  await fireOnButton('Next story', 'pressOut');
  await advanceTime(2000);

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a watched author moves behind the unseen ones', async () => {
  await renderStories(
    buildGroup('Elif', { text: 'First' }),
    buildGroup('Kerem', { text: 'Second' }),
  );
  await fireOnButton('New stories: Elif');

  await fireOnButton('Close');

  expect(listRowLabels()).toEqual(['New stories: Kerem', 'Seen stories: Elif']);
});
