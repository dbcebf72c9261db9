import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeServer, pressButton, pressControl, renderScreen } from '../../../dev/testing';

const PRODUCT = {
  id: '7',
  title: 'Dried apricots',
  sourceLang: 'en',
  moq: '2',
  unit: 'tonne',
  currency: 'USD',
  contact: { id: '8' },
};

function renderProductScreen(name, product) {
  const server = createFakeServer();
  server.add('Product', { ...PRODUCT, ...product });
  return renderScreen(name, { params: { productId: '7' }, server });
}

async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

describe('the product', () => {
  test('a product without a price says that it is on request', async () => {
    await renderProductScreen('ProductDetail');

    expect(await screen.findByText('Price on request')).toBeOnTheScreen();
  });

  test('the HS code is shown with its dot', async () => {
    await renderProductScreen('ProductDetail', { hsCode: '080222' });

    expect(await screen.findByText('0802.22')).toBeOnTheScreen();
  });

  test('Contact seller opens a chat with the product attached', async () => {
    const { navigation } = await renderProductScreen('ProductDetail');

    await pressButton('Contact seller');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Chat',
      params: { userId: '8', productId: '7' },
    });
  });

  test('without a contact admin only an offer can be requested', async () => {
    await renderProductScreen('ProductDetail', { contact: null });

    expect(await screen.findByRole('button', { name: 'Request an offer' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Contact seller' })).not.toBeOnTheScreen();
  });

  test('Share sends the link of the product', async () => {
    const { platform } = await renderProductScreen('ProductDetail');

    await pressButton('Share');

    expect(platform.sharing.shareText.mock.calls[0][0].url).toBe('ortak://products/7');
  });

  test('hiding a product shows that only the team sees it', async () => {
    await renderProductScreen('ProductDetail', { viewerRole: 'admin' });

    await pressButton('Hide');

    expect(await screen.findByText(/Only your team can see it/)).toBeOnTheScreen();
  });

  test('a product is deleted only after a confirmation', async () => {
    const { server } = await renderProductScreen('ProductDetail', { viewerRole: 'admin' });

    await pressButton('More actions');
    await userEvent.press(await screen.findByRole('menuitem', { name: /Delete product/ }));
    const confirmButton = await screen.findByTestId('confirm-button');
    expect(server.list('Product')).toHaveLength(1);
    await userEvent.press(confirmButton);

    await waitFor(() => expect(server.list('Product')).toEqual([]));
  });
});

describe('the editor', () => {
  test('a typed HS code and price are sent in their stored form', async () => {
    const { server } = await renderProductScreen('ProductEditor');
    await fillField(/^HS code/, '0802 22');
    await fillField('Price from', '1.250,5');

    await pressButton('Save');

    await waitFor(() => expect(server.getRequests('updateProduct')).toHaveLength(1));
    expect(server.getRequests('updateProduct')[0].body).toMatchObject({
      hsCode: '080222',
      priceMin: '1250.5',
    });
  });

  test('a minimum price above the maximum is refused beside the field', async () => {
    const { server } = await renderProductScreen('ProductEditor', { priceMax: '4' });
    await fillField('Price from', '10');

    await pressButton('Save');

    expect(await screen.findByText('Must not be below the lowest price')).toBeOnTheScreen();
    expect(server.getRequests('updateProduct')).toEqual([]);
  });

  test("only the changed fields are sent, which keeps another admin's edits", async () => {
    const { server } = await renderProductScreen('ProductEditor');
    await fillField('Title', 'Dried apricots, size 2');

    await pressButton('Save');

    await waitFor(() => expect(server.getRequests('updateProduct')).toHaveLength(1));
    expect(server.getRequests('updateProduct')[0].body).toEqual({
      title: 'Dried apricots, size 2',
    });
  });

  test('a change that is undone after a lost reply is sent too', async () => {
    const { server } = await renderProductScreen('ProductEditor', { title: 'Apricots' });
    server.fail('updateProduct');
    await fillField('Title', 'Figs');
    await pressButton('Save');
    await screen.findByText('Check your connection and try again.');
    await fillField('Title', 'Apricots');

    await pressButton('Save');

    await waitFor(() => expect(server.getRequests('updateProduct')).toHaveLength(2));
    expect(server.getRequests('updateProduct')[1].body).toEqual({ title: 'Apricots' });
  });

  test('a new product that is corrected after a lost reply is sent under the same client id', async () => {
    const server = createFakeServer();
    server.on('getCompany', { sectors: ['food'] });
    server.fail('createProduct');
    await renderScreen('ProductEditor', { account: { companyId: '5' }, server });
    await fillField('Title', 'Figs');
    await fillField(/^Min/, '10');
    await pressButton(/^Unit/);
    await pressControl('radio', 'tonne');
    await pressButton('Save');
    await screen.findByText('Check your connection and try again.');
    server.restore('createProduct');
    await fillField('Title', 'Dried figs');

    await pressButton('Save');

    await screen.findByText(/Product added/);
    const [first, second] = server.getRequests('createProduct');
    expect(second.body).toMatchObject({ clientId: first.body.clientId, title: 'Dried figs' });
  });

  test('a failed save keeps what was typed', async () => {
    const { server } = await renderProductScreen('ProductEditor');
    server.fail('updateProduct');
    await fillField('Title', 'Dried apricots, size 2');

    await pressButton('Save');

    expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dried apricots, size 2');
  });
});
