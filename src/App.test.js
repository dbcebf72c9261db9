import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakePlatform, createFakeServer, renderApp, renderScreen } from '../dev/testing';
import { expireSession } from './store/session';

function renameAccount({ account, server }) {
  server.update('Account', account.id, { name: 'Elif Demir' });
}

describe('start-up', () => {
  test('shows the five tabs in the account’s language', async () => {
    await renderApp({ account: { language: 'ru' } });

    for (const name of ['Лента', 'Торговля', 'Чаты', 'Контакты', 'Профиль']) {
      expect(await screen.findByRole('tab', { name })).toBeOnTheScreen();
    }
  });

  test('uses the device’s first supported language before sign-in', async () => {
    await renderApp({
      account: null,
      platform: createFakePlatform({ languageCodes: ['kk', 'tr', 'en'] }),
    });

    expect(await screen.findByRole('button', { name: 'Kod gönder' })).toBeOnTheScreen();
  });

  test('shows the stored account when offline after a restart', async () => {
    const app = await renderScreen('Profile');
    await app.setOnline(false);

    await app.restart();

    expect(await screen.findByText('Elif Yılmaz')).toBeOnTheScreen();
  });

  test('offers a retry when no account is stored and none can be loaded', async () => {
    const server = createFakeServer();
    server.fail('getAccount');
    await renderApp({ server });
    server.restore('getAccount');

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeOnTheScreen();
  });
});

describe('resynchronisation', () => {
  test('records:changed refetches the record', async () => {
    const app = await renderScreen('Profile');
    renameAccount(app);

    await app.server.socket.emit('records:changed', { records: [{ type: 'account', id: null }] });

    expect(await screen.findByText('Elif Demir')).toBeOnTheScreen();
  });

  test('a reconnected socket refetches the queries in use', async () => {
    const app = await renderScreen('Profile');
    await app.server.socket.setReachable(false);
    renameAccount(app);

    await app.server.socket.setReachable(true);

    expect(await screen.findByText('Elif Demir')).toBeOnTheScreen();
  });

  test('the network’s return refetches the queries in use', async () => {
    const app = await renderScreen('Profile');
    await app.setOnline(false);
    renameAccount(app);

    await app.setOnline(true);

    expect(await screen.findByText('Elif Demir')).toBeOnTheScreen();
  });

  test('a return to the foreground refetches stale queries', async () => {
    AppState.addEventListener.mockClear();
    const app = await renderScreen('Profile');
    renameAccount(app);
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
    );
    clock.mockRestore();

    expect(await screen.findByText('Elif Demir')).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('a link that launches the app opens its screen above the tabs', async () => {
    const platform = createFakePlatform({ initialUrl: 'ortak://notifications' });

    const { navigation } = await renderApp({ platform });

    await waitFor(() =>
      expect(navigation.getRootState().routes).toMatchObject([
        { name: 'Tabs' },
        { name: 'Notifications' },
      ]),
    );
  });

  test('a link to the screen in view does not stack it again', async () => {
    const { navigation, platform } = await renderApp();
    await act(async () => platform.simulate.openLink('ortak://notifications'));

    await act(async () => platform.simulate.openLink('ortak://notifications'));

    expect(navigation.getRootState().routes).toHaveLength(2);
  });

  test('an unknown link gets a notice', async () => {
    const { platform } = await renderApp();

    await act(async () => platform.simulate.openLink('ortak://unknown'));

    expect(await screen.findByText('Ortak cannot open this link.')).toBeOnTheScreen();
  });
});

test('an expired session closes the socket and says why sign-in is back', async () => {
  const { server, store } = await renderApp();
  expect(server.socket.isConnected()).toBe(true);

  await act(() => store.dispatch(expireSession()));

  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
  expect(server.socket.isConnected()).toBe(false);
});

test('an open sheet does not outlive the account', async () => {
  const { store } = await renderScreen('Profile');
  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await screen.findByTestId('confirm-button');

  await act(() => store.dispatch(expireSession()));

  expect(screen.queryByTestId('confirm-button')).not.toBeOnTheScreen();
});
