import { screen, waitFor, within } from '@testing-library/react-native';

import { createFakeChat, pressButton, pressConfirmation } from '../../../dev/testing';
import { enterText, renderWithReplies, waitForBodies } from '../../../dev/testing/tradeScreens';

const TERMS = {
  n: 1,
  unitPrice: '3.35',
  currency: 'USD',
  quantity: '12000',
  total: '40200',
  leadTimeDays: 28,
  incoterm: 'FCA',
  incotermLocation: '',
  paymentTerms: '',
  sourceLang: 'en',
};
const COUNTER_TERMS = { ...TERMS, n: 2, unitPrice: '2.95', total: '35400', leadTimeDays: 21 };

function buildOffer(termsList, overrides) {
  return {
    id: '7',
    status: 'sent',
    side: 'buyer',
    isYourTurn: true,
    allowedActions: ['accept', 'counter', 'reject'],
    request: { status: 'negotiating', unit: 'metre' },
    revisionCount: termsList.length,
    latestRevision: termsList.at(-1),
    revisions: termsList.map(terms => ({ ...terms, author: { id: '2', name: 'Kerem' }, note: '' })),
    ...overrides,
  };
}

describe('the offer thread', () => {
  const renderThread = (offer, replies) =>
    renderWithReplies('OfferThread', { offerId: '7' }, { getOffer: offer, ...replies });

  test('a revision marks what it changed', async () => {
    await renderThread(buildOffer([TERMS, COUNTER_TERMS]));

    const revision = within(await screen.findByTestId('revision-2'));

    expect(revision.getByLabelText('Price down by 11.9%')).toBeOnTheScreen();
    expect(revision.getAllByLabelText(/^was /)).toHaveLength(1);
    expect(revision.getByLabelText('was 28 days')).toBeOnTheScreen();
  });

  test('a price in another currency gets no percentage', async () => {
    await renderThread(buildOffer([TERMS, { ...COUNTER_TERMS, currency: 'EUR' }]));

    expect(await screen.findByLabelText('was $3.35')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Price down/)).not.toBeOnTheScreen();
  });

  test('a deleted author is named as such', async () => {
    const revisions = [{ ...TERMS, author: { name: null, isDeleted: true } }];
    await renderThread(buildOffer([TERMS], { revisions }));

    expect(await screen.findByText('1 · Deleted member')).toBeOnTheScreen();
  });

  test('only the allowed actions have buttons, and the restriction is explained', async () => {
    await renderThread(buildOffer([TERMS], { allowedActions: ['reject'], restriction: 'blocked' }));

    expect(await screen.findByText(/There is a block/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^(Accept|Counter|Reject)$/ })).toHaveLength(1);
  });

  test('Message opens the chat with the contact, with the offer attached', async () => {
    const contact = { id: '2', name: 'Kerem Demir' };
    const offer = buildOffer([TERMS], {
      contact,
      request: { title: 'Denim fabric', unit: 'metre' },
    });
    const { server } = await renderThread(offer);
    createFakeChat(server, contact);

    await pressButton('Message Kerem Demir');
    await enterText('Message', 'Can you ship sooner?');
    await pressButton('Send');

    await waitFor(() =>
      expect(server.socket.getEvents('message:send')).toMatchObject([
        { recipientId: '2', type: 'offer', refId: '7', text: 'Can you ship sooner?' },
      ]),
    );
  });

  test('there is no Message button when the other company has no admin left', async () => {
    await renderThread(buildOffer([TERMS], { contact: null }));

    await screen.findByTestId('revision-1');

    expect(screen.queryByRole('button', { name: /^Message/ })).not.toBeOnTheScreen();
  });

  test('accepting names the revision that was confirmed', async () => {
    const { server } = await renderThread(buildOffer([TERMS, COUNTER_TERMS]), { acceptOffer: {} });

    await pressButton('Accept');
    await pressConfirmation();

    expect(await waitForBodies(server, 'acceptOffer')).toEqual([{ revisionNumber: 2 }]);
  });

  test('the accept sheet translates the payment terms and keeps the binding original', async () => {
    const terms = { ...TERMS, paymentTerms: 'Yarısı peşin', sourceLang: 'tr' };
    const getTranslation = { texts: { paymentTerms: 'Half in advance' } };
    await renderThread({ ...buildOffer([terms]), paymentTermsLang: 'tr' }, { getTranslation });
    await pressButton('Accept');

    await pressButton('Show translation');

    expect(await screen.findByText('Half in advance')).toBeOnTheScreen();
    expect(screen.getByText('Yarısı peşin')).toBeOnTheScreen();
    expect(screen.getByText('Translation. Only the original above is binding.')).toBeOnTheScreen();
  });

  test('a counter whose reply was lost is not shown as new terms, and is sent again', async () => {
    const replies = { getOffer: buildOffer([TERMS]) };
    const { account, server } = await renderWithReplies('OfferEditor', { offerId: '7' }, replies);
    await enterText('Unit price', '2.95');
    server.fail('counterOffer');
    await pressButton('Send new terms');
    await screen.findByText('Check your connection and try again.');
    const revisions = [TERMS, { ...COUNTER_TERMS, author: { id: account.id } }];
    server.on('getOffer', buildOffer([TERMS, COUNTER_TERMS], { revisions }));
    await server.socket.emit('records:changed', { records: [{ type: 'offer', id: '7' }] });
    await screen.findByText('$2.95 / m');

    await pressButton('Send new terms');

    const [first, second] = await waitForBodies(server, 'counterOffer', 2);
    expect(second.clientId).toBe(first.clientId);
    expect(screen.queryByText(/New terms have just arrived/)).not.toBeOnTheScreen();
  });

  test('a counter that is changed after a lost reply gets a new client id', async () => {
    const replies = { getOffer: buildOffer([TERMS]) };
    const { server } = await renderWithReplies('OfferEditor', { offerId: '7' }, replies);
    server.fail('counterOffer');
    await enterText('Unit price', '2.95');
    await pressButton('Send new terms');
    await screen.findByText('Check your connection and try again.');

    await enterText('Unit price', '2.90');
    await pressButton('Send new terms');

    const [first, second] = await waitForBodies(server, 'counterOffer', 2);
    expect(second.clientId).not.toBe(first.clientId);
  });

  test('a stale counter keeps the input and shows the new terms before it is sent', async () => {
    const replies = { getOffer: buildOffer([TERMS]) };
    const { server } = await renderWithReplies('OfferEditor', { offerId: '7' }, replies);
    await enterText('Unit price', '3');
    server.on('getOffer', buildOffer([TERMS, COUNTER_TERMS]));
    server.fail('counterOffer', { status: 409, code: 'stale_revision' });

    await pressButton('Send new terms');
    await screen.findByText('New terms have just arrived: $2.95 / m');
    await pressButton('Send new terms');
    await pressConfirmation();

    expect(await waitForBodies(server, 'counterOffer', 2)).toMatchObject([
      { unitPrice: '3', revisionNumber: 1 },
      { unitPrice: '3', revisionNumber: 2 },
    ]);
  });
});
