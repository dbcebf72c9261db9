export const marketRoutes = [
  {
    name: 'Markets',
    path: 'markets',
    getComponent: () => require('./MarketsScreen').MarketsScreen,
  },
];
