// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';

export const verificationApi = api.injectEndpoints({
  endpoints: build => ({
    getVerification: build.query({
      query: ({ companyId } = {}) => ({
        method: 'GET',
        url: `/companies/${encodeURIComponent(companyId)}/verification`,
      }),
    }),
    submitVerification: build.mutation({
      query: ({ companyId, body } = {}) => ({
        method: 'PUT',
        url: `/companies/${encodeURIComponent(companyId)}/verification`,
        data: body,
      }),
    }),
  }),
});

export const {
  useGetVerificationQuery,
  useSubmitVerificationMutation,
} = verificationApi;
