import { useTranslation } from 'react-i18next';

import { Badge, MetaText, Notice, Stack, Text } from '../../../components';
import { useFormatters } from '../../../hooks';
import { getSnapshotDate, isSnapshotStale, joinParts } from '../../../utils';

/**
 * An amount of an offer in the request's currency, above the original. Without a rate, or in the
 * same currency, it is the original above `caption`.
 *
 * @param {{entry: import('./comparison').ComparedOffer, name: 'unitPrice' | 'total',
 *   currency: string, caption?: string, align?: string}} props
 */
export function ConvertedAmount({ entry, name, currency, caption, align }) {
  const { formatMoney } = useFormatters();
  const terms = entry.offer.latestRevision;
  const original = formatMoney(terms[name], terms.currency);
  const isConverted = terms.currency !== currency && entry[name] !== null;
  const detail = isConverted ? original : caption;
  return (
    <Stack gap="none" align={align}>
      <Text variant="subheading" weight="extraBold" tabular>
        {isConverted ? formatMoney(entry[name], currency, { approximate: true }) : original}
      </Text>
      {detail && <MetaText numberOfLines={2}>{detail}</MetaText>}
    </Stack>
  );
}

export function RankBadges({ entry }) {
  const { t } = useTranslation();
  return (
    <>
      {entry.isLowest && <Badge label={t('deals.lowest')} tone="success" />}
      {entry.isFastest && <Badge label={t('deals.fastest')} tone="secondary" />}
    </>
  );
}

/** Says at which rates the offers were converted, or that there are none. */
export function RateNote({ comparison, currency, snapshot }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (!comparison.hasOtherCurrencies) {
    return null;
  }
  if (!snapshot) {
    return <Notice tone="neutral" message={t('deals.noRates')} />;
  }
  const date = formatDate(getSnapshotDate(snapshot), { withYear: true });
  const isStale = isSnapshotStale(snapshot);
  return (
    <MetaText icon="swap-horizontal" color={isStale ? 'warning' : 'textMuted'} numberOfLines={3}>
      {joinParts([t('deals.rateDate', { currency, date }), isStale && t('deals.staleRate')], ' ')}
    </MetaText>
  );
}
