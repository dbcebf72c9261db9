import { View } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '../theme';
import { CountBadge } from './Badge';
import { Text } from './Text';
import { getHitSlop, Touchable } from './Touchable';

const SEGMENT_HEIGHT = 34;

/**
 * Two to four exclusive views. A longer label takes a wider segment, and one that does not fit
 * moves to a second line.
 *
 * @param {object} props
 * @param {{value: string, label: string, count?: number}[]} props.options
 * @param {string} props.value
 * @param {(value: string) => void} props.onChange
 */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: getHitSlop(SEGMENT_HEIGHT), bottom: getHitSlop(SEGMENT_HEIGHT) }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? 'primary' : 'textMuted'}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
            <CountBadge count={option.count} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: SEGMENT_HEIGHT,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - 3,
  },
  selected: { backgroundColor: colors.surface, ...shadows.raised },
  label: { flexShrink: 1 },
}));
