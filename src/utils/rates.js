import Big from 'big.js';

import { formatNumber } from './numberFormat';

// `rates` is a snapshot's map of currency to units per USD.

const STALE_AFTER_MS = 24 * 60 * 60 * 1000;
const SIGNIFICANT_DIGITS = 4;

/** Returns the units of `to` for one unit of `from`. */
export function getCrossRate(rates, from, to) {
  return Number(convertAmount(1, rates, from, to));
}

/** Converts a decimal string, without rounding it for display. */
export function convertAmount(amount, rates, from, to) {
  return Big(amount).times(rates[to]).div(rates[from]).toFixed();
}

/** Returns the 24 h change of a cross rate in per cent, to 2 decimals, or null without yesterday's rates. */
export function getDailyChange({ rates, yesterdayRates }, from, to) {
  if (!yesterdayRates) {
    return null;
  }
  const today = getCrossRate(rates, from, to);
  const yesterday = getCrossRate(yesterdayRates, from, to);
  return Big(((today - yesterday) / yesterday) * 100)
    .round(2)
    .toNumber();
}

export function getSnapshotDate({ timestamp }) {
  return new Date(timestamp * 1000);
}

export function isSnapshotStale(snapshot) {
  return Date.now() - getSnapshotDate(snapshot) > STALE_AFTER_MS;
}

/** Formats a rate with `decimals` places, or more where a small rate needs them for four significant digits. */
export function formatRate(rate, language, decimals = 4) {
  const decimalCount = Math.max(rate >= 1000 ? 2 : decimals, SIGNIFICANT_DIGITS - 1 - Big(rate).e);
  return formatNumber(rate, language, { minDecimals: decimalCount, maxDecimals: decimalCount });
}
