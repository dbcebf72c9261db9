import { screen } from '@testing-library/react-native';

import { createFakeServer, renderScreen } from '../../dev/testing';

test("a change made before the socket's first connection appears when it connects", async () => {
  const server = createFakeServer();
  const product = server.add('Product', { title: 'Figs' });
  await server.socket.setReachable(false);
  await renderScreen('ProductDetail', { params: { productId: product.id }, server });
  await screen.findByText('Figs');
  server.update('Product', product.id, { title: 'Dried figs' });

  await server.socket.setReachable(true);

  expect(await screen.findByText('Dried figs')).toBeOnTheScreen();
});
