export const catalogueRoutes = [
  {
    name: 'Catalogue',
    path: 'catalogue',
    getComponent: () => require('./CatalogueScreen').CatalogueScreen,
  },
  {
    name: 'SavedProducts',
    path: 'saved-products',
    getComponent: () => require('./SavedProductsScreen').SavedProductsScreen,
  },
];
