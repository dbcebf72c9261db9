import { useTranslation } from 'react-i18next';

import { FactTiles, Row, Text } from '../../components';
import { useFormatters } from '../../hooks';
import { joinParts } from '../../utils';
import { PaymentTerms } from './PaymentTerms';

/** `FCA Bursa` */
export function formatDelivery(terms) {
  return joinParts([terms.incoterm, terms.incotermLocation], ' ');
}

/** The price, quantity and lead time of the offer's latest revision; with `isComplete`, all terms. */
export function TermsFacts({ offer, unit, isComplete = false }) {
  const terms = offer.latestRevision;
  const { t } = useTranslation();
  const { formatDate, formatDayCount, formatQuantity, formatUnitPrice } = useFormatters();
  return (
    <FactTiles
      facts={[
        {
          label: t('trade.facts.price'),
          value: formatUnitPrice(terms.unitPrice, terms.currency, unit),
        },
        { label: t('trade.fields.quantity'), value: formatQuantity(terms.quantity, unit) },
        { label: t('trade.facts.leadTime'), value: formatDayCount(terms.leadTimeDays) },
        isComplete && { label: t('trade.fields.incoterm'), value: formatDelivery(terms) },
        isComplete &&
          terms.validUntil && {
            label: t('trade.fields.validUntil'),
            value: formatDate(terms.validUntil),
          },
        isComplete &&
          terms.paymentTerms && {
            label: t('trade.fields.paymentTerms'),
            value: <PaymentTerms offer={offer} />,
          },
      ]}
    />
  );
}

/** The exact total, or a dash while `total` is null. */
export function TotalRow({ total, currency }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Row justify="space-between" wrap>
      <Text color="textMuted">{t('trade.facts.total')}</Text>
      <Text variant="heading" weight="extraBold" tabular>
        {total ? formatMoney(total, currency) : '—'}
      </Text>
    </Row>
  );
}
