import { fireEvent, screen } from '@testing-library/react-native';

import { startScreenTour } from '../../dev/testing';

const mockOnRowRender = jest.fn();

jest.useFakeTimers();

// Reports each commit inside a row of any list.
jest.mock('@shopify/flash-list', () => {
  const { Profiler, useCallback } = require('react');
  const flashListModule = jest.requireActual('@shopify/flash-list');

  function ProfiledList({ renderItem, ...listProps }) {
    const renderProfiledItem = useCallback(
      info => (
        <Profiler id="row" onRender={mockOnRowRender}>
          {renderItem(info)}
        </Profiler>
      ),
      [renderItem],
    );
    return <flashListModule.FlashList {...listProps} renderItem={renderProfiledItem} />;
  }

  return { ...flashListModule, FlashList: ProfiledList };
});

test.each([
  'Catalogue',
  'Connections',
  'Experts',
  'InviteTeamMember',
  'Messages',
  'NewConversation',
  'Organisations',
])('a keystroke in the search of %s re-renders no row', async name => {
  const tour = await startScreenTour();
  mockOnRowRender.mockClear();
  await tour.openScreen(name);
  expect(mockOnRowRender).toHaveBeenCalled();
  mockOnRowRender.mockClear();

  fireEvent.changeText(screen.getByRole('searchbox'), 'p');

  expect(mockOnRowRender).toHaveBeenCalledTimes(0);
});
