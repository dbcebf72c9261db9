// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';
import { definePagedQuery } from '../paging';

export const moderationApi = api.injectEndpoints({
  endpoints: build => ({
    getQueueCounts: build.query({
      query: () => ({
        method: 'GET',
        url: `/moderation/queues`,
      }),
    }),
    listVerificationCases: build.infiniteQuery(
      definePagedQuery(({ limit } = {}) => ({
        method: 'GET',
        url: `/moderation/verifications`,
        params: { limit },
      })),
    ),
    getVerificationCase: build.query({
      query: ({ caseId } = {}) => ({
        method: 'GET',
        url: `/moderation/verifications/${encodeURIComponent(caseId)}`,
      }),
    }),
    decideVerificationCase: build.mutation({
      query: ({ caseId, body } = {}) => ({
        method: 'POST',
        url: `/moderation/verifications/${encodeURIComponent(caseId)}/decision`,
        data: body,
      }),
    }),
    revokeVerification: build.mutation({
      query: ({ caseId, body } = {}) => ({
        method: 'POST',
        url: `/moderation/verifications/${encodeURIComponent(caseId)}/revoke`,
        data: body,
      }),
    }),
    listCertificateCases: build.infiniteQuery(
      definePagedQuery(({ limit } = {}) => ({
        method: 'GET',
        url: `/moderation/certificates`,
        params: { limit },
      })),
    ),
    getCertificateCase: build.query({
      query: ({ caseId } = {}) => ({
        method: 'GET',
        url: `/moderation/certificates/${encodeURIComponent(caseId)}`,
      }),
    }),
    decideCertificateCase: build.mutation({
      query: ({ caseId, body } = {}) => ({
        method: 'POST',
        url: `/moderation/certificates/${encodeURIComponent(caseId)}/decision`,
        data: body,
      }),
    }),
    revokeCertification: build.mutation({
      query: ({ caseId, body } = {}) => ({
        method: 'POST',
        url: `/moderation/certificates/${encodeURIComponent(caseId)}/revoke`,
        data: body,
      }),
    }),
    listOrganisationCases: build.infiniteQuery(
      definePagedQuery(({ limit } = {}) => ({
        method: 'GET',
        url: `/moderation/organisations`,
        params: { limit },
      })),
    ),
    getOrganisationCase: build.query({
      query: ({ caseId } = {}) => ({
        method: 'GET',
        url: `/moderation/organisations/${encodeURIComponent(caseId)}`,
      }),
    }),
    decideOrganisationCase: build.mutation({
      query: ({ caseId, body } = {}) => ({
        method: 'POST',
        url: `/moderation/organisations/${encodeURIComponent(caseId)}/decision`,
        data: body,
      }),
    }),
    listReportCases: build.infiniteQuery(
      definePagedQuery(({ limit } = {}) => ({
        method: 'GET',
        url: `/moderation/reports`,
        params: { limit },
      })),
    ),
    getReportCase: build.query({
      query: ({ caseId } = {}) => ({
        method: 'GET',
        url: `/moderation/reports/${encodeURIComponent(caseId)}`,
      }),
    }),
    decideReportCase: build.mutation({
      query: ({ caseId, body } = {}) => ({
        method: 'POST',
        url: `/moderation/reports/${encodeURIComponent(caseId)}/decision`,
        data: body,
      }),
    }),
    listSuspendedMembers: build.infiniteQuery(
      definePagedQuery(({ limit } = {}) => ({
        method: 'GET',
        url: `/moderation/suspensions`,
        params: { limit },
      })),
    ),
    suspendMember: build.mutation({
      query: ({ userId, body } = {}) => ({
        method: 'POST',
        url: `/moderation/suspensions/${encodeURIComponent(userId)}`,
        data: body,
      }),
    }),
    liftSuspension: build.mutation({
      query: ({ userId, body } = {}) => ({
        method: 'POST',
        url: `/moderation/suspensions/${encodeURIComponent(userId)}/lift`,
        data: body,
      }),
    }),
    listDecisions: build.infiniteQuery(
      definePagedQuery(({ limit, category } = {}) => ({
        method: 'GET',
        url: `/moderation/decisions`,
        params: { limit, category },
      })),
    ),
  }),
});

export const {
  useGetQueueCountsQuery,
  useListVerificationCasesInfiniteQuery,
  useGetVerificationCaseQuery,
  useDecideVerificationCaseMutation,
  useRevokeVerificationMutation,
  useListCertificateCasesInfiniteQuery,
  useGetCertificateCaseQuery,
  useDecideCertificateCaseMutation,
  useRevokeCertificationMutation,
  useListOrganisationCasesInfiniteQuery,
  useGetOrganisationCaseQuery,
  useDecideOrganisationCaseMutation,
  useListReportCasesInfiniteQuery,
  useGetReportCaseQuery,
  useDecideReportCaseMutation,
  useListSuspendedMembersInfiniteQuery,
  useSuspendMemberMutation,
  useLiftSuspensionMutation,
  useListDecisionsInfiniteQuery,
} = moderationApi;
