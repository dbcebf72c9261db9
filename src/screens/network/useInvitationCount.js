import { useGetConnectionCountsQuery } from '../../api/connections';

/** Returns how many invitations await the member's answer. */
export function useInvitationCount() {
  return useGetConnectionCountsQuery().data?.received ?? 0;
}
