import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, SectionHeader } from '../../components';
import { useRates } from '../markets/useRates';
import { compareOffers } from './deals/comparison';
import { RateNote } from './deals/ComparisonParts';
import { OfferCard } from './OfferCard';
import { isRequestActive } from './StatusBadges';

function NoOffers({ request }) {
  const { t } = useTranslation();
  const { matchCount } = request.progress;
  if (!isRequestActive(request)) {
    return <EmptyState icon="tag-off-outline" tone="neutral" title={t('trade.request.noOffers')} />;
  }
  return matchCount === 0 ? (
    <EmptyState
      icon="account-search-outline"
      title={t('trade.progress.noMatches')}
      message={t('trade.request.noMatchesMessage')}
    />
  ) : (
    <EmptyState
      icon="send-check-outline"
      tone="secondary"
      title={t('trade.progress.sentTo', { count: matchCount })}
      message={t('trade.request.waitingMessage')}
    />
  );
}

/** All offers for the buyer, and its own for a supplier. */
export function RequestOffers({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const snapshot = useRates();
  const { offers } = request;
  const isBuyer = request.side === 'buyer';
  if (offers.length === 0) {
    return isBuyer && request.status !== 'draft' ? <NoOffers request={request} /> : null;
  }
  const title = isBuyer
    ? t('trade.progress.offerCount', { count: offers.length })
    : t('trade.request.yourOffer');
  const comparison = compareOffers(request, snapshot);
  const compareAction = {
    icon: 'table-large',
    label: t('deals.compare'),
    onPress: () => navigation.navigate('OfferComparison', { requestId: request.id }),
  };
  return (
    <>
      <SectionHeader
        title={title}
        action={comparison.standingEntries.length > 1 && compareAction}
      />
      <RateNote comparison={comparison} currency={request.currency} snapshot={snapshot} />
      {comparison.allEntries.map(entry => (
        <OfferCard key={entry.offer.id} entry={entry} request={request} />
      ))}
    </>
  );
}
