import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing';
import {
  ADMIN,
  enterText,
  renderWithReplies,
  waitForBodies,
} from '../../../dev/testing/tradeScreens';

const REQUEST = {
  id: '3',
  title: 'Denim fabric',
  status: 'open',
  sector: 'textiles',
  quantity: '12000',
  unit: 'metre',
  currency: 'USD',
  deliveryCountry: 'KZ',
  deadline: '2030-03-10',
  sourceLang: 'en',
};

describe('the Trade tab', () => {
  test('a request without matches says so', async () => {
    const items = [{ ...REQUEST, progress: { matchCount: 0 } }];
    await renderWithReplies('Trade', undefined, { listOwnRequests: { items } });

    expect(await screen.findByText('No suppliers matched yet')).toBeOnTheScreen();
  });

  test('a filter loads its stage', async () => {
    const { server } = await renderWithReplies('Trade', undefined, { listOwnRequests: {} });

    await pressButton('Drafts');

    expect(await screen.findByText('No drafts')).toBeOnTheScreen();
    expect(server.getRequests('listOwnRequests').at(-1).query).toEqual({ stage: 'draft' });
  });

  test('a team member cannot start a request', async () => {
    const account = { ...ADMIN, companyRole: 'member' };
    await renderWithReplies('Trade', undefined, { listOwnRequests: {} }, account);

    await screen.findByText('No active requests');

    expect(screen.queryByRole('button', { name: 'New request' })).not.toBeOnTheScreen();
  });
});

describe('the request form', () => {
  test('a draft is saved with only a title', async () => {
    const { server } = await renderWithReplies('RequestEditor', undefined, { createRequest: {} });

    await enterText('Title', 'Yarn');
    await pressButton('Save draft');

    const [body] = await waitForBodies(server, 'createRequest');
    expect(body).toMatchObject({ title: 'Yarn', quantity: null, publish: false });
  });

  test('a draft with an unreadable quantity is not saved', async () => {
    const { server } = await renderWithReplies('RequestEditor');

    await enterText('Title', 'Yarn');
    await enterText('Quantity', '1e9');
    await pressButton('Save draft');

    expect(await screen.findByText('Enter a number, such as 4.75')).toBeOnTheScreen();
    expect(server.getRequests('createRequest')).toEqual([]);
  });

  test('a save after a lost reply repeats the same client id', async () => {
    const { server } = await renderWithReplies('RequestEditor');
    server.fail('createRequest');
    await enterText('Title', 'Yarn');

    await pressButton('Save draft');
    await screen.findByText('Check your connection and try again.');
    await pressButton('Save draft');

    const [first, second] = await waitForBodies(server, 'createRequest', 2);
    expect(second).toEqual(first);
  });
});

describe('an incoming request', () => {
  const incoming = {
    ...REQUEST,
    side: 'supplier',
    allowedActions: ['offer', 'dismiss'],
    match: {},
  };

  test('opening a new one marks it seen', async () => {
    const replies = { getRequest: { ...incoming, match: { isNew: true } } };

    const { server } = await renderWithReplies('RequestDetail', { requestId: '3' }, replies);

    await waitFor(() => expect(server.getRequests('markRequestSeen')).toHaveLength(1));
  });

  test('it can be dismissed', async () => {
    await renderWithReplies('RequestDetail', { requestId: '3' }, { getRequest: incoming });

    await pressButton('Dismiss');

    expect(await screen.findByText('Moved to Dismissed')).toBeOnTheScreen();
  });

  test('the offer form shows the exact total while typing', async () => {
    await renderWithReplies('OfferEditor', { requestId: '3' }, { getRequest: incoming });

    await enterText('Quantity', '3');
    await enterText('Unit price', '0,10');

    expect(await screen.findByText('$0.30')).toBeOnTheScreen();
  });
});
