import { createMemberWithoutProfile } from '../../../e2e/support';
import { createOrganisation } from '../../../e2e/support/network';
import { createSupplier } from '../../../e2e/support/trade';

async function createSoleAdmin() {
  const member = await createSupplier();
  await createOrganisation(member);
  return member;
}

async function openDeletion({ page, t }) {
  await page.getByRole('tab', { name: t('navigation.tabs.Profile') }).click();
  await page.getByRole('button', { name: t('deletion.entry') }).click();
}

async function openConfirmation({ page, t }) {
  await openDeletion({ page, t });
  await page.getByRole('button', { name: t('deletion.submit') }).click();
}

export default [
  { name: 'sole-admin', member: createSoleAdmin, height: 1400, prepare: openDeletion },
  { name: 'confirmation', member: 'elif@example.com', prepare: openConfirmation },
  { name: 'onboarding-entry', member: createMemberWithoutProfile, height: 1200 },
];
