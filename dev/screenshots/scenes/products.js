const ADMIN = 'elif@example.com';
const BUYER = 'aigerim@example.com';

const getProductLink =
  q =>
  async ({ api }) =>
    `ortak://products/${(await api.get('/products', { q })).items[0].id}`;

const getShowcaseLink = ({ member }) => `ortak://companies/${member.companyId}`;

async function getHiddenProductLink({ api, member }) {
  const { items } = await api.get(`/companies/${member.companyId}/products`, { status: 'hidden' });
  return `ortak://products/${items[0].id}`;
}

export default [
  { name: 'detail', member: BUYER, link: getProductLink('Malatya kayısı numara') },
  {
    name: 'detail-translated',
    member: BUYER,
    loadsPerLanguage: true,
    // A product in the reader's own language has no translation.
    link: scene =>
      getProductLink(scene.member.language === 'az' ? 'Malatya kayısı' : 'fındıq ləpəsi')(scene),
    prepare: ({ page, t }) => page.getByRole('button', { name: t('translation.show') }).click(),
  },
  {
    name: 'photo-viewer',
    member: BUYER,
    link: getProductLink('Malatya kayısı numara'),
    prepare: ({ page }) => page.getByRole('button', { name: / 1 / }).first().click(),
  },
  { name: 'detail-hidden', member: ADMIN, link: getHiddenProductLink },
  {
    name: 'editor',
    member: ADMIN,
    link: getProductLink('denim indigo'),
    height: 1600,
    prepare: ({ page, t }) => page.getByRole('button', { name: t('common.edit') }).click(),
  },
  {
    name: 'editor-errors',
    member: ADMIN,
    link: getShowcaseLink,
    height: 1600,
    async prepare({ page, t }) {
      await page.getByRole('button', { name: t('products.add') }).click();
      await page.getByRole('textbox', { name: t('products.fields.hsCode') }).fill('08');
      await page.getByLabel(t('products.fields.priceMin')).fill('5');
      await page.getByLabel(t('products.fields.priceMax')).fill('4');
      await page.getByRole('button', { name: t('common.save') }).click();
    },
  },
];
