import { useNavigation, useRoute } from '@react-navigation/native';

import { useGetProductQuery } from '../../../api/products';
import { useGetOfferQuery } from '../../../api/trade';

function createOfferContent({ id, status, request, latestRevision }) {
  const { unitPrice, currency, quantity } = latestRevision;
  const { title: requestTitle, unit } = request;
  return {
    type: 'offer',
    offer: { id, status, requestTitle, unitPrice, currency, quantity, unit },
  };
}

function createProductContent(product) {
  const { id, title, thumbnailUrl, moq, unit, priceMin, priceMax, currency } = product;
  return {
    type: 'product',
    product: { id, title, thumbnailUrl, moq, unit, priceMin, priceMax, currency },
  };
}

/**
 * The product or offer that the route's params attach to the next message. `type` is null without
 * one, and `content` is undefined until it has loaded.
 */
export function useAttachedCard() {
  const navigation = useNavigation();
  const { productId, offerId } = useRoute().params;
  const productQuery = useGetProductQuery({ productId }, { skip: !productId });
  const offerQuery = useGetOfferQuery({ offerId }, { skip: !offerId });

  if (!productId && !offerId) {
    return { type: null, isLoading: false, remove() {} };
  }
  const { currentData: record, error } = productId ? productQuery : offerQuery;
  return {
    type: productId ? 'product' : 'offer',
    content: record && (productId ? createProductContent(record) : createOfferContent(record)),
    error,
    isLoading: !record && !error,
    remove: () => navigation.setParams({ productId: undefined, offerId: undefined }),
  };
}
