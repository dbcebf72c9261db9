import { useTranslation } from 'react-i18next';

import { Text } from '../../components';
import { useFormatters } from '../../hooks';

/**
 * The price range and its unit, or "Price on request".
 *
 * @param {{product: import('../../api/generated/types').ProductSummary, large?: boolean}} props
 */
export function ProductPrice({ product, large = false }) {
  const { t } = useTranslation();
  const { formatPriceRange } = useFormatters();
  const priceRange = formatPriceRange(product.priceMin, product.priceMax, product.currency);
  const unit = t(`reference.${large ? 'units' : 'unitSymbols'}.${product.unit}`);

  if (!priceRange) {
    return (
      <Text variant={large ? 'heading' : 'label'} color="primary">
        {t('products.priceOnRequest')}
      </Text>
    );
  }
  return (
    <Text variant={large ? 'title' : 'body'} weight="bold" color="primary">
      {priceRange}
      <Text variant={large ? 'secondary' : 'caption'} color="textMuted">
        {` /\u00a0${unit}`}
      </Text>
    </Text>
  );
}
