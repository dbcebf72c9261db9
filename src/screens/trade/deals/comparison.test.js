import { compareOffers, sortEntries } from './comparison';

const SNAPSHOT = { rates: { USD: 1, KZT: 500, TRY: 40 } };
const TERMS = {
  unitPrice: '5',
  currency: 'USD',
  total: '50',
  quantity: '10',
  leadTimeDays: 10,
  incoterm: 'FCA',
  incotermLocation: '',
};

function createRequest(...offerTerms) {
  const offers = offerTerms.map(({ status = 'sent', ...terms }, index) => ({
    id: String(index + 1),
    status,
    latestRevision: { ...TERMS, ...terms },
  }));
  return { currency: 'USD', targetPrice: '5', offers };
}

function getMarks({ allEntries }, mark) {
  return allEntries.map(entry => entry[mark]);
}

const KZT_AND_USD = createRequest({ unitPrice: '2000', currency: 'KZT' }, { unitPrice: '5' });

test('2,000 KZT is lower than 5 USD at 500 KZT per USD', () => {
  expect(getMarks(compareOffers(KZT_AND_USD, SNAPSHOT), 'isLowest')).toEqual([true, false]);
});

test('the difference from the target uses the converted price', () => {
  expect(getMarks(compareOffers(KZT_AND_USD, SNAPSHOT), 'targetDifference')).toEqual([-20, 0]);
});

test('without rates nothing is ranked across currencies', () => {
  expect(getMarks(compareOffers(KZT_AND_USD, undefined), 'isLowest')).toEqual([false, false]);
});

test('without rates offers in one foreign currency are still ranked', () => {
  const request = createRequest(
    { unitPrice: '100', currency: 'TRY' },
    { unitPrice: '90', currency: 'TRY' },
  );

  expect(getMarks(compareOffers(request, undefined), 'isLowest')).toEqual([false, true]);
});

test('a withdrawn offer is not the lowest', () => {
  const request = createRequest(
    { unitPrice: '1', status: 'withdrawn' },
    { unitPrice: '2' },
    { unitPrice: '3' },
  );

  expect(getMarks(compareOffers(request, SNAPSHOT), 'isLowest')).toEqual([false, true, false]);
});

test('the shortest lead time is the fastest', () => {
  const request = createRequest({ leadTimeDays: 21 }, { leadTimeDays: 9 });

  expect(getMarks(compareOffers(request, SNAPSHOT), 'isFastest')).toEqual([false, true]);
});

test('equal offers get no mark', () => {
  expect(getMarks(compareOffers(createRequest({}, {}), SNAPSHOT), 'isLowest')).toEqual([
    false,
    false,
  ]);
});

test.each([
  [{ incoterm: 'DAP' }, 'hasDifferentIncoterms'],
  [{ incotermLocation: 'Bursa' }, 'hasDifferentIncoterms'],
  [{ quantity: '20' }, 'hasDifferentQuantities'],
])('an offer with %o is flagged by %s', (terms, flag) => {
  expect(compareOffers(createRequest({}, terms), SNAPSHOT)[flag]).toBe(true);
});

test('totals are sorted after conversion', () => {
  const request = createRequest({ total: '50' }, { total: '1000', currency: 'TRY' });

  const entries = sortEntries(compareOffers(request, SNAPSHOT).standingEntries, 'total');

  expect(entries.map(entry => entry.total)).toEqual(['25', '50']);
});
