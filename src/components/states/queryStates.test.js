import { fireEvent, screen } from '@testing-library/react-native';

import { PagedList, QueryView, ScreenHeader, Text } from '..';
import { renderComponent } from '../../../dev/testing';

const createQuery = fields => ({ refetch: jest.fn(), fetchNextPage: jest.fn(), ...fields });
const createFailure = (status, code) => ({ isError: true, error: { status, code } });
const createPages = (...pages) => ({
  pages: pages.map(ids => ({ items: ids.map(id => ({ id })) })),
});

describe('QueryView', () => {
  const renderView = query =>
    renderComponent(<QueryView query={query}>{data => <Text>{data}</Text>}</QueryView>);

  test('shows a skeleton while the first reply is pending', async () => {
    await renderView(createQuery({ isFetching: true }));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('retries after an error', async () => {
    const query = createQuery(createFailure(null, 'network_error'));
    await renderView(query);

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(query.refetch).toHaveBeenCalledTimes(1);
  });

  test('keeps cached data when a refetch fails', async () => {
    await renderView(
      createQuery({ currentData: 'Denim', ...createFailure(null, 'network_error') }),
    );

    expect(screen.getByText('Denim')).toBeOnTheScreen();
  });

  test('hides cached data once the record is gone', async () => {
    await renderView(createQuery({ currentData: 'Denim', ...createFailure(404, 'not_found') }));

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByText('Denim')).not.toBeOnTheScreen();
  });
});

describe('PagedList', () => {
  const renderList = query =>
    renderComponent(
      <PagedList
        query={query}
        renderItem={({ item }) => <Text>{`Item ${item.id}`}</Text>}
        empty={{ icon: 'inbox', title: 'No items' }}
      />,
    );

  test('shows the items of every page', async () => {
    await renderList(createQuery({ currentData: createPages(['1', '2'], ['3']) }));

    expect(await screen.findAllByText(/^Item/)).toHaveLength(3);
  });

  test('shows the empty state when there are no items', async () => {
    await renderList(createQuery({ currentData: createPages([]) }));

    expect(await screen.findByText('No items')).toBeOnTheScreen();
  });

  test('loads the successor of an empty page', async () => {
    const query = createQuery({ currentData: createPages([]), hasNextPage: true });

    await renderList(query);

    expect(query.fetchNextPage).toHaveBeenCalled();
    expect(screen.queryByText('No items')).not.toBeOnTheScreen();
  });

  test('loads a failed page again only on request', async () => {
    const query = createQuery({
      currentData: createPages(['1']),
      hasNextPage: true,
      isFetchNextPageError: true,
    });
    await renderList(query);

    fireEvent.press(await screen.findByRole('button', { name: 'Load more' }));

    expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
  });
});

test('the header shows a banner while the device is offline', async () => {
  const { setOnline } = await renderComponent(<ScreenHeader title="Trade" />);

  await setOnline(false);

  expect(screen.getByText('You are offline. Showing saved information.')).toBeOnTheScreen();
});
