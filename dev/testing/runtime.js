import { setTimeout as waitForRealTimer } from 'node:timers/promises';

import { cleanupAsync } from '@testing-library/react-native';

import { api } from '../../src/api/baseApi';
import { createRuntime } from '../../src/runtime';
import { restoreSession } from '../../src/store/session';
import { createFakePlatform } from './fakePlatform';
import { createFakeServer, createTokens } from './fakeServer';

const DEFAULT_ACCOUNT = {
  id: '1',
  name: 'Elif Yılmaz',
  title: 'Export manager',
  country: 'TR',
  city: 'Bursa',
  sectors: ['textiles'],
  language: 'en',
  baseCurrency: 'USD',
  isOnboarded: true,
};

const runningRuntimes = new Set();

/** Unmounts and stops every app of the test, and throws if one broke server/openapi.json. */
export async function stopTestRuntimes() {
  await cleanupAsync();
  const runtimes = [...runningRuntimes];
  await Promise.all(runtimes.map(runtime => runtime.stop()));
  if (runtimes.length > 0) {
    // The store notifies its subscribers in the next frame, which must not follow Jest's teardown.
    await waitForRealTimer();
    // The libraries' mocks record their arguments, which would keep every unmounted tree in memory.
    jest.clearAllMocks();
  }
  const [contractError] = runtimes.flatMap(({ server }) => server.contractErrors);
  if (contractError) {
    throw contractError;
  }
}

/**
 * @typedef {object} RuntimeOptions
 * @property {object | null} [account] Changes to the default member, or null to start signed out.
 * @property {ReturnType<typeof createFakeServer>} [server]
 * @property {ReturnType<typeof createFakePlatform>} [platform]
 */

/** @param {RuntimeOptions} [options] */
export async function createTestRuntime({
  account: accountOverrides = {},
  server = createFakeServer(),
  platform = createFakePlatform(),
} = {}) {
  const account =
    accountOverrides && server.add('Account', { ...DEFAULT_ACCOUNT, ...accountOverrides });
  if (account) {
    await platform.tokenStore.setTokens(createTokens(account.id));
  }
  const unsubscribe = platform.network.subscribe(({ isOnline }) => server.setReachable(isOnline));
  const runtime = {
    ...createRuntime(platform, server.transport),
    account,
    server,

    /** Ends the app as the operating system would: only what it has stored remains. */
    async stop() {
      runningRuntimes.delete(runtime);
      unsubscribe();
      runtime.socket.close();
      await runtime.persistor.flush();
      runtime.persistor.pause();
      runtime.store.dispatch(api.util.resetApiState());
    },
  };
  runningRuntimes.add(runtime);
  return runtime;
}

/**
 * Starts the store and the services without a component tree, for tests of thunks and slices.
 *
 * @param {RuntimeOptions} [options]
 */
export async function startRuntime(options) {
  const runtime = await createTestRuntime(options);
  const { persistor, store } = runtime;
  await new Promise(resolve => {
    const resolveWhenRestored = () => persistor.getState().bootstrapped && resolve();
    persistor.subscribe(resolveWhenRestored);
    resolveWhenRestored();
  });
  await store.dispatch(restoreSession());
  return runtime;
}
