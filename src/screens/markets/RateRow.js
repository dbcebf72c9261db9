import { useTranslation } from 'react-i18next';

import { Flag, Row, Stack, Text, Touchable } from '../../components';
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
        <Row gap="md">
          <Text weight="semiBold" style={styles.fill}>
            {currency}
          </Text>
          {history.length > 1 && (
            <Sparkline
              values={history.map(({ rates }) => getCrossRate(rates, currency, baseCurrency))}
            />
          )}
          <Text weight="bold" align="right" tabular style={styles.rate}>
            {formatRate(getCrossRate(snapshot.rates, currency, baseCurrency))}
          </Text>
        </Row>
        <Row align="flex-start">
          <Text variant="caption" color="textMuted" style={styles.fill}>
            {joinParts([name, currency === 'TMT' && t('markets.officialPeg')], ', ')}
          </Text>
          <DailyChange change={getDailyChange(snapshot, currency, baseCurrency)} />
        </Row>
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
  fill: { flex: 1 },
  rate: { minWidth: 80 },
}));
