const CATALOGUE = { member: 'aigerim@example.com', link: 'ortak://catalogue' };

async function searchFor(page, text) {
  const response = page.waitForResponse(/\/(products|companies)\?.*q=/);
  await page.getByRole('searchbox').fill(text);
  await page.keyboard.press('Enter');
  await response;
}

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export default [
  {
    ...CATALOGUE,
    name: 'start',
    async prepare({ page, t }) {
      for (const text of ['0802', 'mermer', 'хлопок']) {
        await searchFor(page, text);
      }
      await pressButton(page, t('common.clear'));
      await page.getByText(t('catalogue.recent.title')).waitFor();
    },
  },
  {
    ...CATALOGUE,
    name: 'sectors',
    height: 1100,
    prepare: ({ page, t }) => pressButton(page, t('catalogue.sectors.showAll', { total: 22 })),
  },
  { ...CATALOGUE, name: 'products', prepare: ({ page }) => searchFor(page, 'хлопок') },
  {
    ...CATALOGUE,
    name: 'companies',
    async prepare({ page, t }) {
      await pressButton(page, t('reference.sectors.textiles'));
      await page.getByRole('tab', { name: t('catalogue.tabs.companies') }).click();
    },
  },
  {
    ...CATALOGUE,
    name: 'filters',
    async prepare({ page, t }) {
      await pressButton(page, t('catalogue.filters.title'));
      await page
        .getByRole('button', { name: t('reference.countries.AZ') })
        .first()
        .click();
    },
  },
  { ...CATALOGUE, name: 'not-found', prepare: ({ page }) => searchFor(page, 'Vanadium') },
  { name: 'saved', member: 'aigerim@example.com', link: 'ortak://saved-products' },
  { name: 'saved-empty', member: 'Selin Aydın', link: 'ortak://saved-products' },
];
