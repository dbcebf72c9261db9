import { ScrollView } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { getHitSlop, Touchable } from './Touchable';

const CHIP_HEIGHT = 34;
const CHIP_HIT_SLOP = getHitSlop(CHIP_HEIGHT);

/**
 * A round filter or choice.
 *
 * @param {object} props Also takes the props of Pressable.
 * @param {string} props.label
 * @param {boolean} [props.selected]
 * @param {string} [props.icon]
 * @param {import('react').ReactNode} [props.leading] In place of `icon`, such as a Flag.
 * @param {string} [props.trailingIcon] `chevron-down` opens a choice; `close` removes a filter.
 */
export function Chip({ label, selected, icon, leading, trailingIcon, style, ...pressableProps }) {
  const styles = useStyles();
  const color = selected ? 'onPrimaryContainer' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={selected}
      hitSlop={CHIP_HIT_SLOP}
      style={[styles.chip, selected && styles.selected, style]}
      {...pressableProps}
    >
      {leading}
      {icon && <Icon name={icon} size="small" color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size="small" color={color} />}
    </Touchable>
  );
}

/**
 * A scrolling row of chips: one per option, then `children`. It extends through the screen margin,
 * so it belongs inside padded content, a ScreenHeader or a PagedList's `header`.
 *
 * @param {object} props
 * @param {{value: unknown, label: string, icon?: string, leading?: object}[]} [props.options]
 * @param {unknown} [props.value]
 * @param {(value: unknown) => void} [props.onChange]
 */
export function ChipRow({ options = [], value, onChange, children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          selected={optionValue === value}
          onPress={() => onChange(optionValue)}
          {...chipProps}
        />
      ))}
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.screen,
    marginVertical: -CHIP_HIT_SLOP,
  },
  rowContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: CHIP_HIT_SLOP,
  },
}));
