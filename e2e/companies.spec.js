import path from 'node:path';

import {
  createMember,
  createUniqueName,
  expect,
  getTranslator,
  getVisibleText,
  pickFiles,
  test,
} from './support';
import { createCompany, createProduct, joinTeam } from './support/companies';

const PHOTO_PATHS = ['denim_fabric.jpg', 'cotton_yarn.jpg'].map(name =>
  path.join(__dirname, '../dev/demo_media', name),
);

const t = getTranslator('en');

const getButton = (page, name) => page.getByRole('button', { name });
const getTextbox = (page, name) => page.getByRole('textbox', { name });
const getMenuItem = (page, name) => page.getByRole('menuitem', { name });

async function createSeller() {
  const admin = await createMember();
  const company = await createCompany(admin);
  return { admin, company, product: await createProduct(admin) };
}

test('acceptance 02: a new company shows its product with two photos, and no badge', async ({
  openApp,
}) => {
  const companyName = createUniqueName('Dokuma');
  const page = await openApp(await createMember());

  await page.getByRole('tab', { name: t('navigation.tabs.Profile') }).click();
  await getButton(page, t('profile.createCompany')).click();
  await getTextbox(page, t('companies.fields.name')).fill(companyName);
  await getButton(page, t('companies.editor.create')).click();
  await getButton(page, t('profile.myCompany')).click();

  await getButton(page, t('products.add')).click();
  await getButton(page, t('common.photos.add')).click();
  await pickFiles(getMenuItem(page, t('common.uploads.choosePhoto')), PHOTO_PATHS);
  await expect(getButton(page, 'Photo 2 of 2').first()).toBeVisible();
  await getTextbox(page, t('products.fields.title')).fill('Denim fabric, 12 oz');
  await getTextbox(page, t('products.facts.moq')).fill('1000');
  await getButton(page, t('products.fields.unit')).click();
  await page.getByText(t('reference.units.metre'), { exact: true }).click();
  await getButton(page, t('common.save')).click();

  await expect(getButton(page, 'Denim fabric, 12 oz')).toBeVisible();
  await expect(page.getByRole('heading', { name: companyName })).toBeVisible();
  await expect(getButton(page, t('verification.badge.label'))).toHaveCount(0);

  await getButton(page, 'Denim fabric, 12 oz').click();
  await expect(getVisibleText(page, '1 / 2')).toBeVisible();
});

test('a hidden product moves to Hidden and is unavailable to a buyer', async ({ openApp }) => {
  const { admin, company, product } = await createSeller();
  const adminPage = await openApp(admin, { link: `ortak://companies/${company.id}` });

  await getButton(adminPage, product.title).click();
  await getButton(adminPage, t('products.hide')).click();
  await expect(getVisibleText(adminPage, t('products.hiddenNotice'))).toBeVisible();
  await getButton(adminPage, t('common.back')).click();
  await expect(getVisibleText(adminPage, t('products.empty.admin.title'))).toBeVisible();
  await getButton(adminPage, t('products.statuses.hidden')).click();
  await expect(getButton(adminPage, product.title)).toBeVisible();

  const buyerPage = await openApp(await createMember(), { link: `ortak://products/${product.id}` });
  await expect(getVisibleText(buyerPage, t('common.states.unavailable'))).toBeVisible();
});

test('an invited member joins from the notification and appears on the team', async ({
  openApp,
}) => {
  const { admin, company } = await createSeller();
  const invitee = await createMember();
  const inviteePage = await openApp(invitee);
  const adminPage = await openApp(admin, { link: `ortak://companies/${company.id}/team` });

  await getButton(adminPage, t('companies.invite.action')).click();
  await adminPage.getByRole('searchbox').fill(invitee.name);
  await expect(getVisibleText(adminPage, admin.name)).toHaveCount(0);
  await getButton(adminPage, invitee.name).click();
  await getMenuItem(adminPage, t('companies.invite.withRole.member')).click();
  await inviteePage.getByTestId('system-notification').click();
  await getButton(inviteePage, /^Join$/).click();

  await expect(inviteePage.getByRole('heading', { name: company.name })).toBeVisible();
  const memberMenuLabel = t('companies.team.memberActions', { name: invitee.name });
  await expect(getButton(adminPage, memberMenuLabel)).toBeVisible();
});

test('the last admin leaves after appointing a colleague', async ({ openApp }) => {
  const { admin, company } = await createSeller();
  const colleague = await createMember();
  await joinTeam(colleague, { company, admin });
  const page = await openApp(admin, { link: `ortak://companies/${company.id}/team` });

  await getButton(page, t('companies.team.memberActions', { name: colleague.name })).click();
  await getMenuItem(page, t('companies.team.assignRole.admin')).click();
  await page.getByTestId('confirm-button').click();
  await expect(getVisibleText(page, t('companies.team.roleChanged'))).toBeVisible();
  await getButton(page, t('companies.leave.action')).click();
  await page.getByTestId('confirm-button').click();

  await page.getByRole('tab', { name: t('navigation.tabs.Profile') }).click();
  await expect(getButton(page, t('profile.createCompany'))).toBeVisible();
});

test('submitted documents make the company pending', async ({ openApp }) => {
  const { admin, company } = await createSeller();
  const page = await openApp(admin, { link: `ortak://companies/${company.id}` });

  await getButton(page, t('verification.submitDocuments')).click();
  await getButton(page, t('verification.statuses.none.action')).click();
  await getTextbox(page, t('verification.fields.taxNumber')).fill('123 456 7890');
  await getButton(page, t('common.uploads.addFile')).click();
  await pickFiles(getMenuItem(page, t('common.uploads.chooseFile')), PHOTO_PATHS[0]);
  await getButton(page, t('verification.submit')).click();

  const pendingTitle = t('verification.statuses.pending.title');
  await expect(page.getByRole('heading', { name: pendingTitle })).toBeVisible();
  await expect(getVisibleText(page, '1234567890')).toBeVisible();
});
