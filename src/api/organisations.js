import { invalidateLists, invalidateRecordAndLists, provideList, provideRecord } from './cache';
import { organisationsApi } from './generated/organisations';
import { isUnfiltered, keepOffline } from './offlineCache';

const OFFLINE_PAGE_COUNT = 10;

// An organisation's members and join requests carry its tag, so they refetch with its page.
const partOfOrganisation = { providesTags: provideRecord('organisation', 'organisationId') };
const changesOrganisation = {
  invalidatesTags: invalidateRecordAndLists('organisation', 'organisationId'),
};

organisationsApi.enhanceEndpoints({
  addTagTypes: ['organisation'],
  endpoints: {
    listOrganisations: { providesTags: provideList('organisation') },
    listMemberships: { providesTags: provideList('organisation') },
    getOrganisation: partOfOrganisation,
    listOrganisationMembers: partOfOrganisation,
    listJoinRequests: partOfOrganisation,
    createOrganisation: { invalidatesTags: invalidateLists('organisation') },
    updateOrganisation: changesOrganisation,
    changeOrganisationRole: changesOrganisation,
    removeOrganisationMember: changesOrganisation,
    requestMembership: changesOrganisation,
    cancelJoinRequest: changesOrganisation,
    approveJoinRequest: changesOrganisation,
    declineJoinRequest: changesOrganisation,
  },
});

keepOffline(organisationsApi.endpoints.listOrganisations, { isKept: isUnfiltered });
keepOffline(organisationsApi.endpoints.listMemberships, { isKept: isUnfiltered });
keepOffline(organisationsApi.endpoints.getOrganisation, { maxEntries: OFFLINE_PAGE_COUNT });

export {
  useApproveJoinRequestMutation,
  useCancelJoinRequestMutation,
  useChangeOrganisationRoleMutation,
  useCreateOrganisationMutation,
  useDeclineJoinRequestMutation,
  useGetOrganisationQuery,
  useListJoinRequestsInfiniteQuery,
  useListMembershipsInfiniteQuery,
  useListOrganisationMembersInfiniteQuery,
  useListOrganisationsInfiniteQuery,
  useRemoveOrganisationMemberMutation,
  useRequestMembershipMutation,
  useUpdateOrganisationMutation,
} from './generated/organisations';
