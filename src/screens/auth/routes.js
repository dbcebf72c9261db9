export const authRoutes = [
  { name: 'SignIn', getComponent: () => require('./SignInScreen').SignInScreen },
  { name: 'VerifyCode', getComponent: () => require('./VerifyCodeScreen').VerifyCodeScreen },
];

export const webPageRoute = {
  name: 'WebPage',
  getComponent: () => require('./WebPageScreen').WebPageScreen,
};
