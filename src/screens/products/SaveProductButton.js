import { useTranslation } from 'react-i18next';

import {
  useGetSavedProductIdsQuery,
  useSaveProductMutation,
  useUnsaveProductMutation,
} from '../../api/catalogue';
import { IconButton, showErrorToast } from '../../components';

/**
 * The heart that adds a product to the member's saved products, or removes it.
 *
 * @param {{product: {id: string}}} props Also takes the props of IconButton.
 */
export function SaveProductButton({ product, ...buttonProps }) {
  const { t } = useTranslation();
  const { isSaved } = useGetSavedProductIdsQuery(undefined, {
    selectFromResult: ({ data }) => ({ isSaved: Boolean(data?.productIds.includes(product.id)) }),
  });
  const [saveProduct, saveResult] = useSaveProductMutation();
  const [unsaveProduct, unsaveResult] = useUnsaveProductMutation();

  async function toggleSaved() {
    // Two requests in flight could reach the server in the wrong order.
    if (saveResult.isLoading || unsaveResult.isLoading) {
      return;
    }
    const { error } = await (isSaved ? unsaveProduct : saveProduct)({ productId: product.id });
    if (error) {
      showErrorToast(error);
    }
  }

  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? 'primary' : undefined}
      label={t(isSaved ? 'catalogue.saved.remove' : 'catalogue.saved.add')}
      onPress={toggleSaved}
      {...buttonProps}
    />
  );
}

/** The `renderAction` of a ProductGrid. */
export function renderSaveButton(product) {
  return <SaveProductButton key={product.id} product={product} round />;
}
