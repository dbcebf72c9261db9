import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createFakePlatform,
  createFakeServer,
  createTokens,
  renderApp,
} from '../../../dev/testing';

const WRONG_CODE = { status: 422, code: 'code_wrong', details: { remainingAttempts: 4 } };
const LOCKED = { status: 429, code: 'sign_in_locked', details: { retryAfterSeconds: 900 } };

function renderSignIn(platformOptions) {
  const server = createFakeServer();
  const user = server.add('Account', { id: '1', language: 'en', isOnboarded: true });
  server.on('requestCode', { recipient: '+905320000000', resendAfterSeconds: 60 });
  server.on('verifyCode', { ...createTokens(user.id), user });
  return renderApp({ account: null, server, platform: createFakePlatform(platformOptions) });
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

function submitPhone(phone = '532 000 00 00') {
  fireEvent.changeText(screen.getByLabelText('Phone number'), phone);
  return pressButton('Send code');
}

async function enterCode(code, label = 'Sign-in code') {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, code));
}

describe('requesting a code', () => {
  test('sends the number as typed, with the device’s country and language', async () => {
    const { server } = await renderSignIn({ countryCode: 'KZ' });

    await submitPhone('8 701 000 00 00');

    expect(await screen.findByText('+90 532 000 00 00')).toBeOnTheScreen();
    expect(server.getRequests('requestCode')[0].body).toEqual({
      phone: '8 701 000 00 00',
      country: 'KZ',
      language: 'en',
    });
  });

  test('sends only the e-mail address after a switch from phone', async () => {
    const { server } = await renderSignIn();
    fireEvent.changeText(screen.getByLabelText('Phone number'), '532');
    await userEvent.press(screen.getByRole('tab', { name: 'E-mail' }));

    fireEvent.changeText(screen.getByLabelText('E-mail address'), 'info@example.com');
    await pressButton('Send code');

    await screen.findByLabelText('Sign-in code');
    expect(server.getRequests('requestCode')[0].body).toEqual({
      email: 'info@example.com',
      language: 'en',
    });
  });

  test('an empty number is refused without a request', async () => {
    const { server } = await renderSignIn();

    await submitPhone('');

    expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
    expect(server.getRequests('requestCode')).toEqual([]);
  });

  test.each([
    [undefined, 'Check your connection and try again.'],
    [{ status: 503, code: 'code_not_sent' }, /The code could not be sent/],
    [LOCKED, 'Too many wrong codes. Try again in 15 min.'],
    [
      { status: 422, code: 'validation_failed', fields: { phone: { code: 'invalid_phone' } } },
      'Enter a valid phone number',
    ],
  ])('the failure %j shows its reason and keeps the number', async (failure, expectedText) => {
    const { server } = await renderSignIn();
    server.fail('requestCode', failure);

    await submitPhone('532 000');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('532 000');
  });

  test('a code that was just sent can still be entered', async () => {
    const { server } = await renderSignIn();
    const details = { retryAfterSeconds: 42 };
    server.fail('requestCode', { status: 429, code: 'resend_too_soon', details });

    await submitPhone();

    expect(await screen.findByText(/New code in 0:4\d/)).toBeOnTheScreen();
  });
});

describe('entering the code', () => {
  test('a pasted code with a space signs in', async () => {
    const { platform, server } = await renderSignIn();
    await submitPhone();

    await enterCode('123 456');

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeOnTheScreen();
    expect(server.getRequests('verifyCode')[0].body.code).toBe('123456');
    expect(await platform.tokenStore.getTokens()).not.toBeNull();
  });

  test('a wrong code is cleared, with the attempts left', async () => {
    const { server } = await renderSignIn();
    server.fail('verifyCode', WRONG_CODE);
    await submitPhone();

    await enterCode('000000');

    expect(await screen.findByText('That code is wrong. Attempts left: 4.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  test('a lost reply keeps the code for another attempt', async () => {
    const { server } = await renderSignIn();
    server.fail('verifyCode');
    await submitPhone();

    await enterCode('123456');

    expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('123456');
  });

  test('a lockout disables the code and the resend', async () => {
    const { server } = await renderSignIn();
    server.fail('verifyCode', LOCKED);
    await submitPhone();

    await enterCode('000000');

    expect(await screen.findByText(/Try again in 15 min/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign-in code')).toHaveProp('readOnly', true);
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeDisabled();
  });

  test('a new code can be requested once the timer has run out', async () => {
    const { server } = await renderSignIn();
    await submitPhone();
    await screen.findByText(/New code in/);
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61_000);

    await userEvent.press(await screen.findByRole('button', { name: 'Send a new code' }));

    await screen.findByText('New code in 1:00');
    clock.mockRestore();
    expect(server.getRequests('requestCode')).toHaveLength(2);
  });
});

test('a language chosen at sign-in applies at once and is saved to the account', async () => {
  const { server } = await renderSignIn();

  await pressButton('Türkçe');
  fireEvent.changeText(screen.getByLabelText('Telefon numarası'), '532 000 00 00');
  await pressButton('Kod gönder');
  await enterCode('123456', 'Giriş kodu');

  await waitFor(() => expect(server.list('Account')[0].language).toBe('tr'));
  expect(await screen.findByRole('tab', { name: 'Keşfet' })).toBeOnTheScreen();
});

test('a link that launched the app opens after sign-in', async () => {
  await renderSignIn({ initialUrl: 'ortak://notifications' });
  await submitPhone();

  await enterCode('123456');

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('the terms open in the web view at the server’s address', async () => {
  const server = createFakeServer();
  server.on('getAbout', { termsUrl: 'https://example.com/terms' });
  await renderApp({ account: null, server });

  await userEvent.press(screen.getByRole('link', { name: 'Terms' }));

  expect(await screen.findByTestId('platform-WebView')).toHaveProp(
    'uri',
    'https://example.com/terms',
  );
});
