import fc from 'fast-check';

import { convertAmount, formatRate, getCrossRate, getDailyChange } from './rates';

test('a cross rate is the ratio of the two USD rates', () => {
  expect(getCrossRate({ TRY: 40, AZN: 1.7 }, 'TRY', 'AZN')).toBe(0.0425);
});

test.each([
  [44.12, 44.03, 0.2],
  [39, 40, -2.5],
  [40, 40, 0],
])('a rate of %d after %d is a change of %d per cent', (today, yesterday, expected) => {
  const snapshot = { rates: { USD: 1, TRY: today }, yesterdayRates: { USD: 1, TRY: yesterday } };

  expect(getDailyChange(snapshot, 'USD', 'TRY')).toBe(expected);
});

test('the change is null without rates for yesterday', () => {
  expect(
    getDailyChange({ rates: { USD: 1, TRY: 40 }, yesterdayRates: null }, 'USD', 'TRY'),
  ).toBeNull();
});

test('converting there and back returns the amount', () => {
  const rate = fc.double({ min: 0.01, max: 100_000, noNaN: true });
  const amount = fc.double({ min: 0.0001, max: 1e12, noNaN: true });

  fc.assert(
    fc.property(amount, fc.record({ A: rate, B: rate }), (value, rates) => {
      const returned = convertAmount(convertAmount(value, rates, 'A', 'B'), rates, 'B', 'A');
      expect(Math.abs(returned / value - 1)).toBeLessThan(1e-8);
    }),
    { seed: 1 },
  );
});

test.each([
  [44.12, '44.1200'],
  [0.50452, '0.5045'],
  [0.086172, '0.08617'],
  [0.00356094, '0.003561'],
  [0.0000807103, '0.00008071'],
  [12390.456, '12,390.46'],
])('the rate %d is shown as %s', (rate, expected) => {
  expect(formatRate(rate, 'en')).toBe(expected);
});
