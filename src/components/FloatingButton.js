import { createThemedStyles, radii, shadows, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useBottomInset } from './useBottomInset';

const BUTTON_HEIGHT = 52;

/** The bottom padding that keeps the last row of a list clear of a FloatingButton. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_HEIGHT + spacing.lg;

/**
 * The main action of a list screen, over the bottom right corner. Render it last in the Screen.
 *
 * @param {object} props Also takes the props of Pressable.
 * @param {string} props.icon
 * @param {string} props.label
 * @param {boolean} [props.iconOnly] Keeps `label` as the accessible name only.
 */
export function FloatingButton({ icon, label, iconOnly = false, style, ...pressableProps }) {
  const styles = useStyles();
  const bottom = useBottomInset() + spacing.lg;
  return (
    <Touchable aria-label={label} style={[styles.button, { bottom }, style]} {...pressableProps}>
      <Icon name={icon} size={iconOnly ? 'large' : 'medium'} color="onPrimary" />
      {!iconOnly && (
        <Text weight="semiBold" color="onPrimary" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: BUTTON_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    ...shadows.floating,
  },
  label: { marginRight: spacing.xs },
}));
