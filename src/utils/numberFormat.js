import Big from 'big.js';

import { countDecimals } from './decimals';

// Intl.NumberFormat differs between engines and converts to floating point, so the four
// notations are stated here.
const NO_BREAK_SPACE = '\u00A0';

const MILLION = 1_000_000;

const NOTATIONS = {
  en: { group: ',', decimal: '.', million: 'M', isSymbolFirst: true },
  tr: {
    group: '.',
    decimal: ',',
    million: `${NO_BREAK_SPACE}Mn`,
    isSymbolFirst: true,
    isPercentSignFirst: true,
  },
  az: { group: '.', decimal: ',', million: `${NO_BREAK_SPACE}mln`, isSymbolFirst: false },
  ru: {
    group: NO_BREAK_SPACE,
    decimal: ',',
    million: `${NO_BREAK_SPACE}млн`,
    isSymbolFirst: false,
  },
};

const CURRENCY_SYMBOLS = { USD: '$', EUR: '€', TRY: '₺', AZN: '₼', KZT: '₸', RUB: '₽' };

/**
 * Formats a decimal string or a number. Without options it is exact, without trailing zeros.
 *
 * @param {string | number} value
 * @param {string} language
 * @param {{minDecimals?: number, maxDecimals?: number, grouped?: boolean}} [options]
 */
export function formatNumber(value, language, options = {}) {
  const { minDecimals = 0, maxDecimals, grouped = true } = options;
  const { group, decimal } = NOTATIONS[language];
  const number = maxDecimals === undefined ? Big(value) : Big(value).round(maxDecimals);
  const decimalCount = Math.max(minDecimals, countDecimals(number));
  const [integer, fraction] = number.abs().toFixed(decimalCount).split('.');
  const sign = number.lt(0) ? '−' : '';
  const integerText = grouped ? integer.replace(/\B(?=(\d{3})+$)/g, group) : integer;
  return sign + integerText + (fraction ? decimal + fraction : '');
}

/**
 * Formats a value that is already in per cent: 0.21 gives `0.21%`.
 *
 * @param {{decimals?: number, signed?: boolean}} [options] `signed` adds a plus sign.
 */
export function formatPercent(value, language, { decimals = 1, signed = false } = {}) {
  const number = Big(value).round(decimals);
  const digits = formatNumber(number.abs(), language, { minDecimals: decimals });
  const positiveSign = signed && number.gt(0) ? '+' : '';
  const sign = number.lt(0) ? '−' : positiveSign;
  return NOTATIONS[language].isPercentSignFirst ? `${sign}%${digits}` : `${sign}${digits}%`;
}

function roundApproximateAmount(amount) {
  if (Big(amount).gte(1000)) {
    return Big(amount).round(0);
  }
  return Big(amount).gte(1) ? Big(amount).round(2) : Big(amount).prec(2);
}

function formatFullValues(values, language) {
  const areLargeIntegers = values.every(value => value.gte(100) && countDecimals(value) === 0);
  return values
    .map(value => formatNumber(value, language, { minDecimals: areLargeIntegers ? 0 : 2 }))
    .join('–');
}

function formatMillions(values, language) {
  const texts = values.map(value => formatNumber(value.div(MILLION).prec(3), language));
  return texts.join('–') + NOTATIONS[language].million;
}

function formatAmounts(amounts, currency, language, options = {}) {
  const { approximate = false, compact = false, useCode = false } = options;
  const values = amounts.map(approximate ? roundApproximateAmount : amount => Big(amount));
  const isInMillions = compact && values.at(-1).gte(MILLION);
  const digits = isInMillions
    ? formatMillions(values, language)
    : formatFullValues(values, language);
  const symbol = useCode ? undefined : CURRENCY_SYMBOLS[currency];
  const text =
    symbol && NOTATIONS[language].isSymbolFirst
      ? symbol + digits
      : digits + NO_BREAK_SPACE + (symbol ?? currency);
  return approximate ? `≈${NO_BREAK_SPACE}${text}` : text;
}

/**
 * @typedef {object} MoneyOptions
 * @property {boolean} [approximate] Rounds a converted amount and prefixes it with `≈`.
 * @property {boolean} [compact] From one million, writes three significant digits: `$1.73M`.
 * @property {boolean} [useCode] Writes `KZT` in place of `₸`.
 */

/**
 * Formats an exact amount: `$3.20`, `$36,600`, `3,20 $`, `39,400 UZS`.
 *
 * @param {MoneyOptions} [options]
 */
export function formatMoney(amount, currency, language, options) {
  return formatAmounts([amount], currency, language, options);
}

/**
 * Formats `$3.00–3.60`, or one amount if the bounds are equal or one is null. Null without both.
 *
 * @param {MoneyOptions} [options]
 */
export function formatPriceRange(minimum, maximum, currency, language, options) {
  const bounds = [minimum, maximum].filter(bound => bound !== null && bound !== undefined);
  if (bounds.length === 0) {
    return null;
  }
  const isSingleAmount = Big(bounds[0]).eq(bounds.at(-1));
  return formatAmounts(isSingleAmount ? [bounds[0]] : bounds, currency, language, options);
}
