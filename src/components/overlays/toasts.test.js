import { act, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import '../../i18n/i18n';
import { ThemeProvider } from '../../theme';
import { Sheet } from './Sheet';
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

describe('with a sheet', () => {
  function renderTree(isSheetOpen) {
    screen.rerender(
      <>
        <ToastHost />
        {isSheetOpen && (
          <Sheet visible onClose={() => {}}>
            {null}
          </Sheet>
        )}
      </>,
    );
  }

  test('a toast is shown inside the open sheet', () => {
    renderTree(true);

    act(() => showToast('Not sent', 'error'));

    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not sent')).toBeOnTheScreen();
  });

  test('a toast outlasts the sheet in which it appeared', () => {
    renderTree(true);
    act(() => showToast('Sent'));

    renderTree(false);

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });
});
