import Geolocation from '@react-native-community/geolocation';
import { check, openSettings, request, requestNotifications } from 'react-native-permissions';

import { location } from '../location';
import { permissions } from '../permissions';
import { runOnAndroid } from './support/os';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('permissions', () => {
  test.each(['granted', 'limited'])('request resolves when the status is %s', async status => {
    request.mockResolvedValueOnce(status);
    await expect(permissions.request('camera')).resolves.toBeUndefined();
  });

  test.each([
    ['denied', { code: 'permission_denied', permission: 'camera' }],
    ['blocked', { code: 'permission_denied', permission: 'camera' }],
    ['unavailable', { code: 'unavailable' }],
  ])('request rejects when the status is %s', async (status, expected) => {
    request.mockResolvedValueOnce(status);
    await expect(permissions.request('camera')).rejects.toMatchObject(expected);
  });

  test('request rejects when notifications are blocked', async () => {
    requestNotifications.mockResolvedValueOnce({ status: 'blocked', settings: {} });
    await expect(permissions.request('notifications')).rejects.toMatchObject({
      permission: 'notifications',
    });
  });

  test("openSettings opens the app's own page", async () => {
    await permissions.openSettings();
    expect(openSettings).toHaveBeenCalledWith('application');
  });

  test('isGranted does not prompt', async () => {
    check.mockResolvedValueOnce('denied');
    expect(await permissions.isGranted('microphone')).toBe(false);
    expect(request).not.toHaveBeenCalled();
  });

  test('Android is asked for the coarse location only', async () => {
    runOnAndroid();
    await permissions.request('location');
    expect(request.mock.calls).toEqual([['android.permission.ACCESS_COARSE_LOCATION']]);
  });
});

describe('location', () => {
  test('resolves the coordinates', async () => {
    const coords = { latitude: 35.33634, longitude: 33.31729 };
    Geolocation.getCurrentPosition.mockImplementationOnce(onSuccess => onSuccess({ coords }));
    expect(await location.getCurrentPosition()).toEqual({ lat: 35.33634, lng: 33.31729 });
  });

  test('reads no position after a denial', async () => {
    request.mockResolvedValueOnce('blocked');
    await expect(location.getCurrentPosition()).rejects.toMatchObject({ permission: 'location' });
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  test.each([
    [1, 'permission_denied'],
    [2, 'unavailable'],
    [3, 'unavailable'],
  ])('turns position error %i into %s', async (code, expected) => {
    Geolocation.getCurrentPosition.mockImplementationOnce((_, onError) => onError({ code }));
    await expect(location.getCurrentPosition()).rejects.toMatchObject({ code: expected });
  });
});
