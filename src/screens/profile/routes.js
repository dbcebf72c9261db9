export const profileRoutes = [
  { name: 'EditProfile', getComponent: () => require('./EditProfileScreen').EditProfileScreen },
  {
    name: 'BlockedMembers',
    getComponent: () => require('./BlockedMembersScreen').BlockedMembersScreen,
  },
  { name: 'About', getComponent: () => require('./AboutScreen').AboutScreen },
];
