import { createMember, signInDemoMember } from '../../../e2e/support';
import { createCompany, joinTeam } from '../../../e2e/support/companies';

const ADMIN = 'elif@example.com';
const BUYER = 'aigerim@example.com';

const getOwnLink =
  (suffix = '') =>
  async ({ api }) =>
    `ortak://companies/${(await api.get('/users/me')).companyId}${suffix}`;

const getSupplierLink = async () => getOwnLink()(await signInDemoMember(ADMIN));

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

const selectTab =
  tab =>
  ({ page, t }) =>
    page.getByRole('tab', { name: t(`companies.tabs.${tab}`) }).click();

async function createFounder() {
  const member = await createMember({ name: 'Cem Karaca', city: 'Denizli' });
  const company = await createCompany(member, { name: 'Pamukkale Ev Tekstili' });
  return { ...member, company };
}

async function createAdminWithTeam() {
  const admin = await createFounder();
  const { company } = admin;
  await joinTeam(await createMember({ name: 'Seda Arslan' }), { company, admin });
  const invitee = await createMember({ name: 'Камила Рахимова', country: 'UZ' });
  await admin.api.post(`/companies/${company.id}/invitations`, { userId: invitee.id });
  return admin;
}

export default [
  { name: 'showcase', member: BUYER, link: getSupplierLink },
  { name: 'showcase-about', member: BUYER, link: getSupplierLink, prepare: selectTab('about') },
  { name: 'showcase-team', member: BUYER, link: getSupplierLink, prepare: selectTab('team') },
  {
    name: 'showcase-scrolled',
    member: BUYER,
    link: getSupplierLink,
    prepare: ({ page }) =>
      page.getByText('El dokuması yün kilim').evaluate(element => element.scrollIntoView()),
  },
  {
    name: 'showcase-badge',
    member: BUYER,
    link: getSupplierLink,
    prepare: ({ page, t }) => pressButton(page, t('verification.badge.label')),
  },
  { name: 'showcase-admin', member: ADMIN, link: getOwnLink() },
  { name: 'showcase-new', member: createFounder, link: getOwnLink() },
  { name: 'showcase-unavailable', member: BUYER, link: 'ortak://companies/999999' },
  {
    name: 'showcase-loading',
    member: BUYER,
    link: getSupplierLink,
    isLoading: true,
    beforeLoad: page => page.route(/\/companies\/\d+/, () => {}),
    prepare: ({ page }) => page.getByRole('progressbar').waitFor(),
  },
  {
    name: 'editor',
    member: ADMIN,
    link: getOwnLink(),
    height: 1400,
    prepare: ({ page, t }) => pressButton(page, t('common.edit')),
  },
  { name: 'team', member: createAdminWithTeam, link: getOwnLink('/team') },
  {
    name: 'team-invite',
    member: ADMIN,
    link: getOwnLink('/team'),
    async prepare({ page, t }) {
      await pressButton(page, t('companies.invite.action'));
      await page.getByRole('searchbox').fill('mur');
      await page.getByRole('button', { name: 'Murat Öztürk' }).click();
    },
  },
  {
    name: 'team-close-company',
    member: createFounder,
    link: getOwnLink('/team'),
    prepare: ({ page, t }) => pressButton(page, t('companies.leave.action')),
  },
  { name: 'invitations', member: 'resad@example.com', link: 'ortak://team-invitations' },
  { name: 'invitations-empty', member: 'selin@example.com', link: 'ortak://team-invitations' },
];
