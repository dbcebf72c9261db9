import { useTranslation } from 'react-i18next';

import { Avatar, FactTiles, MetaText, Row, VerifiedName } from '../../components';
import { useFormatters } from '../../hooks';
import { isRequestActive } from './StatusBadges';

/** The quantity, target price and delivery country. A draft may lack any of them. */
export function RequestFacts({ request }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatQuantity, formatUnitPrice } = useFormatters();
  const { quantity, unit, targetPrice, currency, deliveryCountry } = request;
  const formatAmount = unit ? formatQuantity : value => formatNumber(value);
  const formatPrice = unit ? formatUnitPrice : (amount, code) => formatMoney(amount, code);
  return (
    <FactTiles
      facts={[
        { label: t('trade.fields.quantity'), value: quantity && formatAmount(quantity, unit) },
        {
          label: t('trade.facts.target'),
          value: targetPrice && currency && formatPrice(targetPrice, currency, unit),
        },
        {
          label: t('trade.facts.deliverTo'),
          value: deliveryCountry && t(`reference.countries.${deliveryCountry}`),
          country: deliveryCountry,
        },
      ]}
    />
  );
}

/** The days left of an active request, and the deadline of an ended one. */
export function RequestDeadline({ request }) {
  const { formatDate, formatDaysLeft } = useFormatters();
  if (!request.deadline) {
    return null;
  }
  return isRequestActive(request) ? (
    <MetaText icon="clock-outline">{formatDaysLeft(request.deadline)}</MetaText>
  ) : (
    <MetaText icon="calendar-outline">{formatDate(request.deadline)}</MetaText>
  );
}

/** A small logo and a name, which take the free width of their row. */
export function CompanyLabel({ company }) {
  return (
    <Row grow>
      <Avatar name={company.name} uri={company.logoUrl} size="tiny" shape="square" />
      <VerifiedName variant="label" name={company.name} verified={company.verified} />
    </Row>
  );
}
