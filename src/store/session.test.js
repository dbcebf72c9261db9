import { createFakePlatform, createTokens, startRuntime } from '../../dev/testing';
import { usersApi } from '../api/account';
import { selectUserId } from './authSlice';
import { messageQueued, selectUnsentMessageCount } from './outboxSlice';
import { expireSession, signOut, startSession } from './session';
import { languageChanged, selectLanguage } from './settingsSlice';

/** Starts signed in, with a cached account and one unsent message. */
async function startWithData() {
  const runtime = await startRuntime();
  await runtime.store.dispatch(usersApi.endpoints.getAccount.initiate());
  runtime.store.dispatch(
    messageQueued({ clientId: 'a', recipient: { id: '2' }, text: 'Numune yarın hazır' }),
  );
  return runtime;
}

/** Returns the latest value under every storage key, as one string. */
async function readStorage({ persistor, platform }) {
  await persistor.flush();
  return JSON.stringify(Object.fromEntries(platform.storage.setItem.mock.calls));
}

function signInAs({ account, store }, userId) {
  return store.dispatch(
    startSession({ ...createTokens(userId), user: { ...account, id: userId } }),
  );
}

test('tokens in the keychain are enough to start signed in', async () => {
  const platform = createFakePlatform({ tokens: createTokens('7') });

  const { store } = await startRuntime({ account: null, platform });

  expect(selectUserId(store.getState())).toBe('7');
});

test('stored state without tokens starts signed out', async () => {
  const { platform, stop } = await startWithData();
  await stop();
  await platform.tokenStore.clearTokens();

  const { store } = await startRuntime({ account: null, platform });

  expect(selectUserId(store.getState())).toBeNull();
});

test('tokens never reach the persisted state', async () => {
  const runtime = await startWithData();

  await signInAs(runtime, '1');

  expect(await readStorage(runtime)).not.toMatch(/access\.|refresh\./);
});

test('sign-out leaves nothing of the account on the device', async () => {
  const runtime = await startWithData();
  const { platform, store } = runtime;
  expect(await readStorage(runtime)).toMatch(/Elif.*Numune|Numune.*Elif/);

  await store.dispatch(signOut());

  expect(JSON.stringify(store.getState()) + (await readStorage(runtime))).not.toMatch(
    /Elif|Numune/,
  );
  expect(await platform.tokenStore.getTokens()).toBeNull();
  expect(platform.files.clear).toHaveBeenCalled();
  expect(platform.notifications.cancelAll).toHaveBeenCalled();
});

test('sign-out revokes the session on the server', async () => {
  const { server, store, tokenManager } = await startRuntime();
  const token = tokenManager.getAccessToken();

  await store.dispatch(signOut());

  expect(server.getRequests('signOut')).toMatchObject([{ token }]);
});

test('sign-out works offline', async () => {
  const { platform, store } = await startRuntime();
  platform.simulate.setOnline(false);

  await store.dispatch(signOut());

  expect(selectUserId(store.getState())).toBeNull();
});

test('sign-out keeps the language', async () => {
  const { store } = await startRuntime();
  store.dispatch(languageChanged('az'));

  await store.dispatch(signOut());

  expect(selectLanguage(store.getState())).toBe('az');
});

test('an expired session keeps the outbox and its files for the same member', async () => {
  const runtime = await startWithData();
  await runtime.store.dispatch(expireSession());

  await signInAs(runtime, runtime.account.id);

  expect(selectUnsentMessageCount(runtime.store.getState())).toBe(1);
  expect(runtime.platform.files.clear).not.toHaveBeenCalled();
});

test('another member does not inherit the outbox of an expired session', async () => {
  const runtime = await startWithData();
  await runtime.store.dispatch(expireSession());

  await signInAs(runtime, '2');

  expect(selectUnsentMessageCount(runtime.store.getState())).toBe(0);
  expect(runtime.platform.files.clear).toHaveBeenCalled();
});
