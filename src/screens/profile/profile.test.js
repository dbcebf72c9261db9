import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createFakeFile,
  createFakePlatform,
  createFakeServer,
  pressButton,
  pressControl,
  renderApp,
  renderScreen,
} from '../../../dev/testing';
import { messageQueued } from '../../store/outboxSlice';

const NEW_ACCOUNT = {
  name: null,
  title: '',
  country: null,
  city: null,
  sectors: [],
  isOnboarded: false,
};

async function getUpdateBody(server) {
  await waitFor(() => expect(server.getRequests('updateAccount')).toHaveLength(1));
  return server.getRequests('updateAccount')[0].body;
}

describe('onboarding', () => {
  async function renderOnboarding(platformOptions) {
    const app = await renderApp({
      account: NEW_ACCOUNT,
      platform: createFakePlatform(platformOptions),
    });
    const { account, server } = app;
    server.on('findNearestCity', { name: 'Girne', country: 'CY-N' });
    server.on('updateAccount', ({ body: { name } }) =>
      server.update('Account', account.id, { name, country: 'TR', isOnboarded: true }),
    );
    app.platform.location.getCurrentPosition.mockResolvedValue({ lat: 35.33634, lng: 33.31729 });
    return app;
  }

  async function fillForm() {
    fireEvent.changeText(screen.getByLabelText('Full name'), 'İlker Işık');
    await pressButton('Use my location');
    await screen.findByDisplayValue('Girne');
    await pressButton('Sectors');
    await pressControl('checkbox', 'Textiles');
    await pressButton('Done');
  }

  test('saves the card with the located city and a rounded position', async () => {
    const { server } = await renderOnboarding();
    await fillForm();

    await pressButton('Continue');

    expect(await getUpdateBody(server)).toEqual({
      name: 'İlker Işık',
      title: '',
      country: 'CY-N',
      city: 'Girne',
      lat: 35.34,
      lng: 33.32,
      sectors: ['textiles'],
      language: 'en',
      photoId: null,
    });
  });

  test('a city typed over the located one is saved without a position', async () => {
    const { server } = await renderOnboarding();
    await fillForm();
    fireEvent.changeText(screen.getByLabelText('City'), 'Lefkoşa');

    await pressButton('Continue');

    expect(await getUpdateBody(server)).not.toHaveProperty('lat');
  });

  test('an empty form names its missing fields and sends nothing', async () => {
    const { server } = await renderOnboarding();

    await pressButton('Continue');

    expect(await screen.findAllByText('Fill in this field')).toHaveLength(2);
    expect(server.getRequests('updateAccount')).toEqual([]);
  });

  test('a denied location asks to type the city', async () => {
    const platform = createFakePlatform();
    platform.simulate.denyPermission('location');
    await renderApp({ account: NEW_ACCOUNT, platform });

    await pressButton('Use my location');

    expect(await screen.findByText(/Location access is off. Type your city/)).toBeOnTheScreen();
  });

  test('a position far from every listed city asks to type it', async () => {
    const { server } = await renderOnboarding();
    server.fail('findNearestCity', { status: 404, code: 'not_found' });

    await pressButton('Use my location');

    expect(await screen.findByText(/We could not find your city/)).toBeOnTheScreen();
  });

  test('a link that launched the app waits for the end of onboarding', async () => {
    await renderOnboarding({ initialUrl: 'ortak://notifications' });
    await fillForm();
    await pressButton('Continue');

    await pressButton('Skip');

    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });
});

describe('editing the profile', () => {
  const photoUrl = 'https://media.example.com/elif.jpg';

  test('the change shows on the Profile tab and leaves the photo as it is', async () => {
    const { server } = await renderScreen('Profile', { account: { photoUrl } });
    await pressButton('Edit');
    fireEvent.changeText(await screen.findByLabelText('Job title'), 'Founder');

    await pressButton('Save');

    expect(await screen.findByText('Founder')).toBeOnTheScreen();
    expect(await getUpdateBody(server)).not.toHaveProperty('photoId');
  });

  test('a new photo is uploaded and attached', async () => {
    const { platform, server } = await renderScreen('EditProfile');
    platform.pickers.pickImages.mockResolvedValue([createFakeFile()]);
    await pressButton(/^Photo/);
    await pressControl('menuitem', 'Photo library');
    await screen.findByRole('button', { name: 'Remove: Photo' });

    await pressButton('Save');

    expect((await getUpdateBody(server)).photoId).toBe(server.list('Media')[0].id);
  });

  test('a removed photo is detached', async () => {
    const { server } = await renderScreen('EditProfile', { account: { photoUrl } });
    await pressButton('Remove: Photo');

    await pressButton('Save');

    expect((await getUpdateBody(server)).photoId).toBeNull();
  });

  test('a failed save shows the reason and keeps the input', async () => {
    const { server } = await renderScreen('EditProfile');
    server.fail('updateAccount');
    fireEvent.changeText(screen.getByLabelText('Job title'), 'Founder');

    await pressButton('Save');

    expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Founder');
  });
});

describe('settings', () => {
  test('a language applies before the server has replied', async () => {
    const { server } = await renderScreen('Profile');
    server.on('updateAccount', () => new Promise(() => {}));
    await pressButton(/^Language/);

    await pressControl('radio', 'Azərbaycanca');

    expect(await screen.findByText('Əsas valyuta')).toBeOnTheScreen();
  });

  test('a language that could not be saved is undone', async () => {
    const { server } = await renderScreen('Profile');
    server.fail('updateAccount');
    await pressButton(/^Language/);

    await pressControl('radio', 'Azərbaycanca');

    expect(await getUpdateBody(server)).toEqual({ language: 'az' });
    expect(await screen.findByText('Base currency')).toBeOnTheScreen();
  });

  test('the base currency is saved', async () => {
    const { server } = await renderScreen('Profile');
    await pressButton(/^Base currency/);

    await pressControl('radio', /^KZT/);

    expect(await getUpdateBody(server)).toEqual({ baseCurrency: 'KZT' });
  });

  test('an unblocked member leaves the list', async () => {
    const server = createFakeServer();
    server.add('MemberSummary', { name: 'Kerem Demir' });
    await renderScreen('BlockedMembers', { server });
    await pressButton('Unblock');

    await userEvent.press(await screen.findByTestId('confirm-button'));

    expect(await screen.findByText('No blocked members')).toBeOnTheScreen();
  });

  test('support opens an e-mail to the server’s address', async () => {
    const server = createFakeServer();
    server.on('getAbout', { supportEmail: 'help@example.com' });
    const { platform } = await renderScreen('About', { server });

    await pressButton(/^Contact support/);

    expect(platform.links.open).toHaveBeenCalledWith('mailto:help@example.com');
  });

  test('sign-out warns about unsent messages', async () => {
    const app = await renderScreen('Profile');
    await app.setOnline(false);
    act(() => void app.store.dispatch(messageQueued({ clientId: 'a', recipient: { id: '2' } })));

    await pressButton('Sign out');

    expect(await screen.findByText(/1 message has not been sent yet/)).toBeOnTheScreen();
  });

  test('a confirmed sign-out returns to sign-in', async () => {
    await renderScreen('Profile');
    await pressButton('Sign out');

    await userEvent.press(await screen.findByTestId('confirm-button'));

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });
});
