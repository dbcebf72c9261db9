import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Badge,
  Card,
  MetaText,
  Row,
  Stack,
  Touchable,
  VerifiedName,
} from '../../components';
import { useFormatters } from '../../hooks';
import { joinParts } from '../../utils';
import { ConvertedAmount, RankBadges } from './deals/ComparisonParts';
import { OfferButtons } from './OfferButtons';
import { isOfferUndecided, OfferStatusBadge } from './StatusBadges';

/**
 * An offer on its request's screen. It has buttons while the reader has to answer it.
 *
 * @param {{entry: import('./deals/comparison').ComparedOffer, request: object}} props
 */
export function OfferCard({ entry, request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayCount, formatQuantity } = useFormatters();
  const { offer } = entry;
  const { supplier, latestRevision: terms } = offer;
  const canAnswer = offer.isYourTurn && offer.allowedActions.length > 0;

  return (
    <Card testID={`offer-${offer.id}`} highlighted={canAnswer}>
      <Touchable onPress={() => navigation.navigate('OfferThread', { offerId: offer.id })}>
        <Stack>
          <Row gap="md">
            <Avatar name={supplier.name} uri={supplier.logoUrl} shape="square" />
            <Stack gap="none" grow>
              <VerifiedName name={supplier.name} verified={supplier.verified} />
              <MetaText country={supplier.country}>
                {joinParts([supplier.city, t('trade.offer.revision', { n: terms.n })])}
              </MetaText>
            </Stack>
            <ConvertedAmount
              entry={entry}
              name="unitPrice"
              currency={request.currency}
              caption={t('trade.offer.perUnit', {
                unit: t(`reference.unitSymbols.${request.unit}`),
              })}
              align="flex-end"
            />
          </Row>
          <Row align="flex-start">
            <Row grow wrap gap="xs">
              <RankBadges entry={entry} />
              <Badge label={terms.incoterm} />
              <Badge label={formatDayCount(terms.leadTimeDays)} />
              {terms.quantity !== request.quantity && (
                <Badge label={formatQuantity(terms.quantity, request.unit)} tone="warning" />
              )}
              {terms.isExpired && isOfferUndecided(offer) && (
                <Badge label={t('trade.offer.lapsed')} tone="error" />
              )}
            </Row>
            <OfferStatusBadge status={offer.status} isYourTurn={offer.isYourTurn} />
          </Row>
        </Stack>
      </Touchable>
      {canAnswer && (
        <Row align="stretch" wrap>
          <OfferButtons offer={offer} request={request} size="small" />
        </Row>
      )}
    </Card>
  );
}
