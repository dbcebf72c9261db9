import { randomInt } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import {
  createApiClient,
  createMember,
  expect,
  getTranslator,
  getVisibleText,
  test,
} from './support';
import { chooseDay } from './support/calendar';
import { createCompany, createProduct } from './support/companies';
import { createBuyer, createSupplier, submitOffer } from './support/trade';

const t = getTranslator('ru');

// About 3.40, 3.00 and 3.20 USD at the fake provider's rates, so the largest figure is the lowest price.
const TERMS_IN_THREE_CURRENCIES = [
  { unitPrice: '150', currency: 'TRY' },
  { unitPrice: '37200', currency: 'UZS' },
  { unitPrice: '3.2', currency: 'USD' },
];

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true });
}

async function createTurkishSeller(hsCode) {
  const seller = await createMember({ language: 'tr' });
  const company = await createCompany(seller);
  const product = await createProduct(seller, { title: 'Penye pamuk ipliği, Ne 30/1', hsCode });
  return { ...seller, company, product };
}

test('a buyer who reads only Russian goes from a Turkish product to the PDF record', async ({
  openApp,
}) => {
  await createApiClient().post('/dev/rates');
  const hsCode = `5205${randomInt(10_000_000, 100_000_000)}`;
  const suppliers = [
    await createTurkishSeller(hsCode),
    await createSupplier(),
    await createSupplier(),
  ];
  const [turkishSeller, uzbekSeller, dollarSeller] = suppliers;
  const buyer = await createBuyer({ language: 'ru' });
  const q = `хлопок ${hsCode}`;
  const countMatches = async () => (await buyer.api.get('/products', { q })).items.length;
  await expect.poll(countMatches, { timeout: 45_000 }).toBe(1);
  const page = await openApp(buyer, { link: 'ortak://catalogue' });

  await test.step('finds the product by a Russian word and reads it translated', async () => {
    const searchReply = page.waitForResponse(reply => reply.url().includes(hsCode));
    await page.getByRole('searchbox').fill(q);
    await searchReply;
    await getVisibleText(page, turkishSeller.product.title).first().click();
    await getButton(page, t('translation.show')).click();
    await expect(getVisibleText(page, /пряжа/i)).toBeVisible();
  });

  await test.step('requests offers, and receives them in three currencies', async () => {
    await getButton(page, t('companies.requestOffer')).click();
    await getButton(page, t('trade.fields.deadline')).click();
    await chooseDay(page, 3, t);
    await getButton(page, t('trade.actions.publish')).click();
    await expect(getVisibleText(page, t('trade.done.publish'))).toBeVisible();
    const [request] = (await buyer.api.get('/requests', { stage: 'active' })).items;
    for (const [index, supplier] of suppliers.entries()) {
      await submitOffer(supplier, request, TERMS_IN_THREE_CURRENCIES[index]);
    }
    await expect(getVisibleText(page, '3 предложения')).toBeVisible();
  });

  await test.step('sees them ranked by converted price', async () => {
    await getButton(page, t('deals.compare')).click();
    await expect(
      page.getByRole('heading', { name: /^Tekstil/ }).filter({ visible: true }),
    ).toHaveText([uzbekSeller, dollarSeller, turkishSeller].map(({ company }) => company.name));
  });

  await test.step('accepts the lowest', async () => {
    await getButton(page, t('deals.openOffer')).first().click();
    await getButton(page, t('trade.actions.accept')).click();
    await getButton(page, t('trade.confirm.accept.button')).last().click();
    await expect(getVisibleText(page, t('trade.done.accept')).first()).toBeVisible();
  });

  await test.step('gets the record', async () => {
    const download = page.waitForEvent('download');
    await getButton(page, t('deals.shareRecord')).click();
    const content = await readFile(await (await download).path(), 'latin1');
    expect(content).toMatch(/^%PDF-[^]*\/Lang \(ru\)/);
  });
});
