import { screen } from '@testing-library/react-native';

import { createFakeServer, pressButton, renderApp, renderScreen } from '../../../dev/testing';
import { i18n } from '../../i18n';

function renderDeletion(effects = []) {
  const server = createFakeServer();
  server.on('getDeletionPreview', { effects });
  server.on('deleteAccount', null);
  return renderScreen('DeleteAccount', { server });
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

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  expect(await platform.tokenStore.getTokens()).toBeNull();
  expect(platform.files.clear).toHaveBeenCalled();
});

test('shows the error and stays signed in when the request fails', async () => {
  const { platform, server } = await renderDeletion();
  server.fail('deleteAccount');

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(await screen.findByText(i18n.t('errors.network_error'))).toBeOnTheScreen();
  expect(await platform.tokenStore.getTokens()).not.toBeNull();
});

test('opens from onboarding', async () => {
  const server = createFakeServer();
  server.on('getDeletionPreview', { effects: [] });
  await renderApp({ server, account: { name: null, sectors: [], isOnboarded: false } });

  await pressButton('Request account deletion');

  expect(await screen.findByText('What is erased')).toBeOnTheScreen();
});
