import { createApiClient, createPhoneNumber, expect, getAuthCode, test } from './support';

const api = createApiClient();

test('preview page shows a sent code', async ({ page }) => {
  const phone = createPhoneNumber();
  await page.goto('/');

  await api.post('/auth/code', { phone });

  const codeItem = page.getByRole('listitem').filter({ hasText: phone });
  await expect(codeItem).toContainText(await getAuthCode(phone));
});

test('selecting a demo login signs the app in as that member', async ({ page }) => {
  const [login] = await api.get('/dev/logins');
  await page.goto('/');
  const accountResponse = page.waitForResponse('**/users/me');

  await page.getByRole('button', { name: login.name }).click();

  expect(await (await accountResponse).json()).toMatchObject({ phone: login.phone });
});
