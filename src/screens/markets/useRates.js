import { useGetRatesQuery } from '../../api/rates';

// The server's rates change hourly, so a list of prices need not refetch them for each row.
const FRESH_SECONDS = 15 * 60;

/** Returns the latest rate snapshot, or undefined while there is none. */
export function useRates() {
  return useGetRatesQuery(undefined, { refetchOnMountOrArgChange: FRESH_SECONDS }).data;
}
