// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';

export const operationsApi = api.injectEndpoints({
  endpoints: build => ({
    getAbout: build.query({
      query: () => ({
        method: 'GET',
        url: `/about`,
      }),
    }),
    checkHealth: build.query({
      query: () => ({
        method: 'GET',
        url: `/health`,
      }),
    }),
    checkReadiness: build.query({
      query: () => ({
        method: 'GET',
        url: `/ready`,
      }),
    }),
  }),
});

export const {
  useGetAboutQuery,
  useCheckHealthQuery,
  useCheckReadinessQuery,
} = operationsApi;
