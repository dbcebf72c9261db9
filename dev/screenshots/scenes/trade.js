import { createMember, pressControl } from '../../../e2e/support';

const BUYER = 'aigerim@example.com';
const SUPPLIER = 'elif@example.com';

function openSegment(segment, stage) {
  return async ({ page, t }) => {
    await pressControl(page, 'tab', t('navigation.tabs.Trade'));
    await pressControl(page, 'tab', t(`trade.segments.${segment}`));
    if (stage) {
      await pressControl(page, 'button', t(`trade.stages.${stage}`));
    }
  };
}

function pressButtons(...keys) {
  return async ({ page, t }) => {
    for (const key of keys) {
      await pressControl(page, 'button', t(key));
    }
  };
}

/** Returns a scene's `link` to the first record of a list that satisfies `isExpected`. */
function linkTo(path, stage, isExpected = () => true) {
  return async ({ api }) => {
    const { items } = await api.get(path, { stage });
    return `ortak://${path.split('/')[1]}/${items.find(isExpected).id}`;
  };
}

const linkToNegotiation = linkTo('/requests', 'active', request => request.isYourTurn);
const linkToOpenMatch = linkTo('/requests/incoming', 'active', request => !request.match.offerId);

function linkToFirstOffer(stage) {
  return async ({ api }) => {
    const { items } = await api.get('/requests', { stage });
    const { id } = items.find(request => request.progress.offerCount > 0);
    return `ortak://offers/${(await api.get(`/requests/${id}`)).offers[0].id}`;
  };
}

export default [
  { name: 'my-requests', member: BUYER, prepare: openSegment('requests') },
  { name: 'drafts', member: BUYER, prepare: openSegment('requests', 'draft') },
  { name: 'incoming', member: SUPPLIER, prepare: openSegment('incoming') },
  { name: 'my-offers', member: SUPPLIER, prepare: openSegment('offers') },
  { name: 'incoming-empty', member: createMember, prepare: openSegment('incoming') },
  {
    name: 'draft-editor',
    member: BUYER,
    height: 1500,
    async prepare(context) {
      await openSegment('requests', 'draft')(context);
      await pressControl(context.page, 'button', '500');
    },
  },
  {
    name: 'editor-errors',
    member: createMember,
    link: 'ortak://new-request',
    prepare: pressButtons('trade.actions.publish'),
  },
  { name: 'request', member: BUYER, link: linkToNegotiation, height: 1200 },
  {
    name: 'request-unmatched',
    member: BUYER,
    link: linkTo('/requests', 'active', request => request.progress.matchCount === 0),
  },
  { name: 'request-expired', member: BUYER, link: linkTo('/requests', 'ended') },
  {
    name: 'extension',
    member: BUYER,
    link: linkTo('/requests', 'ended'),
    prepare: pressButtons('trade.actions.extend'),
  },
  { name: 'request-for-supplier', member: SUPPLIER, link: linkToOpenMatch },
  {
    name: 'offer-form',
    member: SUPPLIER,
    link: linkToOpenMatch,
    height: 1150,
    prepare: pressButtons('trade.actions.offer'),
  },
  { name: 'thread', member: BUYER, link: linkToFirstOffer('active') },
  {
    name: 'counter-form',
    member: BUYER,
    link: linkToFirstOffer('active'),
    prepare: pressButtons('trade.actions.counter'),
  },
  {
    name: 'accept',
    member: BUYER,
    link: linkToFirstOffer('active'),
    prepare: pressButtons('trade.actions.accept'),
  },
  { name: 'thread-awarded', member: BUYER, link: linkToFirstOffer('awarded') },
  { name: 'thread-lost', member: SUPPLIER, link: linkTo('/offers', 'ended') },
  {
    name: 'thread-waiting',
    member: SUPPLIER,
    link: linkTo('/offers', 'active', offer => !offer.isYourTurn),
  },
  { name: 'unavailable', member: BUYER, link: 'ortak://requests/999999' },
];
