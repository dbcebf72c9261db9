import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, MetaText, Row, Stack, Text } from '../../components';
import { useAccount, useFormatters } from '../../hooks';
import { getCrossRate, getDailyChange, getSnapshotDate, isSnapshotStale } from '../../utils';
import { DailyChange } from './DailyChange';
import { useRates } from './useRates';

const CURRENCIES_BY_PRIORITY = ['USD', 'EUR', 'TRY', 'AZN'];
const SHOWN_COUNT = 3;

/** Three rates against the base currency, leading to Markets. It renders nothing without rates. */
export function RatesStrip({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { baseCurrency } = useAccount();
  const { formatAsOf, formatRate } = useFormatters();
  const snapshot = useRates();
  if (!snapshot) {
    return null;
  }
  const currencies = CURRENCIES_BY_PRIORITY.filter(currency => currency !== baseCurrency);
  return (
    <Card
      accessibilityHint={t('markets.title')}
      onPress={() => navigation.navigate('Markets')}
      style={style}
    >
      <Row align="flex-start">
        {currencies.slice(0, SHOWN_COUNT).map(currency => (
          <Stack key={currency} gap="none" grow>
            <Text variant="caption" color="textMuted">
              {currency} / {baseCurrency}
            </Text>
            <Row gap="xs" align="baseline" wrap>
              <Text variant="label" weight="bold" tabular>
                {formatRate(getCrossRate(snapshot.rates, currency, baseCurrency), 2)}
              </Text>
              <DailyChange change={getDailyChange(snapshot, currency, baseCurrency)} />
            </Row>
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
