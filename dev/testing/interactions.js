import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the enabled control with `role` and `name`, and presses it. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Confirms the open sheet of `useConfirm`. */
export async function pressConfirmation() {
  await userEvent.press(await screen.findByTestId('confirm-button'));
}
