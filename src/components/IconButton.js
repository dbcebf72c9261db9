import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles, radii, sizes, useTheme } from '../theme';
import { BUTTON_VARIANTS } from './Button';
import { Icon } from './Icon';
import { getHitSlop, Touchable } from './Touchable';

const VARIANTS = {
  ...BUTTON_VARIANTS,
  plain: { foreground: 'textMuted', background: 'transparent', border: 'transparent' },
  hangUp: { foreground: 'white', background: 'destructive', border: 'destructive' },
  overlay: { foreground: 'white', background: 'scrim', border: 'transparent' },
};

const SIZES = {
  small: { side: 28, icon: 'small' },
  chip: { side: 34, icon: 'small' },
  medium: { side: 40, icon: 'medium' },
  large: { side: sizes.control, icon: 'large' },
};

/**
 * A button that shows only an icon, boxed by default. `overlay` is for use on top of media.
 *
 * @param {object} props Also takes the props of Pressable.
 * @param {string} props.icon
 * @param {string} props.label The accessible name.
 * @param {keyof typeof VARIANTS} [props.variant]
 * @param {keyof typeof SIZES} [props.size]
 * @param {import('../theme/colors').ColorName} [props.color] Replaces the variant's icon colour.
 * @param {boolean} [props.round]
 * @param {boolean} [props.showDot] Marks unread content or an active filter.
 */
export function IconButton({
  icon,
  label,
  variant = 'outline',
  size = 'medium',
  color,
  round = false,
  showDot = false,
  loading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background, border } = VARIANTS[variant];
  const { side, icon: iconSize } = SIZES[size];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      hitSlop={getHitSlop(side)}
      style={[
        styles.button,
        { width: side, height: side, borderRadius: round ? radii.round : radii.control },
        { backgroundColor: colors[background], borderColor: colors[border] },
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {loading ? (
        <ActivityIndicator size="small" color={colors[foreground]} />
      ) : (
        <Icon name={icon} size={iconSize} color={color ?? foreground} />
      )}
      {showDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  disabled: { opacity: 0.45 },
  dot: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 11,
    height: 11,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
