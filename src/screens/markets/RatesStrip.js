import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Card, MetaText, Row, Stack, Text } from '../../components';
import { useAccount, useFormatters } from '../../hooks';
import { getCrossRate, getDailyChange, getSnapshotDate, isSnapshotStale } from '../../utils';
import { DailyChange } from './DailyChange';
import { useRates } from './useRates';

const CURRENCIES_BY_PRIORITY = ['USD', 'EUR', 'TRY', 'AZN'];
const SHOWN_COUNT = 3;
/** A change fits beside its rate from this window width, if no rate exceeds `MAX_INLINE_RATE`. */
const MIN_INLINE_WIDTH = 390;
const MAX_INLINE_RATE = 999;

/** Three rates against the base currency, leading to Markets. It renders nothing without rates. */
export function RatesStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { baseCurrency } = useAccount();
  const { formatAsOf, formatRate } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const snapshot = useRates();
  if (!snapshot) {
    return null;
  }
  const currencies = CURRENCIES_BY_PRIORITY.filter(currency => currency !== baseCurrency).slice(
    0,
    SHOWN_COUNT,
  );
  const getRate = currency => getCrossRate(snapshot.rates, currency, baseCurrency);
  const isInline =
    width / fontScale >= MIN_INLINE_WIDTH &&
    currencies.every(currency => getRate(currency) <= MAX_INLINE_RATE);
  const RateLayout = isInline ? Row : Stack;
  return (
    <Card accessibilityHint={t('markets.title')} onPress={() => navigation.navigate('Markets')}>
      <Row align="flex-start">
        {currencies.map(currency => (
          <Stack key={currency} gap="none" grow>
            <Text variant="caption" color="textMuted">
              {currency} / {baseCurrency}
            </Text>
            <RateLayout gap={isInline ? 'xs' : 'none'} align={isInline ? 'baseline' : 'flex-start'}>
              <Text variant="label" weight="bold" tabular>
                {formatRate(getRate(currency), 2)}
              </Text>
              <DailyChange change={getDailyChange(snapshot, currency, baseCurrency)} />
            </RateLayout>
          </Stack>
        ))}
      </Row>
      {isSnapshotStale(snapshot) && (
        <MetaText icon="clock-alert-outline" color="warning">
          {formatAsOf(getSnapshotDate(snapshot))}
        </MetaText>
      )}
    </Card>
  );
}
