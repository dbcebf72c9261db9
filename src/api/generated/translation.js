// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';

export const translationApi = api.injectEndpoints({
  endpoints: build => ({
    getTranslation: build.query({
      query: ({ sourceType, sourceId, language } = {}) => ({
        method: 'GET',
        url: `/translations`,
        params: { sourceType, sourceId, language },
      }),
    }),
  }),
});

export const {
  useGetTranslationQuery,
} = translationApi;
