const MARKETS = { member: 'elif@example.com', link: 'ortak://markets' };

export default [
  { ...MARKETS, name: 'rates', height: 1100 },
  {
    ...MARKETS,
    name: 'chart-touched',
    member: 'aigerim@example.com',
    async prepare({ page, t }) {
      await page.getByRole('img', { name: t('markets.chart') }).hover();
      await page.mouse.down();
    },
  },
  {
    ...MARKETS,
    name: 'offline',
    async prepare({ page, t }) {
      await page.getByRole('img', { name: t('markets.chart') }).waitFor();
      await page.context().setOffline(true);
    },
  },
];
