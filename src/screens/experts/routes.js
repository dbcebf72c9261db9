export const expertRoutes = [
  {
    name: 'Experts',
    path: 'experts',
    getComponent: () => require('./ExpertsScreen').ExpertsScreen,
  },
  {
    name: 'Expert',
    path: 'experts/:userId',
    getComponent: () => require('./ExpertScreen').ExpertScreen,
  },
  {
    name: 'ExpertApplication',
    path: 'expert-application',
    getComponent: () => require('./ExpertApplicationScreen').ExpertApplicationScreen,
  },
];
