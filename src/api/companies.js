import { ACCOUNT_TAG } from './account';
import {
  createListTag,
  invalidateLists,
  invalidateOnChange,
  provideList,
  provideRecord,
} from './cache';
import { companiesApi } from './generated/companies';
import { keepOffline } from './offlineCache';

const OFFLINE_SHOWCASE_COUNT = 5;

const INVITATIONS_TAG = createListTag('team_invitation');

/** A company's name, badge and roles also show on the member's account and on the team. */
export function createCompanyTags(companyId) {
  return [
    { type: 'company', id: companyId },
    { type: 'verification', id: companyId },
    createListTag('team_member'),
    ACCOUNT_TAG,
  ];
}

const invalidateCompany = invalidateOnChange(({ companyId }) => createCompanyTags(companyId));

companiesApi.enhanceEndpoints({
  addTagTypes: ['company', 'team_invitation', 'team_member', 'verification'],
  endpoints: {
    getCompany: { providesTags: provideRecord('company', 'companyId') },
    createCompany: { invalidatesTags: invalidateLists('account', 'company', 'team_invitation') },
    updateCompany: { invalidatesTags: invalidateCompany },
    listTeamMembers: { providesTags: provideList('team_member') },
    changeTeamRole: { invalidatesTags: invalidateCompany },
    removeTeamMember: { invalidatesTags: invalidateCompany },
    listSentTeamInvitations: { providesTags: [INVITATIONS_TAG] },
    listReceivedTeamInvitations: { providesTags: [INVITATIONS_TAG] },
    inviteTeamMember: { invalidatesTags: invalidateLists('team_invitation') },
    // These three also refetch after a failure, so that an invitation that is gone leaves the list.
    acceptTeamInvitation: {
      invalidatesTags: company => [
        INVITATIONS_TAG,
        ...(company ? createCompanyTags(company.id) : []),
      ],
    },
    declineTeamInvitation: { invalidatesTags: [INVITATIONS_TAG] },
    cancelTeamInvitation: { invalidatesTags: [INVITATIONS_TAG] },
  },
});

keepOffline(companiesApi.endpoints.getCompany, { maxEntries: OFFLINE_SHOWCASE_COUNT });

export {
  useAcceptTeamInvitationMutation,
  useCancelTeamInvitationMutation,
  useChangeTeamRoleMutation,
  useCreateCompanyMutation,
  useDeclineTeamInvitationMutation,
  useGetCompanyQuery,
  useInviteTeamMemberMutation,
  useListReceivedTeamInvitationsInfiniteQuery,
  useListSentTeamInvitationsInfiniteQuery,
  useListTeamMembersInfiniteQuery,
  useRemoveTeamMemberMutation,
  useUpdateCompanyMutation,
} from './generated/companies';
