export const organisationRoutes = [
  {
    name: 'Organisations',
    path: 'organisations',
    getComponent: () => require('./OrganisationsScreen').OrganisationsScreen,
  },
  {
    name: 'Organisation',
    path: 'organisations/:organisationId',
    getComponent: () => require('./OrganisationScreen').OrganisationScreen,
  },
  {
    name: 'OrganisationEditor',
    getComponent: () => require('./OrganisationEditorScreen').OrganisationEditorScreen,
  },
  {
    name: 'OrganisationMembers',
    path: 'organisations/:organisationId/members',
    getComponent: () => require('./OrganisationMembersScreen').OrganisationMembersScreen,
  },
  {
    name: 'JoinRequests',
    path: 'organisations/:organisationId/join-requests',
    getComponent: () => require('./JoinRequestsScreen').JoinRequestsScreen,
  },
];
