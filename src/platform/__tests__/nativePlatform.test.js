import './support/notifeeOnAndroid';

import { createFakePlatform } from '../../../dev/testing/fakePlatform';
import { nativePlatform } from '../nativePlatform';

// The call, sound, video, camera and PDF libraries have no mock here: each throws without its
// native module, so this file also proves that none of them loads at start-up.
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-blob-util', () => require('./support/blobUtilMock'));
jest.mock('react-native-mmkv', () => require('./support/mmkvMock'));
jest.mock('react-native-config', () => ({ API_URL: 'https://api.example.com' }));
jest.mock('@d11/react-native-fast-image', () => 'FastImage');
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-share', () => ({}));

function listMembers({ apiUrl, simulate, ...capabilities }) {
  return Object.entries(capabilities)
    .flatMap(([name, capability]) => Object.keys(capability).map(key => `${name}.${key}`))
    .sort();
}

test('takes the API address from the build setting', () => {
  expect(nativePlatform.apiUrl).toBe('https://api.example.com');
});

test('has the same members as the fake that the screens are tested with', () => {
  expect(listMembers(nativePlatform)).toEqual(listMembers(createFakePlatform()));
});

test("has the same members as the preview's stand-in", () => {
  const { createBrowserPlatform } = require('../../../dev/preview/platform');
  expect(listMembers(nativePlatform)).toEqual(listMembers(createBrowserPlatform({})));
});
