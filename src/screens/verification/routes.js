export const verificationRoutes = [
  {
    name: 'Verification',
    path: 'companies/:companyId/verification',
    getComponent: () => require('./VerificationScreen').VerificationScreen,
  },
  {
    name: 'VerificationEditor',
    getComponent: () => require('./VerificationEditorScreen').VerificationEditorScreen,
  },
];
