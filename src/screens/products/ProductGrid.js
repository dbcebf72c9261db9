import { useCallback } from 'react';

import { PagedList } from '../../components';
import { ProductCard } from './ProductCard';

/**
 * A PagedList of ProductCards in two columns.
 *
 * @param {object} props Also takes the props of PagedList.
 * @param {(product: object) => import('react').ReactNode} [props.renderAction] See ProductCard.
 */
export function ProductGrid({ renderAction, ...listProps }) {
  const renderProduct = useCallback(
    ({ item }) => <ProductCard product={item} action={renderAction?.(item)} />,
    [renderAction],
  );
  return <PagedList columnCount={2} renderItem={renderProduct} {...listProps} />;
}
