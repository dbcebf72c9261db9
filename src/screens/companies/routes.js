export const companyRoutes = [
  {
    name: 'Showcase',
    path: 'companies/:companyId',
    getComponent: () => require('./ShowcaseScreen').ShowcaseScreen,
  },
  {
    name: 'CompanyEditor',
    getComponent: () => require('./CompanyEditorScreen').CompanyEditorScreen,
  },
  {
    name: 'Team',
    path: 'companies/:companyId/team',
    getComponent: () => require('./team/TeamScreen').TeamScreen,
  },
  {
    name: 'InviteTeamMember',
    getComponent: () => require('./team/InviteTeamMemberScreen').InviteTeamMemberScreen,
  },
  {
    name: 'TeamInvitations',
    path: 'team-invitations',
    getComponent: () => require('./team/TeamInvitationsScreen').TeamInvitationsScreen,
  },
];
