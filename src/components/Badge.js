import { View } from 'react-native';

import { createThemedStyles, radii, spacing, tones, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

/**
 * A short status or tag on a tint. Put it in a Row, which keeps it from stretching.
 *
 * @param {{label: string, tone?: import('../theme/colors').Tone, icon?: string}} props
 */
export function Badge({ label, tone = 'neutral', icon, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size="tiny" color={foreground} />}
      <Text variant="caption" weight="semiBold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** A number of unread or waiting items. Renders nothing for 0. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.count, style]}>
      <Text variant="caption" weight="bold" color="onPrimary" maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

/**
 * An icon on a tinted rounded square.
 *
 * @param {{icon: string, tone?: import('../theme/colors').Tone, size?: 'medium'|'large'}} props
 */
export function IconTile({ icon, tone = 'primary', size = 'medium' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const isLarge = size === 'large';
  return (
    <View
      style={[styles.tile, isLarge && styles.largeTile, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={isLarge ? 'huge' : 'medium'} color={foreground} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
  count: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.control,
  },
  largeTile: { width: 64, height: 64, borderRadius: 20 },
}));
