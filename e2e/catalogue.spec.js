import { randomInt } from 'node:crypto';

import { createMember, createUniqueName, expect, getVisibleText, test } from './support';
import { chooseDay } from './support/calendar';
import { createCompany, createProduct } from './support/companies';

const CATALOGUE_LINK = 'ortak://catalogue';

function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true });
}

async function createAdmin(profile) {
  const member = await createMember(profile);
  await createCompany(member);
  return member;
}

test('a buyer finds a product, requests an offer, and the seller has it under Incoming', async ({
  openApp,
}) => {
  const seller = await createAdmin({ sectors: ['furniture'] });
  const code = createUniqueName('').trim();
  const { title } = await createProduct(seller, { title: `Şezlong ${code}` });
  const page = await openApp(await createAdmin({ country: 'KZ', city: 'Almaty' }));

  await getControl(page, 'tab', 'Trade').click();
  await getControl(page, 'button', 'Catalogue').click();
  await page.getByRole('searchbox').fill(`${code} шезл`);
  await expect(getVisibleText(page, 'New products')).toBeHidden();
  await getVisibleText(page, title).click();
  await getControl(page, 'button', 'Request an offer').click();
  await getControl(page, 'button', 'Deadline').click();
  await chooseDay(page, 3);
  await getControl(page, 'button', 'Publish').click();
  await expect(getVisibleText(page, 'Request published')).toBeVisible();

  const sellerPage = await openApp(seller);
  await sellerPage.getByRole('tab', { name: 'Trade' }).click();
  await sellerPage.getByRole('tab', { name: 'Incoming' }).click();
  await expect(getVisibleText(sellerPage, title)).toBeVisible();
});

test('the worker makes a Turkish title searchable in Russian', async ({ openApp }) => {
  const seller = await createAdmin({ language: 'tr' });
  const hsCode = `5205${randomInt(10_000_000, 100_000_000)}`;
  const { title } = await createProduct(seller, { title: 'Penye pamuk ipliği, Ne 30/1', hsCode });
  const buyer = await createMember({ language: 'ru' });
  const q = `хлопок ${hsCode}`;
  const countMatches = async () => (await buyer.api.get('/products', { q })).items.length;
  await expect.poll(countMatches, { timeout: 45_000 }).toBe(1);
  const page = await openApp(buyer, { link: CATALOGUE_LINK });

  await page.getByRole('searchbox').fill(q);

  await expect(getVisibleText(page, 'Новые товары')).toBeHidden();
  await expect(getVisibleText(page, title)).toBeVisible();
});

test('a product saved on its page is listed in the profile', async ({ openApp }) => {
  const product = await createProduct(await createAdmin());
  const page = await openApp(await createMember(), { link: `ortak://products/${product.id}` });

  await getControl(page, 'button', 'Save product').click();
  await getControl(page, 'button', 'Back').click();
  await getControl(page, 'tab', 'Profile').click();
  await getVisibleText(page, 'Saved products').click();

  await expect(getVisibleText(page, product.title)).toBeVisible();
});

test('a list that does not fill the screen pages past empty pages', async ({ openApp }) => {
  const seller = await createAdmin();
  const [first, last] = [await createProduct(seller), await createProduct(seller)];
  const pageByCursor = {
    first: { items: [first], nextCursor: 'a' },
    a: { items: [], nextCursor: 'b' },
    b: { items: [], nextCursor: 'c' },
    c: { items: [last], nextCursor: null },
  };
  const page = await openApp(await createMember(), { link: CATALOGUE_LINK });
  await page.route(/\/products\?.*q=/, route => {
    const cursor = new URL(route.request().url()).searchParams.get('cursor');
    return route.fulfill({ json: pageByCursor[cursor ?? 'first'] });
  });

  await page.getByRole('searchbox').fill('denim');

  await expect(getVisibleText(page, 'New products')).toBeHidden();
  await expect(getVisibleText(page, last.title)).toBeVisible();
});
