import * as Keychain from 'react-native-keychain';

import { getInstallationId, storage } from '../storage';
import { tokenStore } from '../tokenStore';
import { items } from './support/mmkvMock';

jest.mock('react-native-mmkv', () => require('./support/mmkvMock'));
jest.mock('react-native-keychain', () => {
  let credentials = false;
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    getGenericPassword: jest.fn(async () => credentials),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      credentials = { username, password };
      return { service };
    }),
    resetGenericPassword: jest.fn(async () => {
      credentials = false;
      return true;
    }),
  };
});

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

describe('storage', () => {
  test('returns a stored value', async () => {
    await storage.setItem('key', 'value');
    expect(await storage.getItem('key')).toBe('value');
  });

  test('returns null for a removed value', async () => {
    await storage.setItem('key', 'value');
    await storage.removeItem('key');
    expect(await storage.getItem('key')).toBeNull();
  });

  test('keeps the installation id', () => {
    const installationId = getInstallationId();
    expect(getInstallationId()).toBe(installationId);
  });
});

describe('tokenStore', () => {
  beforeEach(() => tokenStore.setTokens(TOKENS));

  test('returns the stored tokens', async () => {
    expect(await tokenStore.getTokens()).toEqual(TOKENS);
  });

  test('returns null after the tokens are cleared', async () => {
    await tokenStore.clearTokens();
    expect(await tokenStore.getTokens()).toBeNull();
  });

  test('ignores the tokens of an earlier installation', async () => {
    items.clear();
    expect(await tokenStore.getTokens()).toBeNull();
  });

  test('rejects when the keychain does not store the tokens', async () => {
    Keychain.setGenericPassword.mockResolvedValueOnce(false);
    await expect(tokenStore.setTokens(TOKENS)).rejects.toMatchObject({ code: 'failed' });
  });

  test('rejects when the keychain cannot be read', async () => {
    Keychain.getGenericPassword.mockRejectedValueOnce(new Error('Keystore is locked'));
    await expect(tokenStore.getTokens()).rejects.toMatchObject({ code: 'failed' });
  });
});
