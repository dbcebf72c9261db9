import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServer, renderComponent } from '../../dev/testing';
import { useGetProductQuery } from '../api/products';
import { Photo } from './Photo';

const VALID_URL = '/media/a?expires=9999999999';

function ProductPhoto() {
  return <Photo uri={useGetProductQuery({ productId: '1' }).data?.photos[0].url} />;
}

async function renderPhoto(url) {
  const server = createFakeServer();
  server.on('getProduct', { photos: [{ url }] });
  await renderComponent(<ProductPhoto />, { server });
  return { server, image: await screen.findByTestId('platform-Image') };
}

test('an expired URL is replaced by refetching its record', async () => {
  const { image, server } = await renderPhoto('/media/a?expires=1');
  server.on('getProduct', { photos: [{ url: VALID_URL }] });

  fireEvent(image, 'error');

  expect(await screen.findByTestId('platform-Image')).toHaveProp('uri', VALID_URL);
});

test.each([VALID_URL, '/media/public'])('a failure of %s refetches nothing', async url => {
  const { image, server } = await renderPhoto(url);

  await act(async () => fireEvent(image, 'error'));

  expect(screen.queryByTestId('platform-Image')).not.toBeOnTheScreen();
  expect(server.getRequests('getProduct')).toHaveLength(1);
});
