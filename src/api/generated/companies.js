// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';
import { definePagedQuery } from '../paging';

export const companiesApi = api.injectEndpoints({
  endpoints: build => ({
    createCompany: build.mutation({
      query: ({ body } = {}) => ({
        method: 'POST',
        url: `/companies`,
        data: body,
      }),
    }),
    getCompany: build.query({
      query: ({ companyId } = {}) => ({
        method: 'GET',
        url: `/companies/${encodeURIComponent(companyId)}`,
      }),
    }),
    updateCompany: build.mutation({
      query: ({ companyId, body } = {}) => ({
        method: 'PATCH',
        url: `/companies/${encodeURIComponent(companyId)}`,
        data: body,
      }),
    }),
    listTeamMembers: build.infiniteQuery(
      definePagedQuery(({ companyId, limit } = {}) => ({
        method: 'GET',
        url: `/companies/${encodeURIComponent(companyId)}/members`,
        params: { limit },
      })),
    ),
    changeTeamRole: build.mutation({
      query: ({ companyId, userId, body } = {}) => ({
        method: 'PATCH',
        url: `/companies/${encodeURIComponent(companyId)}/members/${encodeURIComponent(userId)}`,
        data: body,
      }),
    }),
    removeTeamMember: build.mutation({
      query: ({ companyId, userId, closeCompany } = {}) => ({
        method: 'DELETE',
        url: `/companies/${encodeURIComponent(companyId)}/members/${encodeURIComponent(userId)}`,
        params: { closeCompany },
      }),
    }),
    listSentTeamInvitations: build.infiniteQuery(
      definePagedQuery(({ companyId, limit } = {}) => ({
        method: 'GET',
        url: `/companies/${encodeURIComponent(companyId)}/invitations`,
        params: { limit },
      })),
    ),
    inviteTeamMember: build.mutation({
      query: ({ companyId, body } = {}) => ({
        method: 'POST',
        url: `/companies/${encodeURIComponent(companyId)}/invitations`,
        data: body,
      }),
    }),
    listReceivedTeamInvitations: build.infiniteQuery(
      definePagedQuery(({ limit } = {}) => ({
        method: 'GET',
        url: `/team-invitations`,
        params: { limit },
      })),
    ),
    acceptTeamInvitation: build.mutation({
      query: ({ invitationId } = {}) => ({
        method: 'POST',
        url: `/team-invitations/${encodeURIComponent(invitationId)}/accept`,
      }),
    }),
    declineTeamInvitation: build.mutation({
      query: ({ invitationId } = {}) => ({
        method: 'POST',
        url: `/team-invitations/${encodeURIComponent(invitationId)}/decline`,
      }),
    }),
    cancelTeamInvitation: build.mutation({
      query: ({ invitationId } = {}) => ({
        method: 'DELETE',
        url: `/team-invitations/${encodeURIComponent(invitationId)}`,
      }),
    }),
  }),
});

export const {
  useCreateCompanyMutation,
  useGetCompanyQuery,
  useUpdateCompanyMutation,
  useListTeamMembersInfiniteQuery,
  useChangeTeamRoleMutation,
  useRemoveTeamMemberMutation,
  useListSentTeamInvitationsInfiniteQuery,
  useInviteTeamMemberMutation,
  useListReceivedTeamInvitationsInfiniteQuery,
  useAcceptTeamInvitationMutation,
  useDeclineTeamInvitationMutation,
  useCancelTeamInvitationMutation,
} = companiesApi;
