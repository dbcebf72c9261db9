import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Avatar, Badge, Button, Card, MetaText, Row, Stack, Text } from '../../../components';
import { useFormatters } from '../../../hooks';
import { createThemedStyles, spacing } from '../../../theme';
import { PaymentTerms } from '../PaymentTerms';
import { OfferStatusBadge } from '../StatusBadges';
import { formatDelivery } from '../TermsFacts';
import { ConvertedAmount, RankBadges } from './ComparisonParts';

// Narrow enough that the edge of a third column shows on a small phone.
const COLUMN_WIDTH = 150;

function SupplierCell({ entry }) {
  const { supplier, status, isYourTurn } = entry.offer;
  const styles = useStyles();
  return (
    <Stack gap="xs" align="flex-start" style={styles.supplier}>
      <Avatar name={supplier.name} uri={supplier.logoUrl} shape="square" />
      <Text role="heading" variant="label" numberOfLines={3}>
        {supplier.name}
      </Text>
      <MetaText country={supplier.country}>{supplier.city}</MetaText>
      <OfferStatusBadge status={status} isYourTurn={isYourTurn} />
      <RankBadges entry={entry} />
    </Stack>
  );
}

function TargetDifference({ difference }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  if (difference === null) {
    return <Text variant="label">—</Text>;
  }
  const label =
    difference === 0 ? t('deals.atTarget') : formatPercent(difference, { signed: true });
  return <Badge label={label} tone={difference > 0 ? 'warning' : 'success'} />;
}

/** Returns the table's rows. `render(entry, terms)` returns an element or a text. */
function useRows({ currency, targetPrice, unit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDayCount, formatQuantity, formatUnitPrice } = useFormatters();
  const perUnit = t('trade.offer.perUnit', { unit: t(`reference.unitSymbols.${unit}`) });
  const rows = [
    { render: entry => <SupplierCell entry={entry} /> },
    {
      label: t('trade.fields.unitPrice'),
      render: entry => (
        <ConvertedAmount entry={entry} name="unitPrice" currency={currency} caption={perUnit} />
      ),
    },
    {
      label: t('trade.facts.total'),
      render: entry => <ConvertedAmount entry={entry} name="total" currency={currency} />,
    },
    targetPrice && {
      label: `${t('deals.target')} ${formatUnitPrice(targetPrice, currency, unit)}`,
      render: entry => <TargetDifference difference={entry.targetDifference} />,
    },
    {
      label: t('trade.fields.quantity'),
      render: (_, terms) => formatQuantity(terms.quantity, unit),
    },
    { label: t('trade.facts.leadTime'), render: (_, terms) => formatDayCount(terms.leadTimeDays) },
    { label: t('trade.fields.incoterm'), render: (_, terms) => formatDelivery(terms) },
    {
      label: t('trade.fields.paymentTerms'),
      render: ({ offer }, terms) => (terms.paymentTerms ? <PaymentTerms offer={offer} /> : '—'),
    },
    {
      label: t('trade.fields.validUntil'),
      render(_, terms) {
        if (terms.isExpired) {
          return <Badge label={t('trade.offer.lapsed')} tone="error" />;
        }
        return terms.validUntil ? formatDate(terms.validUntil) : '—';
      },
    },
    {
      label: t('deals.verification'),
      render: ({ offer }) =>
        offer.supplier.verified ? (
          <Badge label={t('deals.verified')} tone="info" icon="check-decagram" />
        ) : (
          t('deals.notVerified')
        ),
    },
    {
      render: ({ offer }) => (
        <Button
          label={t('deals.openOffer')}
          variant="tonal"
          size="small"
          onPress={() => navigation.navigate('OfferThread', { offerId: offer.id })}
        />
      ),
    },
  ];
  return rows.filter(Boolean);
}

/** One column per offer. Each cell repeats its row's label, which thus stays in view while scrolling. */
export function ComparisonTable({ request, entries }) {
  const styles = useStyles();
  const rows = useRows(request);
  return (
    <Card padded={false}>
      <ScrollView horizontal contentContainerStyle={styles.fill}>
        <View style={styles.fill}>
          {rows.map(({ label, render }, rowIndex) => (
            <Row key={rowIndex} gap="none" align="stretch" style={rowIndex > 0 && styles.laterRow}>
              {entries.map((entry, columnIndex) => (
                <Cell key={entry.offer.id} label={label} isFirst={columnIndex === 0}>
                  {render(entry, entry.offer.latestRevision)}
                </Cell>
              ))}
            </Row>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

function Cell({ label, isFirst, children }) {
  const styles = useStyles();
  return (
    <Stack gap="none" align="flex-start" style={[styles.cell, !isFirst && styles.laterCell]}>
      {label && (
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      )}
      {typeof children === 'string' ? <Text variant="label">{children}</Text> : children}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flexGrow: 1 },
  supplier: { alignSelf: 'stretch' },
  laterRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: {
    flexGrow: 1,
    width: COLUMN_WIDTH,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  laterCell: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
