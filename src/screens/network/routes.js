export const networkRoutes = [
  {
    name: 'BusinessCard',
    path: 'users/:userId',
    getComponent: () => require('./BusinessCardScreen').BusinessCardScreen,
  },
  { name: 'ScanCard', getComponent: () => require('./ScanCardScreen').ScanCardScreen },
  {
    name: 'Connections',
    path: 'connections',
    getComponent: () => require('./ConnectionsScreen').ConnectionsScreen,
  },
  {
    name: 'Invitations',
    path: 'invitations',
    getComponent: () => require('./InvitationsScreen').InvitationsScreen,
  },
];
