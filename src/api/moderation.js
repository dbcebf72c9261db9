import { invalidateOnChange } from './cache';
import { moderationApi } from './generated/moderation';

// Few moderation queries are in use at a time, so they share one tag and a decision refetches all.
const MODERATION_TAG = 'moderation';

const QUERY_NAMES = [
  'getQueueCounts',
  'listVerificationCases',
  'getVerificationCase',
  'listCertificateCases',
  'getCertificateCase',
  'listOrganisationCases',
  'getOrganisationCase',
  'listReportCases',
  'getReportCase',
  'listSuspendedMembers',
  'listDecisions',
];

/** A decision also changes records of `types`, which the moderator may have opened. */
function invalidateDecision(...types) {
  return { invalidatesTags: invalidateOnChange(() => [MODERATION_TAG, ...types]) };
}

moderationApi.enhanceEndpoints({
  addTagTypes: [
    MODERATION_TAG,
    'company',
    'expert',
    'organisation',
    'post',
    'product',
    'story',
    'user',
  ],
  endpoints: {
    ...Object.fromEntries(QUERY_NAMES.map(name => [name, { providesTags: [MODERATION_TAG] }])),
    decideVerificationCase: invalidateDecision('company', 'user'),
    revokeVerification: invalidateDecision('company', 'user'),
    decideCertificateCase: invalidateDecision('expert', 'user'),
    revokeCertification: invalidateDecision('expert', 'user'),
    decideOrganisationCase: invalidateDecision('organisation'),
    decideReportCase: invalidateDecision('post', 'story', 'product', 'company', 'user'),
    suspendMember: invalidateDecision('user', 'post', 'story'),
    liftSuspension: invalidateDecision('user', 'post', 'story'),
  },
});

export {
  useDecideCertificateCaseMutation,
  useDecideOrganisationCaseMutation,
  useDecideReportCaseMutation,
  useDecideVerificationCaseMutation,
  useGetCertificateCaseQuery,
  useGetOrganisationCaseQuery,
  useGetQueueCountsQuery,
  useGetReportCaseQuery,
  useGetVerificationCaseQuery,
  useLiftSuspensionMutation,
  useListCertificateCasesInfiniteQuery,
  useListDecisionsInfiniteQuery,
  useListOrganisationCasesInfiniteQuery,
  useListReportCasesInfiniteQuery,
  useListSuspendedMembersInfiniteQuery,
  useListVerificationCasesInfiniteQuery,
  useRevokeCertificationMutation,
  useRevokeVerificationMutation,
  useSuspendMemberMutation,
} from './generated/moderation';
