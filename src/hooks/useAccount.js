import { createContext, useContext } from 'react';

export const AccountContext = createContext(null);

/**
 * Returns the signed-in member's own record. Every screen after sign-in has it, offline too.
 *
 * @returns {import('../api/generated/types').Account}
 */
export function useAccount() {
  return useContext(AccountContext);
}
