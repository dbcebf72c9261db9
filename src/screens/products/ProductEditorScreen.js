import { useTranslation } from 'react-i18next';

import { useGetCompanyQuery } from '../../api/companies';
import {
  useCreateProductMutation,
  useGetProductQuery,
  useUpdateProductMutation,
} from '../../api/products';
import { RecordScreen, showToast } from '../../components';
import { useAccount, useClientId } from '../../hooks';
import { ProductForm } from './ProductForm';

/** Edits the product `productId`, or without it adds a product to the member's company. */
export function ProductEditorScreen({ route, navigation }) {
  const productId = route.params?.productId;
  return productId ? (
    <ExistingProductEditor productId={productId} onSaved={navigation.goBack} />
  ) : (
    <NewProductEditor onSaved={navigation.goBack} />
  );
}

function NewProductEditor({ onSaved }) {
  const { t } = useTranslation();
  const { companyId, baseCurrency } = useAccount();
  const clientId = useClientId();
  const companyQuery = useGetCompanyQuery({ companyId });
  const [createProduct] = useCreateProductMutation();
  const title = t('products.editor.newTitle');

  async function saveProduct(body) {
    await createProduct({ body: { ...body, clientId } }).unwrap();
    showToast(t('products.editor.added'));
    onSaved();
  }

  return (
    <RecordScreen isForm query={companyQuery} title={title}>
      {company => (
        <ProductForm
          title={title}
          product={{
            sector: company.sectors[0],
            currency: baseCurrency,
            exportCountries: company.exportCountries,
          }}
          onSave={saveProduct}
        />
      )}
    </RecordScreen>
  );
}

function ExistingProductEditor({ productId, onSaved }) {
  const { t } = useTranslation();
  const productQuery = useGetProductQuery({ productId });
  const [updateProduct] = useUpdateProductMutation();
  const title = t('products.editor.editTitle');

  async function saveProduct(_body, changes) {
    await updateProduct({ productId, body: changes }).unwrap();
    showToast(t('products.editor.saved'));
    onSaved();
  }

  return (
    <RecordScreen isForm query={productQuery} title={title}>
      {product => <ProductForm title={title} product={product} onSave={saveProduct} />}
    </RecordScreen>
  );
}
