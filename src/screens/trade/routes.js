export const tradeRoutes = [
  {
    name: 'RequestEditor',
    path: 'new-request',
    getComponent: () => require('./RequestEditorScreen').RequestEditorScreen,
  },
  {
    name: 'RequestDetail',
    path: 'requests/:requestId',
    getComponent: () => require('./RequestDetailScreen').RequestDetailScreen,
  },
  {
    name: 'OfferEditor',
    getComponent: () => require('./OfferEditorScreen').OfferEditorScreen,
  },
  {
    name: 'OfferThread',
    path: 'offers/:offerId',
    getComponent: () => require('./OfferThreadScreen').OfferThreadScreen,
  },
];
