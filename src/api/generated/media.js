// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';

export const mediaApi = api.injectEndpoints({
  endpoints: build => ({
    uploadMedia: build.mutation({
      query: ({ body } = {}) => ({
        method: 'POST',
        url: `/media`,
        data: body,
      }),
    }),
    downloadMedia: build.query({
      query: ({ mediaId, expires, signature } = {}) => ({
        method: 'GET',
        url: `/media/${encodeURIComponent(mediaId)}`,
        params: { expires, signature },
      }),
    }),
    downloadThumbnail: build.query({
      query: ({ mediaId, expires, signature } = {}) => ({
        method: 'GET',
        url: `/media/${encodeURIComponent(mediaId)}/thumbnail`,
        params: { expires, signature },
      }),
    }),
  }),
});

export const {
  useUploadMediaMutation,
  useDownloadMediaQuery,
  useDownloadThumbnailQuery,
} = mediaApi;
