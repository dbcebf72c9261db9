import { createListTag, invalidateLists, provideList } from './cache';
import { catalogueApi } from './generated/catalogue';
import { isUnfiltered, keepOffline } from './offlineCache';

const SAVED_LIST_TAG = createListTag('saved_product');

/** `onQueryStarted` that changes the saved ids at once, and back if the request fails. */
function updateSavedIds(getNextIds) {
  return async ({ productId }, { dispatch, queryFulfilled }) => {
    const patch = dispatch(
      catalogueApi.util.updateQueryData('getSavedProductIds', undefined, data => {
        data.productIds = getNextIds(data.productIds, productId);
      }),
    );
    await queryFulfilled.catch(patch.undo);
  };
}

catalogueApi.enhanceEndpoints({
  addTagTypes: ['company', 'product', 'saved_product', 'user'],
  endpoints: {
    listMembers: { providesTags: provideList('user') },
    listCompanies: { providesTags: provideList('company') },
    listProducts: { providesTags: provideList('product') },
    listSavedProducts: { providesTags: data => [SAVED_LIST_TAG, ...provideList('product')(data)] },
    getSavedProductIds: { providesTags: [SAVED_LIST_TAG] },
    saveProduct: {
      invalidatesTags: invalidateLists('saved_product'),
      onQueryStarted: updateSavedIds((ids, productId) => [...ids, productId]),
    },
    unsaveProduct: {
      invalidatesTags: invalidateLists('saved_product'),
      onQueryStarted: updateSavedIds((ids, productId) => ids.filter(id => id !== productId)),
    },
  },
});

keepOffline(catalogueApi.endpoints.listProducts, { isKept: isUnfiltered });
keepOffline(catalogueApi.endpoints.listSavedProducts);
keepOffline(catalogueApi.endpoints.getSavedProductIds);

/** Loads the state of the hearts beside a screen's products, not after them. */
export function useSavedProductIdsPrefetch() {
  catalogueApi.endpoints.getSavedProductIds.useQuerySubscription();
}

export {
  useGetSavedProductIdsQuery,
  useListCompaniesInfiniteQuery,
  useListMembersInfiniteQuery,
  useListProductsInfiniteQuery,
  useListSavedProductsInfiniteQuery,
  useSaveProductMutation,
  useUnsaveProductMutation,
} from './generated/catalogue';
