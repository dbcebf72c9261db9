/** The server counts no further than one above this. */
export const MAX_EXACT_COUNT = 99;

export function formatCaseCount(count) {
  return count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : String(count);
}
