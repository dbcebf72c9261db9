import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { useTheme } from '../theme';

const ICON_SIZES = { tiny: 14, small: 16, medium: 20, large: 24, huge: 32 };

/**
 * A Material Design icon. Screen readers skip it unless it has a `label`.
 *
 * @param {object} props
 * @param {string} props.name
 * @param {keyof typeof ICON_SIZES} [props.size]
 * @param {import('../theme/colors').ColorName} [props.color]
 * @param {string} [props.label]
 */
export function Icon({ name, size = 'medium', color = 'text', label, style }) {
  const { colors } = useTheme();
  const accessibilityProps = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true };
  return (
    <MaterialDesignIcons
      name={name}
      size={ICON_SIZES[size]}
      color={colors[color]}
      style={style}
      {...accessibilityProps}
    />
  );
}
