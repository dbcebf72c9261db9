import path from 'node:path';

import {
  createMember,
  createModerator,
  expect,
  getTranslator,
  getVisibleText,
  openLink,
  pickFiles,
  test,
} from './support';
import { createCompany, createProduct } from './support/companies';
import { sendMessages } from './support/messaging';
import { findReportCaseLink } from './support/moderation';

const DOCUMENT_PATH = path.join(__dirname, 'files/tax_certificate.pdf');

const t = getTranslator('en');

const getButton = (page, name) => page.getByRole('button', { name });
const getMenuItem = (page, name) => page.getByRole('menuitem', { name });

async function submitReport(page) {
  await getMenuItem(page, t('moderation.report.action')).click();
  await page.getByRole('radio', { name: t('moderation.reasons.fraud') }).click();
  await page.getByTestId('submit-button').click();
  await expect(getVisibleText(page, t('moderation.report.sent'))).toBeVisible();
}

async function submitReason(page, reason) {
  await page.getByRole('textbox', { name: t('moderation.reason.label') }).fill(reason);
  await page.getByTestId('submit-button').click();
}

test('acceptance 03: a company uploads a PDF, is pending, and has the badge once approved', async ({
  openApp,
}) => {
  const admin = await createMember();
  const company = await createCompany(admin);
  const adminPage = await openApp(admin, { link: `ortak://companies/${company.id}` });
  const badge = getButton(adminPage, t('verification.badge.label'));

  await getButton(adminPage, t('verification.submitDocuments')).click();
  await getButton(adminPage, t('verification.statuses.none.action')).click();
  await adminPage.getByLabel(t('verification.fields.taxNumber')).fill('1234567890');
  await getButton(adminPage, t('common.uploads.addFile')).click();
  await pickFiles(getMenuItem(adminPage, t('common.uploads.chooseFile')), DOCUMENT_PATH);
  await getButton(adminPage, t('verification.submit')).click();
  const pendingTitle = t('verification.statuses.pending.title');
  await expect(adminPage.getByRole('heading', { name: pendingTitle })).toBeVisible();
  await getButton(adminPage, t('common.back')).click();
  await expect(adminPage.getByRole('heading', { name: company.name })).toBeVisible();
  await expect(badge).toHaveCount(0);

  const moderatorPage = await openApp(await createModerator());
  await moderatorPage.getByRole('tab', { name: t('navigation.tabs.Profile') }).click();
  await getButton(moderatorPage, t('moderation.title')).click();
  await getButton(moderatorPage, t('moderation.queues.descriptions.verification')).click();
  await getButton(moderatorPage, company.name).click();
  await getButton(moderatorPage, 'tax_certificate.pdf').click();
  await getButton(moderatorPage, t('common.close')).click();
  await getButton(moderatorPage, t('moderation.approve.action')).click();
  await moderatorPage.getByTestId('submit-button').click();

  await expect(badge).toBeVisible();
  await expect(getVisibleText(moderatorPage, t('moderation.queues.oldestFirst'))).toBeVisible();
  await expect(getButton(moderatorPage, company.name)).toHaveCount(0);
});

test('a reported product is removed, and its seller is told why', async ({ openApp }) => {
  const [seller, moderator] = await Promise.all([createMember(), createModerator()]);
  await createCompany(seller);
  const product = await createProduct(seller);
  const buyerPage = await openApp(await createMember(), { link: `ortak://products/${product.id}` });
  await getButton(buyerPage, t('common.moreActions')).click();
  await submitReport(buyerPage);
  await seller.api.patch(`/products/${product.id}`, { title: 'Edited after the report' });

  const link = await findReportCaseLink(moderator, 'product', product.id);
  const moderatorPage = await openApp(moderator, { link });
  await expect(getVisibleText(moderatorPage, product.title)).toBeVisible();
  await getButton(moderatorPage, t('moderation.uphold.action')).click();
  await submitReason(moderatorPage, 'The brand is counterfeit.');

  await expect(buyerPage.getByTestId('system-notification')).toContainText('upheld');
  const sellerPage = await openApp(seller, { link: 'ortak://notifications' });
  await expect(getVisibleText(sellerPage, 'The brand is counterfeit.')).toBeVisible();
});

test('a received message is reported from its menu', async ({ openApp }) => {
  const [sender, recipient] = await Promise.all([createMember(), createMember()]);
  await sendMessages(sender, recipient, ['Pay the deposit to my personal card']);
  const page = await openApp(recipient, { link: `ortak://chats/${sender.id}` });

  await page.getByTestId('message-bubble').click({ delay: 800 });

  await submitReport(page);
});

test('a member who is suspended from their card is signed out, and can be restored', async ({
  openApp,
}) => {
  const member = await createMember();
  const memberPage = await openApp(member);
  const page = await openApp(await createModerator(), { link: `ortak://users/${member.id}` });

  await getButton(page, t('common.moreActions')).click();
  await getMenuItem(page, t('moderation.suspend.action')).click();
  await submitReason(page, 'Repeated spam.');
  await expect(memberPage.getByRole('tab', { name: t('navigation.tabs.Profile') })).toHaveCount(0);

  await openLink(page, 'ortak://moderation/suspensions');
  await getButton(page, `${t('moderation.lift.submit')}: ${member.name}`).click();
  await submitReason(page, 'Appeal accepted.');
  await expect(getVisibleText(page, member.name)).toHaveCount(0);
});
