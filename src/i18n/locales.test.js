import fs from 'node:fs';
import path from 'node:path';

import * as reference from '../api/generated/reference';
import { translations } from './i18n';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const LITERAL_KEY_PATTERN = /(?:\bt\(\s*'|i18nKey=")([\w.-]+)['"]/g;

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

const getTexts = language => flattenTexts(translations[language]);
const getBaseKey = key => key.replace(PLURAL_SUFFIX_PATTERN, '');

const englishKeys = new Set(getTexts('en').map(([key]) => key));

/** A key that merely ends in `_other`, such as a code, has no `_one` beside it. */
function isPluralKey(key) {
  return englishKeys.has(`${getBaseKey(key)}_one`);
}

function getExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return new Set(
    [...englishKeys].flatMap(key =>
      isPluralKey(key) ? pluralCategories.map(form => `${getBaseKey(key)}_${form}`) : key,
    ),
  );
}

/** Returns `key: placeholder` entries. The forms of a plural key count together. */
function getPlaceholders(language) {
  return new Set(
    getTexts(language).flatMap(([key, text]) =>
      [...text.matchAll(/{{\s*(\w+)|<(\w+)>/g)].map(
        ([, variable, tag]) => `${getBaseKey(key)}: ${variable ?? tag}`,
      ),
    ),
  );
}

function getDifferences(actual, expected) {
  return {
    missing: [...expected].filter(entry => !actual.has(entry)),
    extra: [...actual].filter(entry => !expected.has(entry)),
  };
}

function getLiteralKeys() {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(file => file.endsWith('.js') && !file.endsWith('.test.js'))
    .map(file => fs.readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .flatMap(source => [...source.matchAll(LITERAL_KEY_PATTERN)].map(([, key]) => key));
}

describe.each(reference.LANGUAGES)('the %s locale', language => {
  test('has the English keys, with each of its own plural forms', () => {
    const keys = new Set(getTexts(language).map(([key]) => key));

    expect(getDifferences(keys, getExpectedKeys(language))).toEqual({ missing: [], extra: [] });
  });

  test('has the English placeholders and tags', () => {
    expect(getDifferences(getPlaceholders(language), getPlaceholders('en'))).toEqual({
      missing: [],
      extra: [],
    });
  });

  test('has no blank text', () => {
    expect(getTexts(language).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test('each literal key in src/ exists', () => {
  const keys = getLiteralKeys();

  expect(keys).toContain('common.back');
  expect(keys.filter(key => !englishKeys.has(key) && !englishKeys.has(`${key}_one`))).toEqual([]);
});

test.each([
  ['countries', reference.COUNTRIES],
  ['currencies', reference.CURRENCIES],
  ['incoterms', reference.INCOTERMS],
  ['languages', reference.LANGUAGES],
  ['sectors', reference.SECTORS],
  ['units', reference.UNITS],
  ['unitSymbols', reference.UNITS],
])('reference.%s has a label for each code of the API', (listName, codes) => {
  expect(Object.keys(translations.en.reference[listName]).sort()).toEqual([...codes].sort());
});
