import { getFormatters } from '../hooks';
import { addDays, getDaysUntil } from './dates';

const english = getFormatters('en');
const russian = getFormatters('ru');

const withPlainSpaces = text => text.replace(/\u00A0/g, ' ');

describe('numbers', () => {
  test.each([
    ['en', '3.2000', 'USD', '$3.20'],
    ['en', '0.3', 'USD', '$0.30'],
    ['en', '0.0125', 'EUR', '€0.0125'],
    ['en', '36600.0000', 'USD', '$36,600'],
    ['en', '39400', 'UZS', '39,400 UZS'],
    ['en', '999999999999.9999', 'KZT', '₸999,999,999,999.9999'],
    ['tr', '1250.5', 'TRY', '₺1.250,50'],
    ['az', '4.1', 'AZN', '4,10 ₼'],
    ['ru', '12000', 'RUB', '12 000 ₽'],
  ])('%s formats %s %s as %s', (language, amount, currency, expected) => {
    expect(withPlainSpaces(getFormatters(language).formatMoney(amount, currency))).toBe(expected);
  });

  test('an approximate amount is rounded and marked', () => {
    const text = english.formatMoney(18739199.7, 'KZT', { approximate: true, useCode: true });

    expect(withPlainSpaces(text)).toBe('≈ 18,739,200 KZT');
  });

  test.each([
    ['3', '3.6', '$3.00–3.60'],
    ['4700', '5300', '$4,700–5,300'],
    ['5', '5.00', '$5.00'],
    [null, '5', '$5.00'],
    [null, null, null],
  ])('the price range from %s to %s is %s', (minimum, maximum, expected) => {
    expect(english.formatPriceRange(minimum, maximum, 'USD')).toBe(expected);
  });

  test.each([
    ['en', 1733766, 1912242, '₸1.73–1.91M'],
    ['ru', 950000, 12400000, '0,95–12,4 млн ₸'],
    ['en', 133376, 999999, '₸133,376–999,999'],
  ])('%s formats the compact range from %s to %s as %s', (language, minimum, maximum, expected) => {
    const { formatPriceRange } = getFormatters(language);

    const text = formatPriceRange(minimum, maximum, 'KZT', { compact: true });

    expect(withPlainSpaces(text)).toBe(expected);
  });

  test.each([
    ['en', 0.21, '+0.21%'],
    ['en', -0.001, '0.00%'],
    ['tr', -0.08, '−%0,08'],
  ])('%s formats the change %s as %s', (language, value, expected) => {
    expect(getFormatters(language).formatPercent(value, { decimals: 2, signed: true })).toBe(
      expected,
    );
  });

  test.each([
    ['12000.000', 'metre', '12,000 m'],
    ['1', 'piece', '1 pc'],
    ['500', 'piece', '500 pcs'],
  ])('the quantity %s %s is %s', (quantity, unit, expected) => {
    expect(english.formatQuantity(quantity, unit)).toBe(expected);
  });

  test.each([
    [430_080, '420 КБ'],
    [2_516_582, '2,4 МБ'],
  ])('%i bytes are %s', (byteCount, expected) => {
    expect(russian.formatFileSize(byteCount)).toBe(expected);
  });
});

describe('dates', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 12, 0) }));
  afterEach(() => jest.useRealTimers());

  test.each([
    ['2027-01-16', '16 Jan'],
    ['2026-12-31', '31 Dec 2026'],
  ])('the date %s is %s', (date, expected) => {
    expect(english.formatDate(date)).toBe(expected);
  });

  test.each([
    ['2027-01-10T09:12:00', '09:12'],
    ['2027-01-09T23:59:00', 'Yesterday'],
    ['2027-01-08T10:00:00', 'Friday'],
    ['2027-01-03T10:00:00', '3 Jan'],
  ])('a list shows %s as %s', (time, expected) => {
    expect(english.formatListTime(time)).toBe(expected);
  });

  test.each([
    ['2027-01-10T12:00:30', 'Только что'],
    ['2027-01-10T10:00:00', '2 ч назад'],
    ['2027-01-01T10:00:00', '1 янв.'],
  ])('the relative time of %s is %s', (time, expected) => {
    expect(russian.formatRelativeTime(time)).toBe(expected);
  });

  test.each([
    [0, 'Последний день'],
    [1, 'Остался 1 день'],
    [3, 'Осталось 3 дня'],
    [11, 'Осталось 11 дней'],
    [21, 'Остался 21 день'],
  ])('a deadline in %i days is %s', (dayCount, expected) => {
    expect(russian.formatDaysLeft(addDays(Date.now(), dayCount))).toBe(expected);
  });

  test('getDaysUntil counts calendar days, not periods of 24 hours', () => {
    expect(getDaysUntil('2027-01-11T00:01:00')).toBe(1);
  });

  test.each([
    [42.9, '0:42'],
    [252, '4:12'],
    [3723, '1:02:03'],
  ])('%d seconds are %s', (seconds, expected) => {
    expect(english.formatDuration(seconds)).toBe(expected);
  });
});

describe('formatCallDuration', () => {
  test.each([
    [59, '59 s'],
    [60, '1 min'],
    [252, '4 min'],
  ])('formats %i seconds as %s', (seconds, expected) => {
    expect(english.formatCallDuration(seconds)).toBe(expected);
  });
});
