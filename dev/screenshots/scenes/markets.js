const MARKETS = { member: 'elif@example.com', link: 'ortak://markets' };

export default [
  { ...MARKETS, name: 'rates', height: 1100 },
  {
    ...MARKETS,
    name: 'chart-touched',
    member: 'aigerim@example.com',
    async prepare({ page, t }) {
      const { x, y } = await page.getByRole('img', { name: t('markets.chart') }).boundingBox();
      const session = await page.context().newCDPSession(page);
      const touchPoints = [{ x: x + 120, y: y + 60 }];
      await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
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
