import { createClientId } from './clientId';
import { containsText, formatHsCode, getInitials, parseHsCode } from './text';

test.each([
  ['ilker işık', 'tr', 'İİ'],
  ['ilker işık', 'en', 'II'],
  ['əli məmmədov', 'az', 'ƏM'],
  ['Нурлан Асанов Бекович', 'ru', 'НА'],
  ['📦 «Alatau» Trade', 'en', 'AT'],
])('the initials of %s in %s are %s', (name, language, expected) => {
  expect(getInitials(name, language)).toBe(expected);
});

test.each([
  ['İPLİK', 'iplik'],
  ['İplik', 'IPLIK'],
  ['Işık', 'isik'],
  ['Gəncə', 'gence'],
  ['Текстиль', 'ТЕКС'],
])('containsText finds in %s the query %s', (text, query) => {
  expect(containsText(text, query)).toBe(true);
});

test('containsText treats pattern characters as text', () => {
  expect(containsText('Food', '.*')).toBe(false);
});

test.each(['0802.22', '0802 22', '080222'])('parseHsCode reads %s as 080222', text => {
  expect(parseHsCode(text)).toBe('080222');
});

test.each(['08', '0802AB', '0802220000001'])('parseHsCode refuses %s', text => {
  expect(parseHsCode(text)).toBeNull();
});

test.each([
  ['080222', '0802.22'],
  ['080222000011', '0802.22.00.00.11'],
])('formatHsCode shows %s as %s', (digits, expected) => {
  expect(formatHsCode(digits)).toBe(expected);
});

test('createClientId returns a version 4 UUID', () => {
  expect(createClientId()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});
