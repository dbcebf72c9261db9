import { isValidElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { MetaText } from './MetaText';
import { Text } from './Text';

/**
 * A strip of labelled values on a surface. Facts that do not fit wrap to the next line.
 *
 * @param {object} props
 * @param {({label: string, value: import('react').ReactNode, country?: string} | false)[]} props.facts
 *   A null value shows a dash, `country` adds its flag, and falsy entries are skipped.
 */
export function FactTiles({ facts, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.strip, style]}>
      {facts.filter(Boolean).map(({ label, value, country }) => (
        <View key={label} style={styles.fact}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          {isValidElement(value) ? (
            <View style={styles.element}>{value}</View>
          ) : (
            <MetaText variant="label" color="text" country={country} numberOfLines={2}>
              {value ?? '—'}
            </MetaText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 1,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  fact: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  element: { minHeight: 18, justifyContent: 'center' },
}));
