import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';

import { clipboard } from '../clipboard';
import { device } from '../device';
import { links } from '../links';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getCountry: () => 'KZ',
  getLocales: () => [
    { languageCode: 'kk', languageTag: 'kk-KZ' },
    { languageCode: 'ru', languageTag: 'ru-KZ' },
  ],
}));

test("device lists the phone's languages in order", () => {
  expect(device.getLanguageCodes()).toEqual(['kk', 'ru']);
});

test("device returns the phone's country", () => {
  expect(device.getCountryCode()).toBe('KZ');
});

test('clipboard copies text', async () => {
  await clipboard.copyText('Hazır 📦');
  expect(Clipboard.setString).toHaveBeenCalledWith('Hazır 📦');
});

describe('links', () => {
  test.each([
    ['ortak://users/7', 'ortak://users/7'],
    [undefined, null],
  ])('getInitialUrl turns %p into %p', async (libraryUrl, expected) => {
    Linking.getInitialURL.mockResolvedValueOnce(libraryUrl);
    expect(await links.getInitialUrl()).toBe(expected);
  });

  test('reports a link that opens the running app', () => {
    const listener = jest.fn();
    links.subscribe(listener);
    Linking.addEventListener.mock.lastCall[1]({ url: 'ortak://products/3' });
    expect(listener).toHaveBeenCalledWith('ortak://products/3');
  });

  test('rejects when no app can open a link', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
    await expect(links.open('mailto:help@example.com')).rejects.toMatchObject({ code: 'failed' });
  });
});
