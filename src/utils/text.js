const HS_CODE_PATTERN = /^(\d{4}|\d{6,12})$/;

/** Letters that Unicode does not decompose into a base letter and a diacritic. */
const BASE_LETTERS = { ı: 'i', ə: 'e' };

/** Returns the initials of the first two words, upper-cased by the rules of `language`. */
export function getInitials(name, language) {
  const usesDottedCapitalI = language === 'tr' || language === 'az';
  return name
    .split(/\s+/)
    .map(word => [...word].find(character => /[\p{L}\d]/u.test(character)))
    .filter(Boolean)
    .slice(0, 2)
    .map(letter => (usesDottedCapitalI && letter === 'i' ? 'İ' : letter.toUpperCase()))
    .join('');
}

function normalizeText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ıə]/g, letter => BASE_LETTERS[letter]);
}

/** Returns whether `text` contains `query`, ignoring case and diacritics. */
export function containsText(text, query) {
  return normalizeText(text).includes(normalizeText(query.trim()));
}

/** Joins the parts that are not empty: `Bursa · Textiles`. */
export function joinParts(parts, separator = ' · ') {
  return parts.filter(Boolean).join(separator);
}

/** Returns the digits of an HS heading, subheading or national code, or null if it is none. */
export function parseHsCode(text) {
  const digits = text.replace(/[\s.-]/g, '');
  return HS_CODE_PATTERN.test(digits) ? digits : null;
}

/** Formats stored HS code digits: `080222` gives `0802.22`. */
export function formatHsCode(digits) {
  return [digits.slice(0, 4), ...(digits.slice(4).match(/\d{1,2}/g) ?? [])].join('.');
}
