import fc from 'fast-check';

import { calculateTotal, compareDecimals, parseDecimal } from './decimals';
import { formatNumber } from './numberFormat';

describe('parseDecimal', () => {
  test.each([
    ['4,75', '4.75'],
    ['4.75', '4.75'],
    ['1.250,50', '1250.50'],
    ['1 250,50', '1250.50'],
    ['1\u00A0250,50', '1250.50'],
    ['1,250.50', '1250.50'],
    ['0,125', '0.125'],
    ['1250.500', '1250.500'],
    ['1.250.000', '1250000'],
    ['12 000', '12000'],
    [' 007 ', '7'],
    [',5', '0.5'],
    ['5,', '5'],
  ])('reads %j as %s', (text, value) => {
    expect(parseDecimal(text)).toEqual({ status: 'valid', value });
  });

  test.each(['1.250', '1,250'])('returns both readings of %s', text => {
    expect(parseDecimal(text)).toEqual({ status: 'ambiguous', readings: ['1250', '1.25'] });
  });

  test.each(['-5', '1e9', 'NaN', 'Infinity', '.', '1.2.3', '12,34.5', '1 2', '5 kg'])(
    'refuses %j',
    text => {
      expect(parseDecimal(text)).toEqual({ status: 'invalid' });
    },
  );

  test('reports blank text as empty', () => {
    expect(parseDecimal('  ')).toEqual({ status: 'empty' });
  });

  test('reads back any price as formatted in any language', () => {
    const prices = fc.nat().map(cents => `${Math.floor(cents / 100)}.${cents % 10}${cents % 7}`);
    fc.assert(
      fc.property(prices, fc.constantFrom('tr', 'az', 'ru', 'en'), (price, language) => {
        expect(parseDecimal(formatNumber(price, language, { minDecimals: 2 })).value).toBe(price);
      }),
      { seed: 1 },
    );
  });
});

test('calculateTotal has no floating-point error', () => {
  expect(calculateTotal('3', '0.10')).toBe('0.3');
});

test('compareDecimals compares values, not text', () => {
  expect(compareDecimals('9.5', '10')).toBe(-1);
});
