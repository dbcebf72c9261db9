import Big from 'big.js';

import { formatDelivery } from './TermsFacts';

/**
 * Returns the change of the unit price in percent as a decimal string, or null if there is none or
 * the currencies differ.
 */
export function calculatePriceChange(revision, previous) {
  if (previous?.currency !== revision.currency || previous.unitPrice === revision.unitPrice) {
    return null;
  }
  return Big(revision.unitPrice).div(previous.unitPrice).minus(1).times(100).toFixed();
}

function formatTerms(revision, unit, formatters) {
  return {
    quantity: formatters.formatQuantity(revision.quantity, unit),
    delivery: formatDelivery(revision),
    leadTime: formatters.formatDayCount(revision.leadTimeDays),
    paymentTerms: revision.paymentTerms,
    validUntil: revision.validUntil ? formatters.formatDate(revision.validUntil) : '',
  };
}

/**
 * Returns each term but the price as `{text, previousText}`. `previousText` is null unless the term
 * changed, and either text is empty where a revision leaves the term out.
 */
export function compareTerms(revision, previous, unit, formatters) {
  const previousTexts = formatTerms(previous ?? revision, unit, formatters);
  return Object.fromEntries(
    Object.entries(formatTerms(revision, unit, formatters)).map(([name, text]) => [
      name,
      { text, previousText: previousTexts[name] === text ? null : previousTexts[name] },
    ]),
  );
}
