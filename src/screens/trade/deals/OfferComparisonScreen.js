import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetRequestQuery } from '../../../api/trade';
import {
  EmptyState,
  Notice,
  RecordScreen,
  Screen,
  ScreenContent,
  ScreenHeader,
  SegmentedControl,
} from '../../../components';
import { joinParts } from '../../../utils';
import { useRates } from '../../markets/useRates';
import { compareOffers, sortEntries } from './comparison';
import { RateNote } from './ComparisonParts';
import { ComparisonTable } from './ComparisonTable';

const SORT_KEYS = ['unitPrice', 'total', 'leadTimeDays'];

export function OfferComparisonScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetRequestQuery({ requestId: route.params.requestId });
  return (
    <RecordScreen query={query} title={t('deals.title')}>
      {request => <OfferComparison request={request} onRefresh={query.refetch} />}
    </RecordScreen>
  );
}

function OfferComparison({ request, onRefresh }) {
  const { t } = useTranslation();
  const snapshot = useRates();
  const [chosenSortKey, setChosenSortKey] = useState('unitPrice');
  const comparison = compareOffers(request, snapshot);
  const sortKey = comparison.canRankPrices ? chosenSortKey : 'leadTimeDays';
  const entries = sortEntries(comparison.standingEntries, sortKey);
  const caveats = joinParts(
    [
      comparison.hasDifferentIncoterms && t('deals.differentIncoterms'),
      comparison.hasDifferentQuantities && t('deals.differentQuantities'),
    ],
    ' ',
  );

  return (
    <Screen>
      <ScreenHeader title={t('deals.title')} subtitle={request.title}>
        {comparison.canRankPrices && entries.length > 1 && (
          <SegmentedControl
            options={SORT_KEYS.map(key => ({ value: key, label: t(`deals.sort.${key}`) }))}
            value={sortKey}
            onChange={setChosenSortKey}
          />
        )}
      </ScreenHeader>
      {entries.length === 0 ? (
        <EmptyState icon="table-large" tone="neutral" title={t('deals.empty')} />
      ) : (
        <ScreenContent onRefresh={onRefresh}>
          {Boolean(caveats) && <Notice tone="warning" message={caveats} />}
          <RateNote comparison={comparison} currency={request.currency} snapshot={snapshot} />
          <ComparisonTable request={request} entries={entries} />
        </ScreenContent>
      )}
    </Screen>
  );
}
