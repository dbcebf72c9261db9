// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';

export const reportsApi = api.injectEndpoints({
  endpoints: build => ({
    createReport: build.mutation({
      query: ({ body } = {}) => ({
        method: 'POST',
        url: `/reports`,
        data: body,
      }),
    }),
  }),
});

export const {
  useCreateReportMutation,
} = reportsApi;
