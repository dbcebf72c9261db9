import { getErrorMessage, getFieldErrorMessage, i18n } from '.';

test('Russian has three plural forms on an engine without Intl.PluralRules', () => {
  delete Intl.PluralRules;
  jest.isolateModules(() => {
    const t = require('./i18n').i18n.getFixedT('ru');

    const texts = [1, 3, 11, 21].map(count => t('common.dates.dayCount', { count }));

    expect(texts).toEqual(['1 день', '3 дня', '11 дней', '21 день']);
  });
});

test("markup and translation syntax in a member's text stay text", () => {
  const name = '<b>A&B</b> $t(common.back) {{name}}';

  expect(i18n.t('common.removeItem', { name })).toBe(`Remove: ${name}`);
});

test("getErrorMessage finds a code in a domain's namespace and fills in its details", () => {
  i18n.addResource('en', 'translation', 'trade.errors.sample_code', 'At most {{limit}}.');

  expect(getErrorMessage({ code: 'sample_code', details: { limit: 50 } })).toBe('At most 50.');
});

test('getErrorMessage rounds the retry delay up to minutes', () => {
  const error = { code: 'rate_limited', details: { retryAfterSeconds: 61 } };

  expect(getErrorMessage(error)).toContain('2 min');
});

test('getErrorMessage never shows the technical message of an unknown code', () => {
  const error = { code: 'internal_error', message: 'Internal server error.' };

  expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
});

test('getFieldErrorMessage names the limit', () => {
  expect(getFieldErrorMessage({ code: 'too_long', limit: 120 })).toBe('Use at most 120 characters');
});
