import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createFakeServer, renderComponent, renderScreen } from '../../../dev/testing';
import { ApproximatePrice } from './ApproximatePrice';

const DAY_SECONDS = 24 * 60 * 60;
const RATES = {
  TRY: 40,
  AZN: 1.6,
  KZT: 500,
  UZS: 12500,
  KGS: 87,
  TMT: 3.5,
  RUB: 80,
  EUR: 0.8,
  USD: 1,
};
const ACCOUNT = { baseCurrency: 'TRY' };

function createServer(overrides) {
  const timestamp = Math.floor(Date.now() / 1000);
  const server = createFakeServer();
  server.on('getRates', { timestamp, rates: RATES, yesterdayRates: null, ...overrides });
  server.on('getRateHistory', {
    snapshots: [
      { base: 'USD', timestamp: timestamp - DAY_SECONDS, rates: { ...RATES, TRY: 39 } },
      { base: 'USD', timestamp, rates: RATES },
    ],
  });
  return server;
}

function renderMarkets(server = createServer()) {
  return renderScreen('Markets', { server, account: ACCOUNT });
}

test('selecting a currency shows its rate against the base currency', async () => {
  await renderMarkets();

  await userEvent.press(await screen.findByText('AZN'));

  expect(screen.getByText('25.0000 TRY')).toBeOnTheScreen();
});

test('the change is a dash without rates for yesterday', async () => {
  await renderMarkets();

  expect(await screen.findByText('— in 24 h')).toBeOnTheScreen();
});

test('touching the chart shows the rate of that day', async () => {
  await renderMarkets();
  const chart = await screen.findByRole('img', { name: /30-day chart/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 20 } });

  expect(screen.getByText('39.0000 TRY')).toBeOnTheScreen();
});

test('the converter reads a decimal comma', async () => {
  await renderMarkets();

  fireEvent.changeText(await screen.findByLabelText('Converter'), '2,5');

  expect(await screen.findByText('≈ 100 TRY')).toBeOnTheScreen();
});

test('swapping converts from the base currency', async () => {
  await renderMarkets();

  await userEvent.press(await screen.findByRole('button', { name: 'Swap currencies' }));

  expect(screen.getByText('≈ 25.00 USD')).toBeOnTheScreen();
});

test('rates older than 24 hours are marked as out of date', async () => {
  await renderMarkets(createServer({ timestamp: Math.floor(Date.now() / 1000) - DAY_SECONDS - 1 }));

  expect(await screen.findByText(/more than 24 hours old/)).toBeOnTheScreen();
});

test('the screen says when there are no rates yet', async () => {
  const server = createServer();
  server.fail('getRates', { status: 503, code: 'rates_unavailable' });

  await renderMarkets(server);

  expect(await screen.findByText('No exchange rates yet')).toBeOnTheScreen();
});

test('a price range is shown in the base currency', async () => {
  await renderComponent(<ApproximatePrice minimum="4700" maximum="5300" currency="USD" />, {
    server: createServer(),
    account: ACCOUNT,
  });

  expect(await screen.findByText('≈ ₺188,000–212,000')).toBeOnTheScreen();
});
