export const onboardingRoutes = [
  { name: 'Onboarding', getComponent: () => require('./OnboardingScreen').OnboardingScreen },
];

export const companyPromptRoute = {
  name: 'CompanyPrompt',
  getComponent: () => require('./CompanyPromptScreen').CompanyPromptScreen,
};
