import { api } from './baseApi';
import { createListTag, dispatchOnSuccess, invalidateOnChange, provideList } from './cache';
import { usersApi } from './generated/users';
import { keepOffline } from './offlineCache';

/** A block hides each of the two members from the other, or removes actions, in all of these. */
const TYPES_CHANGED_BY_BLOCK = [
  'block',
  'user',
  'connection',
  'conversation',
  'expert',
  'organisation',
  'post',
  'story',
  'request',
  'offer',
];

const invalidateAfterBlock = invalidateOnChange(() => TYPES_CHANGED_BY_BLOCK);

/** Invalidate it after a change to the member's company, roles or badge. */
export const ACCOUNT_TAG = createListTag('account');

/** Returns the action that makes `account` the cached result of `getAccount`. */
export function cacheAccount(account) {
  return api.util.upsertQueryEntries([{ endpointName: 'getAccount', value: account }], {
    ignoreEarlierFetches: true,
  });
}

usersApi.enhanceEndpoints({
  addTagTypes: ['account', 'notification', ...TYPES_CHANGED_BY_BLOCK],
  endpoints: {
    getAccount: { providesTags: [ACCOUNT_TAG] },
    updateAccount: {
      invalidatesTags: invalidateOnChange(({ body }, account) => [
        account && { type: 'user', id: account.id },
        // The server writes notifications in the reader's language.
        body.language && createListTag('notification'),
        // Discover follows the member's sectors.
        body.sectors && createListTag('post'),
        body.sectors && createListTag('story'),
      ]),
      onQueryStarted: dispatchOnSuccess(cacheAccount),
    },
    listBlockedMembers: { providesTags: provideList('block') },
    blockMember: { invalidatesTags: invalidateAfterBlock },
    unblockMember: { invalidatesTags: invalidateAfterBlock },
  },
});

keepOffline(usersApi.endpoints.getAccount);

export {
  useBlockMemberMutation,
  useFindNearestCityMutation,
  useGetAccountQuery,
  useListBlockedMembersInfiniteQuery,
  usersApi,
  useUnblockMemberMutation,
  useUpdateAccountMutation,
} from './generated/users';
