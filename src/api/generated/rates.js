// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';

export const ratesApi = api.injectEndpoints({
  endpoints: build => ({
    getRates: build.query({
      query: () => ({
        method: 'GET',
        url: `/rates`,
      }),
    }),
    getRateHistory: build.query({
      query: () => ({
        method: 'GET',
        url: `/rates/history`,
      }),
    }),
  }),
});

export const {
  useGetRatesQuery,
  useGetRateHistoryQuery,
} = ratesApi;
