// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';
import { definePagedQuery } from '../paging';

export const tradeApi = api.injectEndpoints({
  endpoints: build => ({
    listOwnRequests: build.infiniteQuery(
      definePagedQuery(({ limit, stage } = {}) => ({
        method: 'GET',
        url: `/requests`,
        params: { limit, stage },
      })),
    ),
    createRequest: build.mutation({
      query: ({ body } = {}) => ({
        method: 'POST',
        url: `/requests`,
        data: body,
      }),
    }),
    listIncomingRequests: build.infiniteQuery(
      definePagedQuery(({ limit, stage } = {}) => ({
        method: 'GET',
        url: `/requests/incoming`,
        params: { limit, stage },
      })),
    ),
    countPendingTradeActions: build.query({
      query: () => ({
        method: 'GET',
        url: `/requests/counts`,
      }),
    }),
    estimateReach: build.query({
      query: ({ sector, preferredCompanyId } = {}) => ({
        method: 'GET',
        url: `/requests/reach`,
        params: { sector, preferredCompanyId },
      }),
    }),
    getRequest: build.query({
      query: ({ requestId } = {}) => ({
        method: 'GET',
        url: `/requests/${encodeURIComponent(requestId)}`,
      }),
    }),
    updateRequest: build.mutation({
      query: ({ requestId, body } = {}) => ({
        method: 'PUT',
        url: `/requests/${encodeURIComponent(requestId)}`,
        data: body,
      }),
    }),
    deleteDraft: build.mutation({
      query: ({ requestId } = {}) => ({
        method: 'DELETE',
        url: `/requests/${encodeURIComponent(requestId)}`,
      }),
    }),
    closeRequest: build.mutation({
      query: ({ requestId } = {}) => ({
        method: 'POST',
        url: `/requests/${encodeURIComponent(requestId)}/close`,
      }),
    }),
    extendRequest: build.mutation({
      query: ({ requestId, body } = {}) => ({
        method: 'POST',
        url: `/requests/${encodeURIComponent(requestId)}/extend`,
        data: body,
      }),
    }),
    repeatRequest: build.mutation({
      query: ({ requestId, body } = {}) => ({
        method: 'POST',
        url: `/requests/${encodeURIComponent(requestId)}/repeat`,
        data: body,
      }),
    }),
    markRequestSeen: build.mutation({
      query: ({ requestId } = {}) => ({
        method: 'POST',
        url: `/requests/${encodeURIComponent(requestId)}/seen`,
      }),
    }),
    dismissRequest: build.mutation({
      query: ({ requestId } = {}) => ({
        method: 'POST',
        url: `/requests/${encodeURIComponent(requestId)}/dismiss`,
      }),
    }),
    restoreRequest: build.mutation({
      query: ({ requestId } = {}) => ({
        method: 'POST',
        url: `/requests/${encodeURIComponent(requestId)}/restore`,
      }),
    }),
    submitOffer: build.mutation({
      query: ({ requestId, body } = {}) => ({
        method: 'POST',
        url: `/requests/${encodeURIComponent(requestId)}/offers`,
        data: body,
      }),
    }),
    listOwnOffers: build.infiniteQuery(
      definePagedQuery(({ limit, stage } = {}) => ({
        method: 'GET',
        url: `/offers`,
        params: { limit, stage },
      })),
    ),
    getOffer: build.query({
      query: ({ offerId } = {}) => ({
        method: 'GET',
        url: `/offers/${encodeURIComponent(offerId)}`,
      }),
    }),
    counterOffer: build.mutation({
      query: ({ offerId, body } = {}) => ({
        method: 'POST',
        url: `/offers/${encodeURIComponent(offerId)}/revisions`,
        data: body,
      }),
    }),
    acceptOffer: build.mutation({
      query: ({ offerId, body } = {}) => ({
        method: 'POST',
        url: `/offers/${encodeURIComponent(offerId)}/accept`,
        data: body,
      }),
    }),
    rejectOffer: build.mutation({
      query: ({ offerId } = {}) => ({
        method: 'POST',
        url: `/offers/${encodeURIComponent(offerId)}/reject`,
      }),
    }),
    withdrawOffer: build.mutation({
      query: ({ offerId } = {}) => ({
        method: 'POST',
        url: `/offers/${encodeURIComponent(offerId)}/withdraw`,
      }),
    }),
  }),
});

export const {
  useListOwnRequestsInfiniteQuery,
  useCreateRequestMutation,
  useListIncomingRequestsInfiniteQuery,
  useCountPendingTradeActionsQuery,
  useEstimateReachQuery,
  useGetRequestQuery,
  useUpdateRequestMutation,
  useDeleteDraftMutation,
  useCloseRequestMutation,
  useExtendRequestMutation,
  useRepeatRequestMutation,
  useMarkRequestSeenMutation,
  useDismissRequestMutation,
  useRestoreRequestMutation,
  useSubmitOfferMutation,
  useListOwnOffersInfiniteQuery,
  useGetOfferQuery,
  useCounterOfferMutation,
  useAcceptOfferMutation,
  useRejectOfferMutation,
  useWithdrawOfferMutation,
} = tradeApi;
