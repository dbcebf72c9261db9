import { screen } from '@testing-library/react-native';
import { Modal, StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { pressButton, renderScreen } from '../../dev/testing';

const BOTTOM_INSET = 34;

test('a sheet that opens from a tab pads for the bottom inset', async () => {
  jest.replaceProperty(initialWindowMetrics.insets, 'bottom', BOTTOM_INSET);
  await renderScreen('Profile');

  await pressButton(/Base currency/);

  const bottomPaddings = screen
    .UNSAFE_getByType(Modal)
    .findAll(node => node.type === 'View')
    .map(view => StyleSheet.flatten(view.props.style)?.paddingBottom);
  expect(bottomPaddings).toContain(BOTTOM_INSET);
});
