import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, Stack, Text, Touchable } from '../../../components';
import { OfferSummary, ProductSummary } from '../cardSummaries';
import { useFrameStyles } from '../useFrameStyles';

function CardFrame({ route, isOwn, onLongPress, children }) {
  const styles = useFrameStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      role={route ? 'link' : 'none'}
      onPress={route ? () => navigation.push(...route) : undefined}
      onLongPress={onLongPress}
      style={[styles.frame, isOwn && styles.ownFrame]}
    >
      {children}
    </Touchable>
  );
}

function HiddenCard({ icon, title, reason }) {
  return (
    <Row gap="md">
      <IconTile icon={icon} tone="neutral" />
      <Stack gap="none" grow>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {reason}
        </Text>
      </Stack>
    </Row>
  );
}

export function ProductContent({ message: { product }, ...frameProps }) {
  const { t } = useTranslation();
  return (
    <CardFrame route={product && ['ProductDetail', { productId: product.id }]} {...frameProps}>
      {product ? (
        <ProductSummary product={product} />
      ) : (
        <HiddenCard
          icon="package-variant-closed-remove"
          title={t('messaging.types.product')}
          reason={t('common.states.unavailable')}
        />
      )}
    </CardFrame>
  );
}

export function OfferContent({ message: { offer }, ...frameProps }) {
  const { t } = useTranslation();
  return (
    <CardFrame route={offer && ['OfferThread', { offerId: offer.id }]} {...frameProps}>
      {offer ? (
        <OfferSummary offer={offer} />
      ) : (
        <HiddenCard
          icon="lock-outline"
          title={t('messaging.types.offer')}
          reason={t('messaging.privateOffer')}
        />
      )}
    </CardFrame>
  );
}
