import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AvatarGroup,
  Button,
  Card,
  MetaText,
  Row,
  Stack,
  Text,
  TextLink,
  Touchable,
} from '../../components';
import { useFormatters } from '../../hooks';
import { CompanyLabel, RequestDeadline, RequestFacts } from './RequestParts';
import { getDraftParams } from './requestValues';
import { OfferStatusBadge, RequestStatusBadge, YourTurnBadge } from './StatusBadges';
import { useDraftDeletion } from './useRequestActions';

/** `footer` is part of the pressable area; `children` follow it, so they can hold buttons. */
function RequestCard({ request, footer, children }) {
  const navigation = useNavigation();
  const openRequest = () =>
    request.allowedActions.includes('edit')
      ? navigation.navigate('RequestEditor', getDraftParams(request))
      : navigation.navigate('RequestDetail', { requestId: request.id });
  return (
    <Card>
      <Touchable onPress={openRequest}>
        <Stack>
          <Row justify="space-between">
            <RequestStatusBadge request={request} />
            <RequestDeadline request={request} />
          </Row>
          <Text variant="subheading" numberOfLines={2}>
            {request.title}
          </Text>
          <RequestFacts request={request} />
          {footer}
        </Stack>
      </Touchable>
      {children}
    </Card>
  );
}

function RequestProgress({ request }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { matchCount, offerCount, lowestPrice, lowestPriceCurrency, firstSuppliers } =
    request.progress;

  if (offerCount === 0) {
    return matchCount === 0 ? (
      <MetaText icon="account-search-outline">{t('trade.progress.noMatches')}</MetaText>
    ) : (
      <MetaText icon="send-check-outline">
        {t('trade.progress.sentTo', { count: matchCount })}
      </MetaText>
    );
  }
  const priceKey = request.status === 'awarded' ? 'agreedAt' : 'fromPrice';
  return (
    <Row wrap>
      <AvatarGroup avatars={firstSuppliers.map(({ name, logoUrl }) => ({ name, uri: logoUrl }))} />
      <Stack gap="none" style={styles.offerSummary}>
        <Text variant="label">{t('trade.progress.offerCount', { count: offerCount })}</Text>
        {lowestPrice && (
          <Text variant="secondary" color="textMuted">
            {t(`trade.progress.${priceKey}`, {
              price: formatMoney(lowestPrice, lowestPriceCurrency),
            })}
          </Text>
        )}
      </Stack>
      {request.isYourTurn && <YourTurnBadge />}
    </Row>
  );
}

function DeleteDraftLink({ request }) {
  const { t } = useTranslation();
  const deleteDraft = useDraftDeletion(request);
  return (
    <Row>
      <TextLink
        icon="trash-can-outline"
        color="textMuted"
        label={t('trade.actions.delete')}
        onPress={deleteDraft}
      />
    </Row>
  );
}

export const OwnRequestCard = memo(function OwnRequestCard({ request }) {
  return (
    <RequestCard
      request={request}
      footer={request.status !== 'draft' && <RequestProgress request={request} />}
    >
      {request.allowedActions.includes('delete') && <DeleteDraftLink request={request} />}
    </RequestCard>
  );
});

export const IncomingRequestCard = memo(function IncomingRequestCard({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { offerStatus } = request.match;
  return (
    <RequestCard request={request}>
      <Row>
        <CompanyLabel company={request.company} />
        {offerStatus && <OfferStatusBadge status={offerStatus} isYourTurn={request.isYourTurn} />}
        {request.allowedActions.includes('offer') && (
          <Button
            label={t('trade.actions.offerShort')}
            variant="tonal"
            size="small"
            onPress={() => navigation.navigate('OfferEditor', { requestId: request.id })}
          />
        )}
      </Row>
    </RequestCard>
  );
});

const styles = StyleSheet.create({
  offerSummary: { flexGrow: 1, maxWidth: '100%' },
});
