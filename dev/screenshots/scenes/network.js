import { createMember, pressControl, signInDemoMember } from '../../../e2e/support';
import { createOrganisation } from '../../../e2e/support/network';

const BUYER = 'aigerim@example.com';
const SUPPLIER = 'elif@example.com';
const EXPERT = 'resad@example.com';

/** Returns a scene's `prepare` that presses each `[role, translation key]` in turn. */
function pressControls(...controls) {
  return async ({ page, t }) => {
    for (const [role, key] of controls) {
      await pressControl(page, role, t(key));
    }
  };
}

/** Returns a scene's `link` to the first record that a search of `path` for `q` finds. */
function linkToResult(path, q, suffix = '') {
  return async ({ api }) => {
    const [record] = (await api.get(path, { q })).items;
    return `ortak:/${path}/${record.id ?? record.userId}${suffix}`;
  };
}

function linkToCard(email) {
  return async () => `ortak://users/${(await signInDemoMember(email)).id}`;
}

function searchMembers(text) {
  return async ({ page, t }) => {
    await pressControl(page, 'tab', t('navigation.tabs.Network'));
    await page.getByRole('searchbox', { name: t('network.searchPlaceholder') }).fill(text);
    await page.waitForResponse(/\/users\?/);
  };
}

const NETWORK_TAB = ['tab', 'navigation.tabs.Network'];
const SCAN_BUTTON = ['button', 'network.scan.title'];

export default [
  { name: 'overview', member: BUYER, prepare: pressControls(NETWORK_TAB) },
  { name: 'overview-empty', member: createMember, prepare: pressControls(NETWORK_TAB) },
  { name: 'search', member: BUYER, prepare: searchMembers('tekstil') },
  { name: 'connections', member: SUPPLIER, link: 'ortak://connections' },
  { name: 'invitations', member: SUPPLIER, link: 'ortak://invitations' },
  { name: 'card', member: BUYER, link: linkToResult('/users', 'leyla') },
  { name: 'card-invitation', member: BUYER, link: linkToResult('/users', 'nurlan asanov') },
  { name: 'card-connected', member: BUYER, link: linkToCard(EXPERT) },
  { name: 'card-own', member: SUPPLIER, link: linkToCard(SUPPLIER) },
  {
    name: 'scan',
    member: BUYER,
    permissions: ['camera'],
    prepare: pressControls(NETWORK_TAB, SCAN_BUTTON),
  },
  { name: 'scan-denied', member: BUYER, prepare: pressControls(NETWORK_TAB, SCAN_BUTTON) },
  { name: 'experts', member: BUYER, link: 'ortak://experts' },
  { name: 'expert', member: BUYER, link: linkToResult('/experts', 'Rəşad'), height: 1000 },
  { name: 'expert-application', member: createMember, link: 'ortak://expert-application' },
  { name: 'expert-certified', member: EXPERT, link: 'ortak://expert-application', height: 1100 },
  { name: 'organisations', member: BUYER, link: 'ortak://organisations' },
  { name: 'organisation', member: BUYER, link: linkToResult('/organisations', 'uludag') },
  { name: 'organisation-admin', member: SUPPLIER, link: linkToResult('/organisations', 'uludag') },
  {
    name: 'organisation-pending',
    member: createMember,
    link: async ({ api }) => {
      const values = { name: 'Girne Chamber of Exporters', kind: 'chamber', country: 'CY-N' };
      return `ortak://organisations/${(await createOrganisation({ api }, values)).id}`;
    },
  },
  {
    name: 'organisation-members',
    member: SUPPLIER,
    link: linkToResult('/organisations', 'uludag', '/members'),
  },
  {
    name: 'organisation-requests',
    member: SUPPLIER,
    link: linkToResult('/organisations', 'uludag', '/join-requests'),
  },
  {
    name: 'organisation-editor',
    member: BUYER,
    link: 'ortak://organisations',
    prepare: pressControls(['button', 'organisations.create']),
  },
];
