import { nativeNotifee } from './support/notifeeOnAndroid';

import notifee, { EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';

import { createNotifications } from '../notifications';
import { runOnAndroid } from './support/os';

jest.mock('react-native-mmkv', () => require('./support/mmkvMock'));

const OFFER = {
  id: 'offer-1',
  category: 'offers',
  title: 'New offer',
  data: { offerId: '1', senderId: null },
};

let notifications;
let listener;

async function displayOffer(overrides) {
  await notifications.display({ ...OFFER, ...overrides });
  return nativeNotifee.displayNotification.mock.lastCall[0];
}

function emitEvent(source, notification, type = EventType.PRESS) {
  return source.mock.lastCall[0]({ type, detail: { notification } });
}

beforeEach(() => {
  jest.clearAllMocks();
  runOnAndroid();
  jest.spyOn(notifee, 'onForegroundEvent').mockImplementation();
  jest.spyOn(notifee, 'onBackgroundEvent').mockImplementation();
  notifications = createNotifications();
  listener = jest.fn();
});

test('creates a channel for each category under its translated name', async () => {
  const names = {
    offers: 'Teklifler',
    messages: 'Mesajlar',
    calls: 'Aramalar',
    connections: 'Bağlantılar',
    account: 'Hesap',
  };
  await notifications.createChannels(names);
  const channels = nativeNotifee.createChannels.mock.lastCall[0];
  expect(Object.fromEntries(channels.map(({ id, name }) => [id, name]))).toEqual(names);
});

test("displays a notification in its category's channel", async () => {
  expect(await displayOffer()).toMatchObject({
    id: 'offer-1',
    title: 'New offer',
    android: { channelId: 'offers', smallIcon: 'ic_notification' },
  });
});

test("keeps markup in a member's text as text", async () => {
  const { body } = await displayOffer({ body: '<b>5 & 6</b>\nFOB' });
  expect(body).toBe('&lt;b&gt;5 &amp; 6&lt;/b&gt;<br>FOB');
});

test('rejects when the system refuses a notification', async () => {
  nativeNotifee.displayNotification.mockRejectedValueOnce(new Error('Invalid notification'));
  await expect(notifications.display(OFFER)).rejects.toMatchObject({ code: 'failed' });
});

test('cancelAll removes every notification', async () => {
  await notifications.cancelAll();
  expect(nativeNotifee.cancelAllNotifications).toHaveBeenCalledTimes(1);
});

test('the device token stays the same', async () => {
  const token = await notifications.getDeviceToken();
  expect(token).toHaveLength(32);
  expect(await createNotifications().getDeviceToken()).toBe(token);
});

test('cancels a notification by its id', async () => {
  await notifications.cancel('offer-1');
  expect(nativeNotifee.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['offer-1']);
});

describe('presses', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports one from %s', async source => {
    notifications.subscribeToPresses(listener);
    await emitEvent(notifee[source], await displayOffer());
    expect(listener.mock.calls).toEqual([[OFFER.data]]);
  });

  test('reports the press that launched the app', async () => {
    nativeNotifee.getInitialNotification.mockResolvedValueOnce({
      notification: await displayOffer(),
    });
    notifications.subscribeToPresses(listener);
    await waitFor(() => expect(listener).toHaveBeenCalledWith(OFFER.data));
  });

  test('reports a launch press once when it also arrives as an early event', async () => {
    const notification = await displayOffer();
    const initialNotification = Promise.resolve({ notification });
    nativeNotifee.getInitialNotification.mockReturnValueOnce(initialNotification);
    await emitEvent(notifee.onBackgroundEvent, notification);
    notifications.subscribeToPresses(listener);
    await initialNotification;
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a press on a later notification with the same id', async () => {
    notifications.subscribeToPresses(listener);
    await emitEvent(notifee.onForegroundEvent, await displayOffer());
    await emitEvent(notifee.onForegroundEvent, await displayOffer());
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('ignores a dismissal', async () => {
    notifications.subscribeToPresses(listener);
    await emitEvent(notifee.onForegroundEvent, await displayOffer(), EventType.DISMISSED);
    expect(listener).not.toHaveBeenCalled();
  });

  test("ignores a press on a call's ongoing notification", async () => {
    notifications.subscribeToPresses(listener);
    await emitEvent(notifee.onForegroundEvent, { id: 'ongoing-call', data: {} });
    expect(listener).not.toHaveBeenCalled();
  });
});
