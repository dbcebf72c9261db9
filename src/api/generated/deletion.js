// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';

export const deletionApi = api.injectEndpoints({
  endpoints: build => ({
    getDeletionPreview: build.query({
      query: () => ({
        method: 'GET',
        url: `/users/me/deletion-preview`,
      }),
    }),
    deleteAccount: build.mutation({
      query: () => ({
        method: 'DELETE',
        url: `/users/me`,
      }),
    }),
  }),
});

export const {
  useGetDeletionPreviewQuery,
  useDeleteAccountMutation,
} = deletionApi;
