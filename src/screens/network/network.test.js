import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createFakePlatform,
  createFakeServer,
  pressButton,
  pressControl,
  renderApp,
  renderScreen,
} from '../../../dev/testing';

const ELIF = { id: '70', name: 'Elif Yılmaz', country: 'TR', city: 'Bursa' };

async function getFirstRequest(server, operationName) {
  await waitFor(() => expect(server.getRequests(operationName)).not.toHaveLength(0));
  return server.getRequests(operationName)[0];
}

describe('Network tab', () => {
  async function renderTab({ connections = [], inviters = [], counts = {} } = {}) {
    const server = createFakeServer();
    server.on('listConnections', { items: connections });
    server.on('listConnectionInvitations', { items: inviters });
    server.on('getConnectionCounts', { connected: 0, received: 0, sent: 0, ...counts });
    const app = await renderApp({ server });
    await pressControl('tab', /Network/);
    return app;
  }

  test('without connections it says how to find members', async () => {
    await renderTab();

    expect(await screen.findByRole('button', { name: 'Find members' })).toBeOnTheScreen();
  });

  test('a count at the limit of the API is shown as open-ended', async () => {
    await renderTab({ connections: [ELIF], counts: { connected: 500 } });

    expect(await screen.findByRole('button', { name: 'All 500+' })).toBeOnTheScreen();
  });

  test('declining names the inviter', async () => {
    const { server } = await renderTab({ inviters: [ELIF] });

    await pressButton('Decline: Elif Yılmaz');

    expect((await getFirstRequest(server, 'declineConnection')).params).toEqual({ user_id: '70' });
  });

  test('a withdrawn invitation leaves the list when accepting it fails', async () => {
    const { server } = await renderTab({ inviters: [ELIF] });
    await screen.findByText('Elif Yılmaz');
    server.fail('acceptConnection', { status: 409, code: 'invitation_withdrawn' });
    server.on('listConnectionInvitations', { items: [] });

    await pressButton('Accept: Elif Yılmaz');

    expect(await screen.findByText('This invitation has been withdrawn.')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Elif Yılmaz')).not.toBeOnTheScreen());
  });

  test('typing searches the members', async () => {
    const { server } = await renderTab();
    server.on('listMembers', ({ query }) => ({ items: query.q === 'yil' ? [ELIF] : [] }));

    fireEvent.changeText(await screen.findByLabelText('Name, sector or country'), 'yil');

    expect(await screen.findByText('Elif Yılmaz')).toBeOnTheScreen();
  });
});

describe('business card', () => {
  function renderCard(card, options) {
    const server = createFakeServer();
    server.add('BusinessCard', { ...ELIF, connectionState: 'none', ...card });
    return renderScreen('BusinessCard', { params: { userId: ELIF.id }, server, ...options });
  }

  test('a crossing invitation is announced as a connection', async () => {
    const { server } = await renderCard();
    server.on('inviteConnection', { status: 'accepted' });

    await pressButton('Connect');

    expect(await screen.findByText('You and Elif Yılmaz are now connected')).toBeOnTheScreen();
  });

  test('a recently declined invitation says when it can be repeated', async () => {
    const { server } = await renderCard();
    const refusal = { status: 409, code: 'invitation_declined', details: { dayCount: 3 } };
    server.fail('inviteConnection', refusal);

    await pressButton('Connect');

    expect(await screen.findByText(/invite again: 3/)).toBeOnTheScreen();
  });

  test('an invitation is withdrawn only after a confirmation', async () => {
    const { server } = await renderCard({ connectionState: 'sent' });

    await pressButton('Invited');
    expect(server.getRequests('cancelConnection')).toEqual([]);
    await pressButton('Withdraw');

    expect((await getFirstRequest(server, 'cancelConnection')).params).toEqual({ user_id: '70' });
  });

  test('sharing hands over the link of the card', async () => {
    const { platform } = await renderCard();

    await pressButton('Share');

    expect(platform.sharing.shareText).toHaveBeenCalledWith({
      text: 'Elif Yılmaz on Ortak',
      url: 'ortak://users/70',
    });
  });

  test('a blocked member can be unblocked but not contacted', async () => {
    await renderCard({ isBlocked: true });

    expect(await screen.findByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Message' })).not.toBeOnTheScreen();
  });

  test('the own card opens the edit form', async () => {
    await renderCard({}, { account: ELIF });

    await pressButton('Edit');

    expect(await screen.findByLabelText('Full name')).toBeOnTheScreen();
  });

  test('the card of a deleted member is no longer available', async () => {
    await renderScreen('BusinessCard', { params: { userId: '404' } });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('scanner', () => {
  test('a denied camera leads to the settings', async () => {
    const platform = createFakePlatform();
    platform.simulate.denyPermission('camera');
    await renderScreen('ScanCard', { platform });

    await pressButton('Open settings');

    expect(platform.permissions.openSettings).toHaveBeenCalled();
  });

  test('a code that stays in view opens its card once', async () => {
    const { navigation } = await renderScreen('ScanCard');
    const { onScan } = (await screen.findByTestId('card-scanner')).props;

    await act(async () => {
      onScan('ortak://users/70');
      onScan('ortak://users/70');
    });

    const routeNames = navigation.getRootState().routes.map(route => route.name);
    expect(routeNames).toEqual(['Tabs', 'BusinessCard']);
  });
});
