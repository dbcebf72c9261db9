import { createFakeServer, startRuntime } from '../../dev/testing';
import { api } from './baseApi';
import { invalidateRecordAndLists } from './cache';
import { notificationsApi } from './notifications';

const { listNotifications } = notificationsApi.endpoints;
const ARGUMENT = { limit: 1 };

/** Loads the notifications `1` and `2`, a page each. */
async function startWithTwoPages() {
  const server = createFakeServer();
  ['1', '2'].forEach(id => server.add('Notification', { id }));
  const { store } = await startRuntime({ server });
  await store.dispatch(listNotifications.initiate(ARGUMENT));
  await store.dispatch(listNotifications.initiate(ARGUMENT, { direction: 'forward' }));
  const selectList = () => listNotifications.select(ARGUMENT)(store.getState());
  return { selectList, server, store };
}

test('a paged query requests the next page with the cursor of the last one', async () => {
  const { selectList, server } = await startWithTwoPages();

  const queries = server.getRequests('listNotifications').map(request => request.query);

  expect(queries).toEqual([
    ARGUMENT,
    { ...ARGUMENT, cursor: selectList().data.pages[0].nextCursor },
  ]);
  expect(selectList().hasNextPage).toBe(false);
});

test.each([
  ['refetches a list that holds it', '2', 'pending'],
  ['spares a list that does not hold it', '3', 'fulfilled'],
])('invalidating a record %s', async (_name, id, status) => {
  const { selectList, store } = await startWithTwoPages();

  store.dispatch(api.util.invalidateTags([{ type: 'notification', id }]));

  expect(selectList().status).toBe(status);
});

test.each([
  ['a success invalidates the record and its lists', undefined, 2],
  ['a conflict invalidates them too', { status: 409 }, 2],
  ['any other failure invalidates nothing', { status: 422 }, 0],
])('%s', (_name, error, tagCount) => {
  const getTags = invalidateRecordAndLists('offer', 'offerId');

  expect(getTags(undefined, error, { offerId: '1' })).toHaveLength(tagCount);
});
