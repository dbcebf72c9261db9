// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';

export const dealsApi = api.injectEndpoints({
  endpoints: build => ({
    downloadOfferRecord: build.query({
      query: ({ offerId } = {}) => ({
        method: 'GET',
        url: `/offers/${encodeURIComponent(offerId)}/record`,
      }),
    }),
  }),
});

export const {
  useDownloadOfferRecordQuery,
} = dealsApi;
