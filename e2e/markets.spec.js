import { createApiClient, createMember, expect, getVisibleText, openLink, test } from './support';

test('acceptance 10: Markets shows the cached snapshot offline, with its time', async ({
  openApp,
}) => {
  await createApiClient().post('/dev/rates');
  const member = await createMember();
  await member.api.patch('/users/me', { baseCurrency: 'AZN' });
  const page = await openApp(member);
  const ratesReply = page.waitForResponse('**/rates');
  await page.getByRole('tab', { name: 'Discover' }).waitFor();
  await openLink(page, 'ortak://markets');
  const { rates } = await (await ratesReply).json();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('getRates'));

  // The restart proves that the rates come from the device's store. Only the page itself still loads.
  await page.route('**/rates**', route => route.abort());
  await page.reload();
  await page.getByRole('tab', { name: 'Discover' }).waitFor();
  await page.context().setOffline(true);
  await openLink(page, 'ortak://markets');

  await expect(getVisibleText(page, /^As of /)).toBeVisible();
  await expect(page.getByRole('button', { name: /^TRY .*Turkish lira/ })).toContainText(
    (rates.AZN / rates.TRY).toPrecision(4),
  );
});
