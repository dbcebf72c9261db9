import { createFakeServer, startRuntime } from '../../dev/testing';
import { api } from './baseApi';
import { notificationsApi } from './notifications';
import { keepOffline } from './offlineCache';
import { getItems } from './paging';

const { listNotifications } = notificationsApi.endpoints;

keepOffline(listNotifications, { maxEntries: 2, isKept: ({ limit }) => limit !== 99 });

function startWithNotifications() {
  const server = createFakeServer();
  ['a', 'b', 'c'].forEach(title => server.add('Notification', { title }));
  return startRuntime({ server });
}

async function loadTitles({ store }, limit, options) {
  const { data } = await store.dispatch(listNotifications.initiate({ limit }, options));
  return getItems(data).map(notification => notification.title);
}

async function restartOffline({ platform, stop }) {
  await stop();
  platform.simulate.setOnline(false);
  return startRuntime({ account: null, platform });
}

test('the first page of a kept query is readable offline after a restart', async () => {
  const runtime = await startWithNotifications();
  await loadTitles(runtime, 2);
  expect(await loadTitles(runtime, 2, { direction: 'forward' })).toEqual(['a', 'b', 'c']);

  const restarted = await restartOffline(runtime);

  expect(await loadTitles(restarted, 2)).toEqual(['a', 'b']);
});

test('a copy outlives the invalidation of its unused query', async () => {
  const runtime = await startWithNotifications();
  await loadTitles(runtime, 1, { subscribe: false });
  runtime.store.dispatch(api.util.invalidateTags(['notification']));

  const restarted = await restartOffline(runtime);

  expect(await loadTitles(restarted, 1)).toEqual(['a']);
});

test('the oldest copy goes when there are more than maxEntries', async () => {
  const runtime = await startWithNotifications();
  for (const limit of [1, 2, 3]) {
    await loadTitles(runtime, limit);
  }

  const restarted = await restartOffline(runtime);

  expect(await loadTitles(restarted, 1)).toEqual([]);
  expect(await loadTitles(restarted, 2)).toEqual(['a', 'b']);
});

test('an argument that isKept excludes is not stored', async () => {
  const runtime = await startWithNotifications();
  await loadTitles(runtime, 99);

  const restarted = await restartOffline(runtime);

  expect(await loadTitles(restarted, 99)).toEqual([]);
});

test('a copy is dropped once the server refuses its query', async () => {
  const runtime = await startWithNotifications();
  await loadTitles(runtime, 1);
  runtime.server.fail('listNotifications', { status: 404, code: 'not_found' });
  await loadTitles(runtime, 1, { forceRefetch: true });

  const restarted = await restartOffline(runtime);

  expect(await loadTitles(restarted, 1)).toEqual([]);
});

test('the server’s reply replaces a restored copy', async () => {
  const runtime = await startWithNotifications();
  await loadTitles(runtime, 1);
  await runtime.stop();
  const server = createFakeServer();
  server.add('Notification', { title: 'new' });

  const restarted = await startRuntime({ account: null, platform: runtime.platform, server });

  expect(await loadTitles(restarted, 1)).toEqual(['new']);
});
