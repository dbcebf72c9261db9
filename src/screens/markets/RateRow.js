import { useTranslation } from 'react-i18next';

import { Flag, Stack, Text, Touchable } from '../../components';
import { useFormatters } from '../../hooks';
import { createThemedStyles, spacing } from '../../theme';
import { getCrossRate, getDailyChange, joinParts } from '../../utils';
import { DailyChange } from './DailyChange';
import { Sparkline } from './RateChart';

export function RateRow({ snapshot, history, currency, baseCurrency, isSelected, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatRate } = useFormatters();
  const name = t(`reference.currencies.${currency}`);
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Flag currency={currency} size="large" round />
      <Stack gap="none" grow>
        <Text weight="semiBold">{currency}</Text>
        <Text variant="caption" color="textMuted">
          {joinParts([name, currency === 'TMT' && t('markets.officialPeg')], ', ')}
        </Text>
      </Stack>
      {history.length > 1 && (
        <Sparkline
          values={history.map(({ rates }) => getCrossRate(rates, currency, baseCurrency))}
        />
      )}
      <Stack gap="none" align="flex-end" style={styles.figures}>
        <Text weight="bold" tabular>
          {formatRate(getCrossRate(snapshot.rates, currency, baseCurrency))}
        </Text>
        <DailyChange change={getDailyChange(snapshot, currency, baseCurrency)} />
      </Stack>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
  selected: { backgroundColor: colors.primaryContainer },
  figures: { minWidth: 76 },
}));
