import { useCountPendingTradeActionsQuery } from '../../api/trade';
import { useAccount } from '../../hooks';

const NO_COUNTS = { requestCount: 0, incomingCount: 0, offerCount: 0 };

/** Returns how many entries of each segment wait for an answer. They are all 0 for a non-admin. */
export function usePendingCounts() {
  const { companyId, companyRole } = useAccount();
  const query = useCountPendingTradeActionsQuery({ companyId }, { skip: companyRole !== 'admin' });
  return query.currentData ?? NO_COUNTS;
}

export function useTradeBadgeCount() {
  const { requestCount, incomingCount, offerCount } = usePendingCounts();
  return requestCount + incomingCount + offerCount;
}
