import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CURRENCIES } from '../../api/generated/reference';
import { useGetRateHistoryQuery, useGetRatesQuery } from '../../api/rates';
import {
  Chip,
  EmptyState,
  Flag,
  ListCard,
  Notice,
  OptionSheet,
  QueryView,
  Screen,
  ScreenContent,
  ScreenHeader,
  Text,
  useReferenceOptions,
} from '../../components';
import { useFormatters, useIsOnline } from '../../hooks';
import { useAccountSetting } from '../../hooks/useAccountSetting';
import { getSnapshotDate, isSnapshotStale } from '../../utils';
import { MarketsSkeleton } from './MarketsSkeleton';
import { RateRow } from './RateRow';
import { SelectedRateCard } from './SelectedRateCard';

const LISTED_CURRENCIES = [...new Set(['USD', 'EUR', ...CURRENCIES])];

export function MarketsScreen() {
  const { t } = useTranslation();
  const [baseCurrency, saveBaseCurrency] = useAccountSetting('baseCurrency');
  const ratesQuery = useGetRatesQuery();
  const historyQuery = useGetRateHistoryQuery();
  const refetchQueries = () => Promise.all([ratesQuery.refetch(), historyQuery.refetch()]);
  const hasNoRates = !ratesQuery.data && ratesQuery.error?.code === 'rates_unavailable';

  return (
    <Screen>
      <ScreenHeader
        title={t('markets.title')}
        subtitle={useUpdateText(ratesQuery)}
        actions={<BaseCurrencyChip value={baseCurrency} onChange={saveBaseCurrency} />}
      />
      {hasNoRates ? (
        <EmptyState
          icon="chart-line"
          title={t('markets.empty.title')}
          message={t('markets.empty.message')}
          action={{ label: t('common.retry'), onPress: refetchQueries }}
        />
      ) : (
        <QueryView
          query={{ ...ratesQuery, refetch: refetchQueries }}
          skeleton={<MarketsSkeleton />}
        >
          {snapshot => (
            <Rates
              snapshot={snapshot}
              history={historyQuery.data?.snapshots ?? []}
              baseCurrency={baseCurrency}
              onRefresh={refetchQueries}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}

/** Says "As of" in place of "Updated" for a snapshot that could not be confirmed as current. */
function useUpdateText({ data: snapshot, isError }) {
  const { t } = useTranslation();
  const { formatAsOf, formatTime } = useFormatters();
  const isOnline = useIsOnline();
  if (!snapshot) {
    return undefined;
  }
  const date = getSnapshotDate(snapshot);
  const isCurrent = isOnline && !isError && !isSnapshotStale(snapshot);
  return isCurrent ? t('markets.updatedAt', { time: formatTime(date) }) : formatAsOf(date);
}

function BaseCurrencyChip({ value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={value}
        aria-label={`${t('profile.baseCurrency')}: ${value}`}
        leading={<Flag currency={value} />}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('profile.baseCurrency')}
        options={useReferenceOptions('currencies')}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function Rates({ onRefresh, ...rateProps }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const [chosenCurrency, setChosenCurrency] = useState(null);
  const currencies = LISTED_CURRENCIES.filter(currency => currency !== rateProps.baseCurrency);
  const selectedCurrency = currencies.includes(chosenCurrency) ? chosenCurrency : currencies[0];

  function selectCurrency(currency) {
    setChosenCurrency(currency);
    scrollRef.current.scrollTo({ y: 0 });
  }

  return (
    <ScreenContent ref={scrollRef} onRefresh={onRefresh} automaticallyAdjustKeyboardInsets>
      {isSnapshotStale(rateProps.snapshot) && (
        <Notice tone="warning" icon="clock-alert-outline" message={t('markets.stale')} />
      )}
      <SelectedRateCard currency={selectedCurrency} {...rateProps} />
      <ListCard>
        {currencies.map(currency => (
          <RateRow
            key={currency}
            currency={currency}
            isSelected={currency === selectedCurrency}
            onPress={() => selectCurrency(currency)}
            {...rateProps}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textMuted" align="center">
        {t('markets.disclaimer')}
      </Text>
    </ScreenContent>
  );
}
