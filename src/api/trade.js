import {
  createListTag,
  invalidateLists,
  invalidateOnChange,
  invalidateRecordAndLists,
  provideList,
  provideRecord,
} from './cache';
import { tradeApi } from './generated/trade';
import { keepOffline } from './offlineCache';

const requestChange = { invalidatesTags: invalidateRecordAndLists('request', 'requestId') };

// A request shows its offers and an offer shows its request's status, so both are refetched.
const negotiationChange = { invalidatesTags: invalidateOnChange(() => ['request', 'offer']) };

tradeApi.enhanceEndpoints({
  addTagTypes: ['request', 'offer'],
  endpoints: {
    listOwnRequests: { providesTags: provideList('request') },
    listIncomingRequests: { providesTags: provideList('request') },
    listOwnOffers: { providesTags: provideList('offer') },
    countPendingTradeActions: { providesTags: [createListTag('request'), createListTag('offer')] },
    getRequest: { providesTags: provideRecord('request', 'requestId') },
    getOffer: { providesTags: provideRecord('offer', 'offerId') },
    createRequest: { invalidatesTags: invalidateLists('request') },
    repeatRequest: { invalidatesTags: invalidateLists('request') },
    deleteDraft: { invalidatesTags: invalidateLists('request') },
    updateRequest: requestChange,
    markRequestSeen: requestChange,
    dismissRequest: requestChange,
    restoreRequest: requestChange,
    closeRequest: negotiationChange,
    extendRequest: negotiationChange,
    submitOffer: negotiationChange,
    counterOffer: negotiationChange,
    acceptOffer: negotiationChange,
    rejectOffer: negotiationChange,
    withdrawOffer: negotiationChange,
  },
});

const { endpoints } = tradeApi;

// A form passes `isForForm`, so that its default values never come from an outdated offline copy.
const recordRule = { maxEntries: 10, isKept: ({ isForForm }) => !isForForm };
const listRule = { isKept: ({ stage }) => stage === 'active' };

keepOffline(endpoints.getRequest, recordRule);
keepOffline(endpoints.getOffer, recordRule);
keepOffline(endpoints.listOwnRequests, listRule);
keepOffline(endpoints.listIncomingRequests, listRule);
keepOffline(endpoints.listOwnOffers, listRule);

export {
  useAcceptOfferMutation,
  useCloseRequestMutation,
  useCounterOfferMutation,
  useCountPendingTradeActionsQuery,
  useCreateRequestMutation,
  useDeleteDraftMutation,
  useDismissRequestMutation,
  useEstimateReachQuery,
  useExtendRequestMutation,
  useGetOfferQuery,
  useGetRequestQuery,
  useListIncomingRequestsInfiniteQuery,
  useListOwnOffersInfiniteQuery,
  useListOwnRequestsInfiniteQuery,
  useMarkRequestSeenMutation,
  useRejectOfferMutation,
  useRepeatRequestMutation,
  useRestoreRequestMutation,
  useSubmitOfferMutation,
  useUpdateRequestMutation,
  useWithdrawOfferMutation,
} from './generated/trade';
