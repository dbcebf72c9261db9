import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Flag, Photo, Row, Stack, Text, Touchable, VerifiedName } from '../../components';
import { useFormatters } from '../../hooks';
import { spacing } from '../../theme';
import { ApproximatePrice } from '../markets/ApproximatePrice';
import { ProductPrice } from './ProductPrice';

/**
 * A product in a grid. It opens the product, and names the seller if the record has a `company`.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').ProductSummary & {company?: object}} props.product
 * @param {import('react').ReactNode} [props.action] A button on the photo's top corner.
 */
export function ProductCard({ product, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQuantity } = useFormatters();
  const { company } = product;
  return (
    <Card padded={false} style={styles.fill}>
      <Touchable
        style={styles.fill}
        onPress={() => navigation.push('ProductDetail', { productId: product.id })}
      >
        <Photo uri={product.thumbnailUrl} style={styles.photo} />
        <Stack gap="xs" style={[styles.fill, styles.body]}>
          <View style={styles.fill}>
            <Text variant="label" numberOfLines={2}>
              {product.title}
            </Text>
          </View>
          <ProductPrice product={product} />
          <ApproximatePrice
            minimum={product.priceMin}
            maximum={product.priceMax}
            currency={product.currency}
            compact
          />
          <Text variant="caption" color="textMuted">
            {t('products.minimumOrder', { quantity: formatQuantity(product.moq, product.unit) })}
          </Text>
          {company && (
            <Row gap="xs">
              <Flag country={company.country} />
              <VerifiedName variant="caption" name={company.name} verified={company.verified} />
            </Row>
          )}
        </Stack>
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  photo: { aspectRatio: 4 / 3 },
  body: { padding: spacing.sm + 2 },
  action: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
