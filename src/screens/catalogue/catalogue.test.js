import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { buildRecord, createFakeServer, renderComponent, renderScreen } from '../../../dev/testing';
import { Text } from '../../components';
import { recentSearchesSlice, searchAdded } from '../../store/recentSearchesSlice';
import { ProductCard } from '../products/ProductCard';
import { useMemberSearch } from '../search/useMemberSearch';

jest.mock('../products/ProductCard', () => ({
  ProductCard: jest.fn(jest.requireActual('../products/ProductCard').ProductCard),
}));

const DENIM = buildRecord('CatalogueProduct', { id: '7', title: 'Denim fabric' });

function createPage(items, nextCursor = null) {
  return { items, nextCursor };
}

/** A server whose catalogue holds DENIM, and which stores the saved ids. */
function createServer(initialSavedIds = []) {
  const server = createFakeServer();
  const savedIds = new Set(initialSavedIds);
  server.on('listProducts', createPage([DENIM]));
  server.on('listSavedProducts', () => createPage(savedIds.has(DENIM.id) ? [DENIM] : []));
  server.on('getSavedProductIds', () => ({ productIds: [...savedIds] }));
  server.on('saveProduct', () => void savedIds.add(DENIM.id));
  server.on('unsaveProduct', () => void savedIds.delete(DENIM.id));
  return server;
}

function renderCatalogue(server = createServer()) {
  return renderScreen('Catalogue', { server });
}

async function pressButton(name, container = screen) {
  await userEvent.press(await container.findByRole('button', { name }));
}

function expectLastQuery(server, operationId, query) {
  return waitFor(() => expect(server.getRequests(operationId).at(-1).query).toEqual(query));
}

describe('searching', () => {
  test('typing sends one request for the whole text', async () => {
    const { server } = await renderCatalogue();

    ['п', 'пр', 'пряжа '].forEach(text =>
      fireEvent.changeText(screen.getByRole('searchbox'), text),
    );

    await expectLastQuery(server, 'listProducts', { q: 'пряжа' });
    expect(server.getRequests('listProducts')).toHaveLength(2);
  });

  test('a keystroke re-renders no product', async () => {
    await renderCatalogue();
    await screen.findByText(DENIM.title);
    ProductCard.mockClear();

    fireEvent.changeText(screen.getByRole('searchbox'), 'd');

    expect(ProductCard).not.toHaveBeenCalled();
  });

  test('empty pages with a cursor are followed to the first match', async () => {
    const server = createServer();
    const pages = { first: createPage([], 'a'), a: createPage([], 'b'), b: createPage([DENIM]) };
    server.on('listProducts', ({ query }) => pages[query.cursor ?? 'first']);

    await renderCatalogue(server);

    expect(await screen.findByText(DENIM.title)).toBeOnTheScreen();
  });

  test('a search without results leads to a request for offers', async () => {
    const server = createServer();
    server.on('listProducts', createPage([]));
    await renderCatalogue(server);

    fireEvent.changeText(screen.getByRole('searchbox'), 'vanadium');

    expect(await screen.findByText('No products found')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Request offers' })).toBeOnTheScreen();
  });

  test('a failed search can be retried', async () => {
    const server = createServer();
    server.fail('listProducts');
    await renderCatalogue(server);
    await screen.findByText('Could not load products');
    server.on('listProducts', createPage([DENIM]));

    await pressButton('Try again');

    expect(await screen.findByText(DENIM.title)).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('a sector tile filters both products and companies', async () => {
    const { server } = await renderCatalogue();

    await pressButton('Food');
    await userEvent.press(screen.getByRole('tab', { name: 'Companies' }));

    await expectLastQuery(server, 'listProducts', { sector: 'food' });
    await expectLastQuery(server, 'listCompanies', { sector: 'food' });
  });

  test('the sheet applies its choices together', async () => {
    const { server } = await renderCatalogue();
    await pressButton('Filters');

    await pressButton('Kazakhstan', within(await screen.findByLabelText('Exports to')));
    fireEvent.changeText(screen.getByLabelText('HS code'), '0802.22');
    await pressButton('Show results');

    await expectLastQuery(server, 'listProducts', { exportCountry: 'KZ', hsCode: '080222' });
  });

  test('an HS code of one digit gets an error', async () => {
    await renderCatalogue();
    await pressButton('Filters');

    fireEvent.changeText(await screen.findByLabelText('HS code'), '0');
    await pressButton('Show results');

    expect(screen.getByText('Enter 2 to 12 digits')).toBeOnTheScreen();
  });

  test('removing the last filter returns to the sectors', async () => {
    await renderCatalogue();
    await pressButton('Food');

    await pressButton('Remove: Food');

    expect(await screen.findByText('Sectors')).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  test('a submitted search can be repeated', async () => {
    await renderCatalogue();
    await userEvent.type(screen.getByRole('searchbox'), 'un', { submitEditing: true });
    fireEvent.changeText(screen.getByRole('searchbox'), '');

    await pressButton('un');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('un');
  });

  test('a repeated search moves to the front', () => {
    const state = recentSearchesSlice.reducer({ texts: ['bal', 'un'] }, searchAdded('Un'));

    expect(state.texts).toEqual(['Un', 'bal']);
  });
});

describe('saved products', () => {
  test('a saved product appears in the list', async () => {
    await renderCatalogue();

    await pressButton('Save product');
    await pressButton('Saved products');

    expect(await screen.findByRole('button', { name: 'Remove from saved' })).toBeOnTheScreen();
  });

  test('a refused save shows the reason and empties the heart again', async () => {
    const server = createServer();
    const details = { limit: 300 };
    server.fail('saveProduct', { status: 409, code: 'too_many_saved_products', details });
    await renderCatalogue(server);

    await pressButton('Save product');

    expect(await screen.findByText(/the limit of 300/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save product' })).toBeOnTheScreen();
  });

  test('removing the last saved product shows the empty state', async () => {
    await renderScreen('SavedProducts', { server: createServer([DENIM.id]) });

    await pressButton('Remove from saved');

    expect(await screen.findByText('No saved products yet')).toBeOnTheScreen();
  });
});

describe('useMemberSearch', () => {
  function MemberSearch(search) {
    return <Text>{useMemberSearch(search).isSearching ? 'searching' : 'idle'}</Text>;
  }

  test('a blank search sends no request', async () => {
    const { server } = await renderComponent(<MemberSearch q=" " />);

    expect(screen.getByText('idle')).toBeOnTheScreen();
    expect(server.getRequests('listMembers')).toEqual([]);
  });

  test('a filter alone is a search', async () => {
    const { server } = await renderComponent(<MemberSearch q="" country="UZ" verified={false} />);

    await expectLastQuery(server, 'listMembers', { country: 'UZ' });
  });
});
