import { createChangeTags, invalidateOnChange, provideList } from './cache';
import { productsApi } from './generated/products';
import { keepOffline } from './offlineCache';

const OFFLINE_PRODUCT_COUNT = 10;
const OFFLINE_GRID_COUNT = 5;

/** The showcase counts the products and lists their export countries. A deletion names no company. */
const invalidateProduct = invalidateOnChange(({ productId }, product) => [
  ...createChangeTags('product', productId ?? product?.id),
  product ? { type: 'company', id: product.companyId } : 'company',
]);

productsApi.enhanceEndpoints({
  addTagTypes: ['company', 'product'],
  endpoints: {
    getProduct: {
      providesTags: (product, _error, { productId }) => [
        { type: 'product', id: productId },
        ...(product ? [{ type: 'company', id: product.companyId }] : []),
      ],
    },
    listCompanyProducts: { providesTags: provideList('product') },
    createProduct: { invalidatesTags: invalidateProduct },
    updateProduct: { invalidatesTags: invalidateProduct },
    deleteProduct: { invalidatesTags: invalidateProduct },
  },
});

keepOffline(productsApi.endpoints.getProduct, { maxEntries: OFFLINE_PRODUCT_COUNT });
keepOffline(productsApi.endpoints.listCompanyProducts, { maxEntries: OFFLINE_GRID_COUNT });

export {
  useCreateProductMutation,
  useDeleteProductMutation,
  useGetProductQuery,
  useListCompanyProductsInfiniteQuery,
  useUpdateProductMutation,
} from './generated/products';
