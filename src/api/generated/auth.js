// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';

export const authApi = api.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation({
      query: ({ body } = {}) => ({
        method: 'POST',
        url: `/auth/code`,
        data: body,
      }),
    }),
    verifyCode: build.mutation({
      query: ({ body } = {}) => ({
        method: 'POST',
        url: `/auth/verify`,
        data: body,
      }),
    }),
    refreshTokens: build.mutation({
      query: () => ({
        method: 'POST',
        url: `/auth/refresh`,
      }),
    }),
    signOut: build.mutation({
      query: () => ({
        method: 'POST',
        url: `/auth/sign-out`,
      }),
    }),
  }),
});

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useRefreshTokensMutation,
  useSignOutMutation,
} = authApi;
