import { useListMembersInfiniteQuery } from '../../api/catalogue';
import { hasFilters, omitEmptyFilters } from './filterFields';
import { useSearchText } from './useSearchText';

/**
 * Searches members as `q` is typed. Pass `query` to a PagedList while `isSearching`.
 *
 * @param {{q: string, sector?: string, country?: string, verified?: boolean}} search
 * @param {{listsAll?: boolean}} [options] `listsAll` lists every member while the search is empty.
 */
export function useMemberSearch({ q, ...filters }, { listsAll = false } = {}) {
  const parameters = omitEmptyFilters({ q: useSearchText(q), ...filters });
  const isSearching = hasFilters(parameters);
  const query = useListMembersInfiniteQuery(parameters, { skip: !isSearching && !listsAll });
  return { query, isSearching };
}
