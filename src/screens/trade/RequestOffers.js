import { useTranslation } from 'react-i18next';

import { EmptyState, SectionHeader } from '../../components';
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
  const { offers } = request;
  const isBuyer = request.side === 'buyer';
  if (offers.length === 0) {
    return isBuyer && request.status !== 'draft' ? <NoOffers request={request} /> : null;
  }
  const title = isBuyer
    ? t('trade.progress.offerCount', { count: offers.length })
    : t('trade.request.yourOffer');
  return (
    <>
      <SectionHeader title={title} />
      {offers.map(offer => (
        <OfferCard key={offer.id} offer={offer} request={request} />
      ))}
    </>
  );
}
