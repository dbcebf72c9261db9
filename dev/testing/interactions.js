import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Waits for the button named `name`, and presses it. */
export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Waits until the control is enabled, presses it, and lets the promises that it started settle. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  // The handler's own promise is not awaited: it may wait for a sheet to close.
  await act(async () => {
    fireEvent.press(control);
  });
}
