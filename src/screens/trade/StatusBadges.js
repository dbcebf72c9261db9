import { useTranslation } from 'react-i18next';

import { Badge } from '../../components';

const REQUEST_TONES = { open: 'info', negotiating: 'warning', awarded: 'success' };
const OFFER_TONES = { accepted: 'success', rejected: 'error' };

export function isRequestActive(request) {
  return request.status === 'open' || request.status === 'negotiating';
}

export function isOfferUndecided(offer) {
  return offer.status === 'sent' || offer.status === 'countered';
}

export function RequestStatusBadge({ request }) {
  const { t } = useTranslation();
  if (request.match?.isNew && isRequestActive(request)) {
    return <Badge label={t('trade.requestStatus.new')} tone="info" icon="circle-medium" />;
  }
  const isAwardedElsewhere =
    request.status === 'awarded' && request.match && request.match.offerStatus !== 'accepted';
  if (isAwardedElsewhere) {
    return <Badge label={t('trade.requestStatus.awardedElsewhere')} />;
  }
  return (
    <Badge
      label={t(`trade.requestStatus.${request.status}`)}
      tone={REQUEST_TONES[request.status]}
    />
  );
}

export function YourTurnBadge() {
  const { t } = useTranslation();
  return <Badge label={t('trade.yourTurn')} tone="primary" />;
}

export function OfferStatusBadge({ status, isYourTurn }) {
  const { t } = useTranslation();
  return isYourTurn ? (
    <YourTurnBadge />
  ) : (
    <Badge label={t(`trade.offerStatus.${status}`)} tone={OFFER_TONES[status]} />
  );
}
