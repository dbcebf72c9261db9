// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';
import { definePagedQuery } from '../paging';

export const productsApi = api.injectEndpoints({
  endpoints: build => ({
    createProduct: build.mutation({
      query: ({ body } = {}) => ({
        method: 'POST',
        url: `/products`,
        data: body,
      }),
    }),
    getProduct: build.query({
      query: ({ productId } = {}) => ({
        method: 'GET',
        url: `/products/${encodeURIComponent(productId)}`,
      }),
    }),
    updateProduct: build.mutation({
      query: ({ productId, body } = {}) => ({
        method: 'PATCH',
        url: `/products/${encodeURIComponent(productId)}`,
        data: body,
      }),
    }),
    deleteProduct: build.mutation({
      query: ({ productId } = {}) => ({
        method: 'DELETE',
        url: `/products/${encodeURIComponent(productId)}`,
      }),
    }),
    listCompanyProducts: build.infiniteQuery(
      definePagedQuery(({ companyId, limit, status } = {}) => ({
        method: 'GET',
        url: `/companies/${encodeURIComponent(companyId)}/products`,
        params: { limit, status },
      })),
    ),
  }),
});

export const {
  useCreateProductMutation,
  useGetProductQuery,
  useUpdateProductMutation,
  useDeleteProductMutation,
  useListCompanyProductsInfiniteQuery,
} = productsApi;
