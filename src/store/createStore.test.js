import { createSlice } from '@reduxjs/toolkit';
import { waitFor } from '@testing-library/react-native';

import { createFakePlatform, startRuntime } from '../../dev/testing';
import { selectUserId } from './authSlice';
import { createStore } from './createStore';
import { messageQueued, selectUnsentMessageCount } from './outboxSlice';

test('the outbox survives a restart', async () => {
  const { platform, stop, store } = await startRuntime();
  store.dispatch(messageQueued({ clientId: 'a', recipient: { id: '2' } }));
  await stop();

  const restarted = await startRuntime({ account: null, platform });

  expect(selectUnsentMessageCount(restarted.store.getState())).toBe(1);
});

test.each(['auth', 'offlineCache', 'settings'])(
  'a corrupt %s slice neither stops start-up nor loses the outbox',
  async sliceName => {
    const { account, platform, stop, store } = await startRuntime();
    store.dispatch(messageQueued({ clientId: 'a', recipient: { id: '2' } }));
    await stop();
    await platform.storage.setItem(`persist:${sliceName}`, '{"truncated');

    const restarted = await startRuntime({ account: null, platform });

    expect(selectUserId(restarted.store.getState())).toBe(account.id);
    expect(selectUnsentMessageCount(restarted.store.getState())).toBe(1);
  },
);

test('a slice stored by an earlier version is migrated', async () => {
  const slice = createSlice({ name: 'searches', initialState: { queries: [] }, reducers: {} });
  const migrations = { 2: ({ query, ...state }) => ({ ...state, queries: [query] }) };
  const storedState = { query: '"pamuk"', _persist: '{"version":1,"rehydrated":true}' };
  const platform = createFakePlatform({
    storedItems: { 'persist:searches': JSON.stringify(storedState) },
  });

  const { store } = createStore({ platform }, [{ slice, persist: { version: 2, migrations } }]);

  await waitFor(() => expect(store.getState().searches.queries).toEqual(['pamuk']));
});
