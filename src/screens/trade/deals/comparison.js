import Big from 'big.js';

import { compareDecimals, convertAmount } from '../../../utils';
import { formatDelivery } from '../TermsFacts';

const DECLINED_STATUSES = ['rejected', 'withdrawn'];

/**
 * @typedef {object} ComparedOffer
 * @property {import('../../../api/generated/types').OfferSummary} offer
 * @property {string | null} unitPrice In the request's currency; null without a rate.
 * @property {string | null} total Likewise.
 * @property {number} leadTimeDays
 * @property {number | null} targetDifference Per cent above the target price.
 * @property {boolean} isLowest
 * @property {boolean} isFastest
 */

function convertToCurrency(amount, terms, currency, snapshot) {
  if (terms.currency === currency) {
    return amount;
  }
  return snapshot ? convertAmount(amount, snapshot.rates, terms.currency, currency) : null;
}

function convertOffer(offer, { currency, targetPrice }, snapshot) {
  const terms = offer.latestRevision;
  const unitPrice = convertToCurrency(terms.unitPrice, terms, currency, snapshot);
  return {
    offer,
    unitPrice,
    total: convertToCurrency(terms.total, terms, currency, snapshot),
    leadTimeDays: terms.leadTimeDays,
    targetDifference:
      unitPrice && targetPrice && Big(unitPrice).div(targetPrice).minus(1).times(100).toNumber(),
  };
}

function countDistinct(values) {
  return new Set(values).size;
}

/** Returns the entry's figure for ranking by `key`. Without a rate it is the original amount. */
function getRankValue(entry, key) {
  return entry[key] ?? entry.offer.latestRevision[key];
}

/** Returns the entries with the smallest `key`, or none if all are equal. */
function findBest(entries, key) {
  const best = entries.filter(entry =>
    entries.every(
      other => compareDecimals(getRankValue(entry, key), getRankValue(other, key)) <= 0,
    ),
  );
  return best.length < entries.length ? best : [];
}

/**
 * Converts the request's offers to its currency and marks the best of those that still stand.
 *
 * @param {import('../../../api/generated/types').TradeRequest} request
 * @param {object} [snapshot] The rate snapshot, if there is one.
 */
export function compareOffers(request, snapshot) {
  const converted = request.offers.map(offer => convertOffer(offer, request, snapshot));
  const standing = converted.filter(({ offer }) => !DECLINED_STATUSES.includes(offer.status));
  const terms = standing.map(({ offer }) => offer.latestRevision);
  const canRankPrices =
    Boolean(snapshot) || countDistinct(terms.map(({ currency }) => currency)) <= 1;
  const lowest = canRankPrices ? findBest(standing, 'unitPrice') : [];
  const fastest = findBest(standing, 'leadTimeDays');
  const markEntry = entry => ({
    ...entry,
    isLowest: lowest.includes(entry),
    isFastest: fastest.includes(entry),
  });
  return {
    allEntries: converted.map(markEntry),
    standingEntries: standing.map(markEntry),
    canRankPrices,
    hasOtherCurrencies: request.offers.some(
      offer => offer.latestRevision.currency !== request.currency,
    ),
    hasDifferentIncoterms:
      countDistinct(terms.map(revision => formatDelivery(revision).toLowerCase())) > 1,
    hasDifferentQuantities: countDistinct(terms.map(({ quantity }) => quantity)) > 1,
  };
}

/** @param {'unitPrice' | 'total' | 'leadTimeDays'} key */
export function sortEntries(entries, key) {
  return [...entries].sort((left, right) =>
    compareDecimals(getRankValue(left, key), getRankValue(right, key)),
  );
}
