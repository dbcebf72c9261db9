export const productRoutes = [
  {
    name: 'ProductDetail',
    path: 'products/:productId',
    getComponent: () => require('./ProductDetailScreen').ProductDetailScreen,
  },
  {
    name: 'ProductEditor',
    getComponent: () => require('./ProductEditorScreen').ProductEditorScreen,
  },
];
