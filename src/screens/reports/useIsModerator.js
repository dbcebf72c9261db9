import { useAccount } from '../../hooks';

/** Decides only what is shown. The server checks the role on every moderation request. */
export function useIsModerator() {
  return useAccount().roles.includes('moderator');
}
