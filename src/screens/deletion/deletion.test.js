import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { createFakeServer, pressButton, renderApp, renderScreen } from '../../../dev/testing';
import { i18n } from '../../i18n';

const SESSION_ENDED = /Sign in again/;

function renderDeletion(effects = []) {
  const server = createFakeServer();
  server.on('getDeletionPreview', { effects });
  server.on('deleteAccount', null);
  return renderScreen('DeleteAccount', { server });
}

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Delete for good');
}

function revokeSession(server) {
  ['deleteAccount', 'getAccount', 'refreshTokens'].forEach(operationId =>
    server.fail(operationId, { status: 401, code: 'session_revoked' }),
  );
}

async function reconnectSocket(server) {
  await server.socket.setReachable(false);
  await server.socket.setReachable(true);
}

async function expectExpiredSession(platform) {
  expect(await screen.findByText(SESSION_ENDED)).toBeOnTheScreen();
  expect(platform.files.clear).not.toHaveBeenCalled();
}

test('warns the only member that the company closes', async () => {
  await renderDeletion([{ type: 'company', id: '5', name: 'Bursa Tekstil', outcome: 'closes' }]);

  expect(await screen.findByText('Bursa Tekstil')).toBeOnTheScreen();
  expect(screen.getByText(/so the company closes/)).toBeOnTheScreen();
});

test('sends nothing when the member keeps the account', async () => {
  const { server } = await renderDeletion();

  await pressButton('Delete my account');
  await pressButton('Keep my account');

  expect(server.getRequests('deleteAccount')).toHaveLength(0);
});

test('removes the tokens and the files from the device after the deletion', async () => {
  const { platform } = await renderDeletion();

  await confirmDeletion();

  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  expect(await platform.tokenStore.getTokens()).toBeNull();
  expect(platform.files.clear).toHaveBeenCalled();
});

test('shows the error and stays signed in when the request fails', async () => {
  const { platform, server } = await renderDeletion();
  server.fail('deleteAccount');

  await confirmDeletion();

  expect(await screen.findByText(i18n.t('errors.network_error'))).toBeOnTheScreen();
  expect(await platform.tokenStore.getTokens()).not.toBeNull();
});

describe('after a lost reply', () => {
  async function loseReply() {
    const app = await renderDeletion();
    app.server.fail('deleteAccount');
    await confirmDeletion();
    await screen.findByText(i18n.t('errors.network_error'));
    return app;
  }

  test('a retry that finds the session revoked finishes the deletion', async () => {
    const { platform, server } = await loseReply();
    revokeSession(server);

    await confirmDeletion();

    expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
    expect(platform.files.clear).toHaveBeenCalled();
  });

  test('a reconnection that finds the session revoked finishes the deletion', async () => {
    const { server } = await loseReply();
    revokeSession(server);

    await reconnectSocket(server);

    expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  });

  test('an account that has loaded again is not taken for deleted when its session ends', async () => {
    const { platform, server } = await loseReply();
    await reconnectSocket(server);
    revokeSession(server);

    await reconnectSocket(server);

    await expectExpiredSession(platform);
  });
});

test('a session that ends before the reply is lost finishes the deletion', async () => {
  const { server } = await renderDeletion();
  let loseReply;
  server.on('deleteAccount', () => new Promise((_resolve, reject) => (loseReply = reject)));
  await confirmDeletion();
  await waitFor(() => expect(server.getRequests('deleteAccount')).toHaveLength(1));
  revokeSession(server);
  await reconnectSocket(server);
  await screen.findByText(SESSION_ENDED);

  await act(async () => loseReply(new AxiosError('Network Error', AxiosError.ERR_NETWORK)));

  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
});

test('a session that was revoked before the request is not taken for a deletion', async () => {
  const { platform, server } = await renderDeletion();
  revokeSession(server);

  await confirmDeletion();

  await expectExpiredSession(platform);
});

test('opens from onboarding', async () => {
  const server = createFakeServer();
  server.on('getDeletionPreview', { effects: [] });
  await renderApp({ server, account: { name: null, sectors: [], isOnboarded: false } });

  await pressButton('Request account deletion');

  expect(await screen.findByText('What is erased')).toBeOnTheScreen();
});
