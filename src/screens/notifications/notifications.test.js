import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createFakePlatform,
  createFakeServer,
  renderApp,
  renderScreen,
} from '../../../dev/testing';
import { usersApi } from '../../api/account';
import { NOTIFICATION_CATEGORIES } from '../../api/generated/reference';

const LINK = 'ortak://notifications';
const PUSH = { id: LINK, category: 'offers', title: 'New offer', body: 'Denim', link: LINK };

function createServerWithUnread() {
  const server = createFakeServer();
  server.add('Notification', { id: '7', title: 'New offer', link: LINK });
  server.on('countUnreadNotifications', { count: 1 });
  return server;
}

function getBodies(server, operationName) {
  return server.getRequests(operationName).map(request => request.body);
}

describe('the list', () => {
  test('the bell names the unread count and opens the list', async () => {
    await renderScreen('Profile', { server: createServerWithUnread() });

    await userEvent.press(await screen.findByRole('button', { name: 'Notifications, unread: 1' }));

    expect(await screen.findByRole('button', { name: /^Unread\. New offer/ })).toBeOnTheScreen();
  });

  test('pressing a notification marks it read', async () => {
    const { server } = await renderScreen('Notifications', { server: createServerWithUnread() });

    await userEvent.press(await screen.findByText('New offer'));

    await waitFor(() => expect(getBodies(server, 'markNotificationsRead')).toEqual([{ id: '7' }]));
  });

  test('marking all as read removes the button', async () => {
    const { server } = await renderScreen('Notifications', { server: createServerWithUnread() });
    const button = await screen.findByRole('button', { name: 'Mark all as read' });
    server.on('countUnreadNotifications', { count: 0 });

    await userEvent.press(button);

    await waitFor(() => expect(screen.queryByLabelText('Mark all as read')).not.toBeOnTheScreen());
    expect(getBodies(server, 'markNotificationsRead')).toEqual([{}]);
  });

  test('a new notification appears without a refresh', async () => {
    const { server } = await renderScreen('Notifications');
    await screen.findByText('No notifications yet');
    server.add('Notification', { title: 'New request' });

    await server.socket.emit('records:changed', { records: [{ type: 'notification', id: null }] });

    expect(await screen.findByText('New request')).toBeOnTheScreen();
  });
});

test('the list is fetched again in a newly chosen language', async () => {
  const { server, store } = await renderScreen('Notifications', {
    server: createServerWithUnread(),
  });
  await screen.findByText('New offer');
  server.update('Notification', '7', { title: 'Yeni teklif' });

  await act(() =>
    store.dispatch(usersApi.endpoints.updateAccount.initiate({ body: { language: 'tr' } })),
  );

  expect(await screen.findByText('Yeni teklif')).toBeOnTheScreen();
});

describe('pushes', () => {
  test('the device token is registered after sign-in', async () => {
    const { server } = await renderApp();

    await waitFor(() =>
      expect(getBodies(server, 'registerPushToken')).toEqual([{ token: 'test-device-token' }]),
    );
  });

  test('every category of the server gets a translated channel', async () => {
    const { platform } = await renderApp();

    const [channelNames] = platform.notifications.createChannels.mock.lastCall;

    expect(Object.keys(channelNames)).toEqual(NOTIFICATION_CATEGORIES);
    expect(Object.values(channelNames).join()).not.toContain('notifications.categories');
  });

  test('a push is shown with its link', async () => {
    const { platform, server } = await renderApp();

    await server.socket.emit('push', PUSH);

    const { link, ...notification } = PUSH;
    expect(platform.notifications.display).toHaveBeenCalledWith({
      ...notification,
      data: { link },
    });
  });

  test('a push about the screen in view is marked read instead of shown', async () => {
    const { platform, server } = await renderScreen('Notifications');

    await server.socket.emit('push', PUSH);

    await waitFor(() =>
      expect(getBodies(server, 'markNotificationsRead')).toEqual([{ link: LINK }]),
    );
    expect(platform.notifications.display).not.toHaveBeenCalled();
  });

  test('pressing a push opens its link', async () => {
    const { navigation, platform } = await renderApp();

    await act(async () => platform.simulate.pressNotification({ link: LINK }));

    expect(navigation.getCurrentRoute().name).toBe('Notifications');
  });
});

describe('settings', () => {
  test('a switch mutes its category and keeps the others muted', async () => {
    const { server } = await renderScreen('NotificationSettings', {
      account: { mutedCategories: ['calls'] },
    });

    fireEvent(screen.getByRole('switch', { name: 'Offers' }), 'valueChange', false);

    await waitFor(() =>
      expect(server.list('Account')[0].mutedCategories).toEqual(['calls', 'offers']),
    );
    expect(screen.getByRole('switch', { name: 'Offers' })).not.toBeChecked();
  });

  test('a switch that could not be saved returns, with the reason', async () => {
    const { server } = await renderScreen('NotificationSettings');
    server.fail('updateAccount');

    fireEvent(screen.getByRole('switch', { name: 'Offers' }), 'valueChange', false);

    expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByRole('switch', { name: 'Offers' })).toBeChecked());
  });

  test('a denied permission links to the phone’s settings', async () => {
    const platform = createFakePlatform();
    platform.simulate.denyPermission('notifications');
    await renderScreen('NotificationSettings', { platform });

    await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(platform.permissions.openSettings).toHaveBeenCalled();
  });
});
