export const deleteAccountRoute = {
  name: 'DeleteAccount',
  getComponent: () => require('./DeleteAccountScreen').DeleteAccountScreen,
};
