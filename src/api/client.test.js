import { createTokens, Refusal, startRuntime } from '../../dev/testing';
import { selectUserId } from '../store/authSlice';
import { forgetAccount } from '../store/session';

const ACCOUNT_REQUEST = { method: 'GET', url: '/users/me' };

/** Starts signed in with an access token that the server no longer accepts. */
async function startWithExpiredToken() {
  const runtime = await startRuntime();
  const { account, server, tokenManager } = runtime;
  const expiredToken = tokenManager.getAccessToken();
  const newTokens = createTokens(account.id);
  server.on('refreshTokens', newTokens);
  server.on('getAccount', ({ token }) => {
    if (token === expiredToken) {
      throw new Refusal({ status: 401, code: 'token_expired' });
    }
    return account;
  });
  return { ...runtime, newTokens };
}

test('five requests that get 401 at once share one refresh and all succeed', async () => {
  const { account, sendRequest, server } = await startWithExpiredToken();

  const replies = await Promise.all(Array.from({ length: 5 }, () => sendRequest(ACCOUNT_REQUEST)));

  expect(replies).toEqual(Array(5).fill(account));
  expect(server.getRequests('refreshTokens')).toHaveLength(1);
});

test('a refresh presents the refresh token and stores the new pair in the keychain', async () => {
  const { newTokens, platform, sendRequest, server } = await startWithExpiredToken();
  const { refreshToken } = await platform.tokenStore.getTokens();

  await sendRequest(ACCOUNT_REQUEST);

  expect(server.getRequests('refreshTokens')[0].token).toBe(refreshToken);
  expect(await platform.tokenStore.getTokens()).toEqual(newTokens);
});

test.each([
  ['a lost reply', undefined, 'network_error'],
  ['a server error', { status: 503, code: 'unavailable' }, 'unavailable'],
])('%s during a refresh does not sign out', async (_name, failure, expectedCode) => {
  const { account, sendRequest, server, store } = await startWithExpiredToken();
  server.fail('refreshTokens', failure);

  await expect(sendRequest(ACCOUNT_REQUEST)).rejects.toMatchObject({ code: expectedCode });

  expect(selectUserId(store.getState())).toBe(account.id);
});

test('a refused refresh token signs out', async () => {
  const { platform, sendRequest, server, store } = await startWithExpiredToken();
  server.fail('refreshTokens', { status: 401, code: 'token_revoked' });

  await expect(sendRequest(ACCOUNT_REQUEST)).rejects.toMatchObject({ status: 401 });

  expect(selectUserId(store.getState())).toBeNull();
  expect(await platform.tokenStore.getTokens()).toBeNull();
});

test('a refresh that ends after a sign-out stores no tokens', async () => {
  const { newTokens, platform, server, store, tokenManager } = await startWithExpiredToken();
  server.on('refreshTokens', async () => {
    await store.dispatch(forgetAccount());
    return newTokens;
  });

  await tokenManager.refresh(tokenManager.getAccessToken());

  expect(await platform.tokenStore.getTokens()).toBeNull();
});

test('a request that is refused after a change of account is not repeated as the new member', async () => {
  const { sendRequest, server, tokenManager } = await startRuntime();
  server.on('getAccount', async () => {
    await tokenManager.save(createTokens('2'));
    throw new Refusal({ status: 401, code: 'token_expired' });
  });

  await expect(sendRequest(ACCOUNT_REQUEST)).rejects.toMatchObject({ status: 401 });

  expect(server.getRequests('getAccount')).toHaveLength(1);
});

test('a refusal keeps its status, code, fields and details', async () => {
  const { sendRequest, server } = await startRuntime();
  const refusal = {
    status: 429,
    code: 'rate_limited',
    fields: { name: { code: 'required' } },
    details: { retryAfterSeconds: 30 },
  };
  server.fail('getAccount', refusal);

  await expect(sendRequest(ACCOUNT_REQUEST)).rejects.toEqual({
    ...refusal,
    message: expect.any(String),
  });
});

test('an unreachable server gives network_error', async () => {
  const { sendRequest, server } = await startRuntime();
  server.setReachable(false);

  await expect(sendRequest(ACCOUNT_REQUEST)).rejects.toMatchObject({
    status: null,
    code: 'network_error',
  });
});
