export const dealRoutes = [
  {
    name: 'OfferComparison',
    path: 'requests/:requestId/comparison',
    getComponent: () => require('./OfferComparisonScreen').OfferComparisonScreen,
  },
];
