import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Row, Stack, Text } from '../../components';
import { useFormatters } from '../../hooks';
import { getCrossRate, getDailyChange, getSnapshotDate } from '../../utils';
import { Converter } from './Converter';
import { DailyChangeBadge } from './DailyChange';
import { RateChart } from './RateChart';

/** The selected currency's rate, its 30-day chart and the converter. A touch on the chart shows that day's rate. */
export function SelectedRateCard({ snapshot, history, currency, baseCurrency }) {
  const { t } = useTranslation();
  const { formatDate, formatRate } = useFormatters();
  const [touchedIndex, setTouchedIndex] = useState(null);
  const touchedSnapshot = history[touchedIndex];
  const shownRate = getCrossRate((touchedSnapshot ?? snapshot).rates, currency, baseCurrency);

  return (
    <Card>
      <Stack gap="none">
        <Row justify="space-between" wrap>
          <Text variant="secondary" color="textMuted">
            {touchedSnapshot
              ? `1 ${currency} · ${formatDate(getSnapshotDate(touchedSnapshot))}`
              : `1 ${currency}`}
          </Text>
          <DailyChangeBadge change={getDailyChange(snapshot, currency, baseCurrency)} />
        </Row>
        <Text variant="display" tabular>
          {`${formatRate(shownRate)} ${baseCurrency}`}
        </Text>
      </Stack>
      {history.length > 1 ? (
        <HistoryChart
          history={history}
          values={history.map(({ rates }) => getCrossRate(rates, currency, baseCurrency))}
          selectedIndex={touchedIndex}
          onSelect={setTouchedIndex}
        />
      ) : (
        <Text variant="secondary" color="textMuted">
          {t('markets.noHistory')}
        </Text>
      )}
      <Divider />
      <Converter rates={snapshot.rates} currency={currency} baseCurrency={baseCurrency} />
    </Card>
  );
}

function HistoryChart({ history, values, ...chartProps }) {
  const { t } = useTranslation();
  const { formatDate, formatRate } = useFormatters();
  const rangeText = t('markets.range', {
    low: formatRate(Math.min(...values), 2),
    high: formatRate(Math.max(...values), 2),
  });
  const [startDate, endDate] = [history[0], history.at(-1)].map(snapshot =>
    formatDate(getSnapshotDate(snapshot), { withYear: false }),
  );
  return (
    <Stack gap="xs">
      <RateChart values={values} label={`${t('markets.chart')}. ${rangeText}`} {...chartProps} />
      <Row align="flex-start">
        <Text variant="caption" color="textMuted">
          {startDate}
        </Text>
        <Stack grow>
          <Text variant="caption" color="textMuted" align="center" tabular>
            {rangeText}
          </Text>
        </Stack>
        <Text variant="caption" color="textMuted">
          {endDate}
        </Text>
      </Row>
    </Stack>
  );
}
