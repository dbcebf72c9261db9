import { act, render, screen } from '@testing-library/react-native';

import { ThemeProvider } from '../../theme';
import { showToast, ToastHost } from './toasts';

beforeEach(() => {
  jest.useFakeTimers();
  render(<ToastHost />, { wrapper: ThemeProvider });
});

afterEach(() => jest.useRealTimers());

const advanceClock = milliseconds => act(() => jest.advanceTimersByTime(milliseconds));

test('a toast hides by itself', () => {
  act(() => showToast('Saved'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  advanceClock(3000);

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

test('a second toast is shown for its full duration', () => {
  act(() => showToast('Saved'));
  advanceClock(2000);
  act(() => showToast('Sent'));

  advanceClock(2000);

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});
