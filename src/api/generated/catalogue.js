// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';
import { definePagedQuery } from '../paging';

export const catalogueApi = api.injectEndpoints({
  endpoints: build => ({
    listMembers: build.infiniteQuery(
      definePagedQuery(({ limit, q, sector, country, verified } = {}) => ({
        method: 'GET',
        url: `/users`,
        params: { limit, q, sector, country, verified },
      })),
    ),
    listCompanies: build.infiniteQuery(
      definePagedQuery(({ limit, q, sector, country, verified, exportCountry } = {}) => ({
        method: 'GET',
        url: `/companies`,
        params: { limit, q, sector, country, verified, exportCountry },
      })),
    ),
    listProducts: build.infiniteQuery(
      definePagedQuery(({ limit, q, sector, country, verified, exportCountry, hsCode } = {}) => ({
        method: 'GET',
        url: `/products`,
        params: { limit, q, sector, country, verified, exportCountry, hsCode },
      })),
    ),
    listSavedProducts: build.infiniteQuery(
      definePagedQuery(({ limit } = {}) => ({
        method: 'GET',
        url: `/saved-products`,
        params: { limit },
      })),
    ),
    getSavedProductIds: build.query({
      query: () => ({
        method: 'GET',
        url: `/saved-product-ids`,
      }),
    }),
    saveProduct: build.mutation({
      query: ({ productId } = {}) => ({
        method: 'PUT',
        url: `/saved-products/${encodeURIComponent(productId)}`,
      }),
    }),
    unsaveProduct: build.mutation({
      query: ({ productId } = {}) => ({
        method: 'DELETE',
        url: `/saved-products/${encodeURIComponent(productId)}`,
      }),
    }),
  }),
});

export const {
  useListMembersInfiniteQuery,
  useListCompaniesInfiniteQuery,
  useListProductsInfiniteQuery,
  useListSavedProductsInfiniteQuery,
  useGetSavedProductIdsQuery,
  useSaveProductMutation,
  useUnsaveProductMutation,
} = catalogueApi;
