import Big from 'big.js';

const INVALID = { status: 'invalid' };

/** One separator before exactly three digits can be a decimal mark or a thousands separator. */
const AMBIGUOUS_PATTERN = /^([1-9]\d{0,2})[.,](\d{3})$/;
const UNGROUPED_PATTERN = /^(?<integer>\d*)(?:[.,](?<fraction>\d*))?$/;
const GROUPED_PATTERNS = [
  /^(?<integer>[1-9]\d{0,2}(?:,\d{3})+)(?:\.(?<fraction>\d*))?$/,
  /^(?<integer>[1-9]\d{0,2}(?:\.\d{3})+)(?:,(?<fraction>\d*))?$/,
  /^(?<integer>[1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](?<fraction>\d*))?$/,
];

/**
 * Parses a non-negative number typed in any of the four languages' notations.
 *
 * @param {string} text
 * @returns {{status: 'valid', value: string} | {status: 'ambiguous', readings: string[]} |
 *   {status: 'empty' | 'invalid'}} `value` and `readings` are decimal strings, as the API takes.
 */
export function parseDecimal(text) {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return { status: 'empty' };
  }
  const ambiguousMatch = AMBIGUOUS_PATTERN.exec(trimmedText);
  if (ambiguousMatch) {
    const [, head, tail] = ambiguousMatch;
    return { status: 'ambiguous', readings: [head + tail, Big(`${head}.${tail}`).toFixed()] };
  }
  const match = [UNGROUPED_PATTERN, ...GROUPED_PATTERNS]
    .map(pattern => pattern.exec(trimmedText))
    .find(Boolean);
  if (!match || !/\d/.test(trimmedText)) {
    return INVALID;
  }
  const { integer, fraction } = match.groups;
  const integerDigits = Big(integer.replace(/\D/g, '') || '0').toFixed();
  return { status: 'valid', value: fraction ? `${integerDigits}.${fraction}` : integerDigits };
}

/** Returns the number of decimal places of `value`, without trailing zeros. */
export function countDecimals(value) {
  return Big(value).toFixed().split('.')[1]?.length ?? 0;
}

/** Returns the exact product of two decimal strings, as a decimal string. */
export function calculateTotal(quantity, unitPrice) {
  return Big(quantity).times(unitPrice).toFixed();
}

/** Returns -1, 0 or 1 as the decimal `left` is below, equal to or above `right`. */
export function compareDecimals(left, right) {
  return Big(left).cmp(right);
}
