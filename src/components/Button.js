import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { getHitSlop, Touchable } from './Touchable';

/** The colour names of each variant, shared with IconButton. */
export const BUTTON_VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary', border: 'primary' },
  outline: { foreground: 'text', background: 'surface', border: 'border' },
  tonal: {
    foreground: 'onPrimaryContainer',
    background: 'primaryContainer',
    border: 'primaryContainer',
  },
  text: { foreground: 'onPrimaryContainer', background: 'transparent', border: 'transparent' },
  danger: { foreground: 'error', background: 'surface', border: 'border' },
  dangerFilled: { foreground: 'onError', background: 'error', border: 'error' },
};

const BUTTON_SIZES = {
  medium: { minHeight: sizes.control, padding: spacing.lg, text: 'body', icon: 'medium' },
  small: { minHeight: 36, padding: spacing.md, text: 'label', icon: 'small' },
};

/**
 * A labelled button. It ignores presses while `loading` or `disabled`.
 *
 * @param {object} props Also takes the props of Pressable.
 * @param {string} props.label
 * @param {keyof typeof BUTTON_VARIANTS} [props.variant]
 * @param {keyof typeof BUTTON_SIZES} [props.size]
 * @param {string} [props.icon]
 * @param {boolean} [props.loading]
 * @param {boolean} [props.grow] Takes the free width of its row, as in an ActionBar.
 */
export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  loading = false,
  disabled = false,
  grow = false,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const { foreground, background, border } = BUTTON_VARIANTS[variant];
  const metrics = BUTTON_SIZES[size];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      hitSlop={getHitSlop(metrics.minHeight)}
      style={[
        styles.button,
        { minHeight: metrics.minHeight, paddingHorizontal: grow ? spacing.sm : metrics.padding },
        { backgroundColor: colors[background], borderColor: colors[border] },
        grow && styles.grow,
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {loading && <ActivityIndicator size="small" color={colors[foreground]} />}
      {!loading && icon && <Icon name={icon} size={metrics.icon} color={foreground} />}
      <Text
        variant={metrics.text}
        weight="semiBold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
