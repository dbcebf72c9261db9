import { createUniqueName, expect, getVisibleText, openLink, test } from './support';
import { createBuyer, createSupplier, publishRequest, submitOffer } from './support/trade';

async function searchMembers(page, name) {
  await page.getByRole('tab', { name: 'Network' }).click();
  const reply = page.waitForResponse(/\/users\?.*q=/);
  await page.getByRole('searchbox').filter({ visible: true }).fill(name);
  await reply;
}

test('acceptance 12: a deleted member leaves search and their revisions show "Deleted member"', async ({
  openApp,
}) => {
  const supplier = await createSupplier({ name: createUniqueName('Murat') });
  const buyer = await createBuyer();
  const request = await publishRequest(buyer, { preferredCompanyId: supplier.company.id });
  const offer = await submitOffer(supplier, request, { note: 'Samples ship on Monday.' });
  const buyerPage = await openApp(buyer);
  await searchMembers(buyerPage, supplier.name);
  await expect(getVisibleText(buyerPage, supplier.name)).toBeVisible();

  const page = await openApp(supplier);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Request account deletion' }).click();
  await expect(page.getByText(/so the company closes/)).toBeVisible();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(getVisibleText(page, 'Your account is deleted')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeHidden();

  await buyerPage.reload();
  await searchMembers(buyerPage, supplier.name);
  await expect(getVisibleText(buyerPage, 'Nothing found')).toBeVisible();
  await openLink(buyerPage, `ortak://offers/${offer.id}`);
  const revision = buyerPage.getByTestId('revision-1');
  await expect(revision).toContainText('Deleted member');
  await expect(revision).toContainText('Samples ship on Monday.');
});
