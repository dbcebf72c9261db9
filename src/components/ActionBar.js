import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../theme';
import { Row, Stack } from './Stack';

/**
 * The bar of buttons at the bottom of a screen. Give `grow` to the buttons that share its width.
 * A button that does not fit moves to a second line.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.summary] Above the buttons: a total or a Notice.
 */
export function ActionBar({ summary, children, onLayout }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Stack
      onLayout={onLayout}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      {summary}
      <Row align="stretch" wrap>
        {children}
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
