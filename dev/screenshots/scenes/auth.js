export default [{ name: 'sign-in' }];
