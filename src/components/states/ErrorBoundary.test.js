import { screen } from '@testing-library/react-native';

import { pressButton, renderScreen } from '../../../dev/testing';
import { Text } from '../Text';

const mockRenderScreen = jest.fn();

jest.mock('../../screens/profile/AboutScreen', () => ({ AboutScreen: () => mockRenderScreen() }));
jest.mock('../../screens/profile/ProfileScreen', () => ({
  ProfileScreen: () => mockRenderScreen(),
}));

beforeEach(() => {
  mockRenderScreen.mockImplementation(() => {
    throw new Error('Render failure');
  });
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

test('Back leaves a screen that cannot be shown', async () => {
  const { navigation } = await renderScreen('About');
  await screen.findByText('This screen could not be shown');

  await pressButton('Back');

  expect(navigation.getCurrentRoute().name).toBe('Discover');
});

test('Try again renders the screen again', async () => {
  await renderScreen('About');
  mockRenderScreen.mockReturnValue(<Text>Recovered</Text>);

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

test('the tab bar outlives a tab that cannot be shown', async () => {
  await renderScreen('Profile');

  expect(await screen.findByText('This screen could not be shown')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Trade' })).toBeOnTheScreen();
});
