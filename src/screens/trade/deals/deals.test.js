import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createFakeServer,
  pressButton,
  renderComponent,
  renderScreen,
} from '../../../../dev/testing';
import { ShareRecordButton } from './ShareRecordButton';

function buildOffer(id, name, terms) {
  const latestRevision = {
    quantity: '10',
    total: '50',
    incoterm: 'FCA',
    incotermLocation: '',
    paymentTerms: '',
    ...terms,
  };
  return { id, status: 'sent', supplier: { name }, latestRevision };
}

function renderComparison({ hasRates }) {
  const server = createFakeServer();
  server.on('getRequest', {
    id: '1',
    currency: 'USD',
    unit: 'metre',
    offers: [
      buildOffer('1', 'Supplier USD', { unitPrice: '5', currency: 'USD', leadTimeDays: 5 }),
      buildOffer('2', 'Supplier KZT', { unitPrice: '2000', currency: 'KZT', leadTimeDays: 9 }),
    ],
  });
  if (hasRates) {
    server.on('getRates', {
      timestamp: Math.floor(Date.now() / 1000),
      rates: { USD: 1, EUR: 0.8, TRY: 40, AZN: 1.7, KZT: 500 },
    });
  }
  return renderScreen('OfferComparison', { params: { requestId: '1' }, server });
}

function listSupplierNames() {
  return screen.getAllByText(/^Supplier /).map(element => element.children[0]);
}

test('the comparison starts with the lowest converted price', async () => {
  await renderComparison({ hasRates: true });

  await screen.findByText('≈ $4.00');

  expect(listSupplierNames()).toEqual(['Supplier KZT', 'Supplier USD']);
});

test('the comparison can be sorted by lead time', async () => {
  await renderComparison({ hasRates: true });

  await userEvent.press(await screen.findByRole('tab', { name: 'Lead time' }));

  expect(listSupplierNames()).toEqual(['Supplier USD', 'Supplier KZT']);
});

test('without rates the comparison says so and marks no price as the lowest', async () => {
  await renderComparison({ hasRates: false });

  await screen.findByText(/No exchange rates are available/);

  expect(screen.queryByText('Lowest price')).not.toBeOnTheScreen();
});

test('the comparison translates payment terms from the revision that wrote them', async () => {
  const server = createFakeServer();
  const terms = { id: '12', currency: 'USD', paymentTerms: 'Yarısı peşin', sourceLang: 'en' };
  const offer = {
    ...buildOffer('1', 'Supplier USD', terms),
    paymentTermsRevisionId: '11',
    paymentTermsLang: 'tr',
  };
  server.on('getRequest', { id: '1', currency: 'USD', unit: 'metre', offers: [offer] });
  server.on('getTranslation', { texts: { paymentTerms: 'Half in advance' } });
  await renderScreen('OfferComparison', { params: { requestId: '1' }, server });

  await pressButton('Show translation');

  expect(await screen.findByText('Half in advance')).toBeOnTheScreen();
  expect(server.getRequests('getTranslation')[0].query.sourceId).toBe('11');
});

test('the record is downloaded with the access token and shared', async () => {
  const { platform } = await renderComponent(<ShareRecordButton offerId="7" />);

  await userEvent.press(screen.getByRole('button', { name: 'Share the record as PDF' }));

  await waitFor(() => expect(platform.sharing.shareFile).toHaveBeenCalled());
  expect(platform.files.download.mock.calls[0][0]).toMatchObject({
    url: `${platform.apiUrl}/offers/7/record`,
    headers: { Authorization: expect.stringMatching(/^Bearer access/) },
  });
});

test('a failed download is reported', async () => {
  const { platform } = await renderComponent(<ShareRecordButton offerId="7" />);
  platform.files.download.mockRejectedValue(new Error('offline'));

  await userEvent.press(screen.getByRole('button', { name: 'Share the record as PDF' }));

  expect(await screen.findByText(/could not be downloaded/)).toBeOnTheScreen();
});
