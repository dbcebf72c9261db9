import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile, Photo, Row, Stack, Text } from '../../components';
import { useFormatters } from '../../hooks';
import { radii } from '../../theme';
import { joinParts } from '../../utils';
import { ProductPrice } from '../products/ProductPrice';

function Summary({ picture, title, price, details }) {
  return (
    <Row gap="md">
      {picture}
      <Stack gap="none" grow>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {price}
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </Stack>
    </Row>
  );
}

/** @param {{product: import('../../api/generated/types').ProductSummary}} props */
export function ProductSummary({ product }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  return (
    <Summary
      picture={<Photo uri={product.thumbnailUrl} style={styles.thumbnail} />}
      title={product.title}
      price={<ProductPrice product={product} />}
      details={t('messaging.minimumOrder', { quantity: formatQuantity(product.moq, product.unit) })}
    />
  );
}

/** @param {{offer: import('../../api/generated/types').AttachedOffer}} props */
export function OfferSummary({ offer }) {
  const { t } = useTranslation();
  const { formatQuantity, formatUnitPrice } = useFormatters();
  return (
    <Summary
      picture={<IconTile icon="handshake-outline" tone="info" />}
      title={offer.requestTitle}
      price={
        <Text weight="bold" color="primary" tabular>
          {formatUnitPrice(offer.unitPrice, offer.currency, offer.unit)}
        </Text>
      }
      details={joinParts([
        formatQuantity(offer.quantity, offer.unit),
        t(`trade.offerStatus.${offer.status}`),
      ])}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 52, height: 52, borderRadius: radii.badge },
});
