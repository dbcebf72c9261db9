// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { api } from '../baseApi';
import { definePagedQuery } from '../paging';

export const organisationsApi = api.injectEndpoints({
  endpoints: build => ({
    listOrganisations: build.infiniteQuery(
      definePagedQuery(({ limit, q, kind, country } = {}) => ({
        method: 'GET',
        url: `/organisations`,
        params: { limit, q, kind, country },
      })),
    ),
    createOrganisation: build.mutation({
      query: ({ body } = {}) => ({
        method: 'POST',
        url: `/organisations`,
        data: body,
      }),
    }),
    listMemberships: build.infiniteQuery(
      definePagedQuery(({ limit, role } = {}) => ({
        method: 'GET',
        url: `/memberships`,
        params: { limit, role },
      })),
    ),
    getOrganisation: build.query({
      query: ({ organisationId } = {}) => ({
        method: 'GET',
        url: `/organisations/${encodeURIComponent(organisationId)}`,
      }),
    }),
    updateOrganisation: build.mutation({
      query: ({ organisationId, body } = {}) => ({
        method: 'PATCH',
        url: `/organisations/${encodeURIComponent(organisationId)}`,
        data: body,
      }),
    }),
    listOrganisationMembers: build.infiniteQuery(
      definePagedQuery(({ organisationId, limit } = {}) => ({
        method: 'GET',
        url: `/organisations/${encodeURIComponent(organisationId)}/members`,
        params: { limit },
      })),
    ),
    changeOrganisationRole: build.mutation({
      query: ({ organisationId, userId, body } = {}) => ({
        method: 'PATCH',
        url: `/organisations/${encodeURIComponent(organisationId)}/members/${encodeURIComponent(userId)}`,
        data: body,
      }),
    }),
    removeOrganisationMember: build.mutation({
      query: ({ organisationId, userId } = {}) => ({
        method: 'DELETE',
        url: `/organisations/${encodeURIComponent(organisationId)}/members/${encodeURIComponent(userId)}`,
      }),
    }),
    listJoinRequests: build.infiniteQuery(
      definePagedQuery(({ organisationId, limit } = {}) => ({
        method: 'GET',
        url: `/organisations/${encodeURIComponent(organisationId)}/join-requests`,
        params: { limit },
      })),
    ),
    requestMembership: build.mutation({
      query: ({ organisationId } = {}) => ({
        method: 'PUT',
        url: `/organisations/${encodeURIComponent(organisationId)}/join-requests/me`,
      }),
    }),
    cancelJoinRequest: build.mutation({
      query: ({ organisationId } = {}) => ({
        method: 'DELETE',
        url: `/organisations/${encodeURIComponent(organisationId)}/join-requests/me`,
      }),
    }),
    approveJoinRequest: build.mutation({
      query: ({ organisationId, userId } = {}) => ({
        method: 'POST',
        url: `/organisations/${encodeURIComponent(organisationId)}/join-requests/${encodeURIComponent(userId)}/approve`,
      }),
    }),
    declineJoinRequest: build.mutation({
      query: ({ organisationId, userId } = {}) => ({
        method: 'POST',
        url: `/organisations/${encodeURIComponent(organisationId)}/join-requests/${encodeURIComponent(userId)}/decline`,
      }),
    }),
  }),
});

export const {
  useListOrganisationsInfiniteQuery,
  useCreateOrganisationMutation,
  useListMembershipsInfiniteQuery,
  useGetOrganisationQuery,
  useUpdateOrganisationMutation,
  useListOrganisationMembersInfiniteQuery,
  useChangeOrganisationRoleMutation,
  useRemoveOrganisationMemberMutation,
  useListJoinRequestsInfiniteQuery,
  useRequestMembershipMutation,
  useCancelJoinRequestMutation,
  useApproveJoinRequestMutation,
  useDeclineJoinRequestMutation,
} = organisationsApi;
