import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Card, Row, Text } from '../../components';
import { useFormatters } from '../../hooks';
import { CompanyLabel, RequestDeadline } from './RequestParts';
import {
  isOfferUndecided,
  isRequestActive,
  OfferStatusBadge,
  RequestStatusBadge,
} from './StatusBadges';
import { TermsFacts } from './TermsFacts';

export const OwnOfferCard = memo(function OwnOfferCard({ offer }) {
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { request, latestRevision } = offer;
  const hasLapsed = isOfferUndecided(offer) && !isRequestActive(request);
  return (
    <Card
      highlighted={offer.isYourTurn}
      onPress={() => navigation.navigate('OfferThread', { offerId: offer.id })}
    >
      <Row justify="space-between">
        {hasLapsed ? (
          <RequestStatusBadge request={request} />
        ) : (
          <OfferStatusBadge status={offer.status} isYourTurn={offer.isYourTurn} />
        )}
        <RequestDeadline request={request} />
      </Row>
      <Text variant="subheading" numberOfLines={2}>
        {request.title}
      </Text>
      <TermsFacts offer={offer} unit={request.unit} />
      <Row>
        <CompanyLabel company={request.company} />
        <Text weight="bold" tabular>
          {formatMoney(latestRevision.total, latestRevision.currency)}
        </Text>
      </Row>
    </Card>
  );
});
