// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';
import { definePagedQuery } from '../paging';

export const expertsApi = api.injectEndpoints({
  endpoints: build => ({
    listExperts: build.infiniteQuery(
      definePagedQuery(({ limit, q, type, country, language } = {}) => ({
        method: 'GET',
        url: `/experts`,
        params: { limit, q, type, country, language },
      })),
    ),
    getExpert: build.query({
      query: ({ userId } = {}) => ({
        method: 'GET',
        url: `/experts/${encodeURIComponent(userId)}`,
      }),
    }),
    getOwnExpertProfile: build.query({
      query: () => ({
        method: 'GET',
        url: `/experts/me`,
      }),
    }),
    saveExpertProfile: build.mutation({
      query: ({ body } = {}) => ({
        method: 'PUT',
        url: `/experts/me`,
        data: body,
      }),
    }),
    deleteExpertProfile: build.mutation({
      query: () => ({
        method: 'DELETE',
        url: `/experts/me`,
      }),
    }),
  }),
});

export const {
  useListExpertsInfiniteQuery,
  useGetExpertQuery,
  useGetOwnExpertProfileQuery,
  useSaveExpertProfileMutation,
  useDeleteExpertProfileMutation,
} = expertsApi;
