export const moderationRoutes = [
  {
    name: 'Moderation',
    path: 'moderation',
    getComponent: () => require('./ModerationScreen').ModerationScreen,
  },
  { name: 'ModerationQueue', getComponent: () => require('./QueueScreen').QueueScreen },
  {
    name: 'VerificationCase',
    path: 'moderation/verifications/:caseId',
    getComponent: () => require('./cases/VerificationCaseScreen').VerificationCaseScreen,
  },
  {
    name: 'CertificateCase',
    path: 'moderation/certificates/:caseId',
    getComponent: () => require('./cases/CertificateCaseScreen').CertificateCaseScreen,
  },
  {
    name: 'OrganisationCase',
    path: 'moderation/organisations/:caseId',
    getComponent: () => require('./cases/OrganisationCaseScreen').OrganisationCaseScreen,
  },
  {
    name: 'ReportCase',
    path: 'moderation/reports/:caseId',
    getComponent: () => require('./cases/ReportCaseScreen').ReportCaseScreen,
  },
  {
    name: 'SuspendedMembers',
    path: 'moderation/suspensions',
    getComponent: () => require('./SuspendedMembersScreen').SuspendedMembersScreen,
  },
  {
    name: 'DecisionLog',
    path: 'moderation/decisions',
    getComponent: () => require('./DecisionLogScreen').DecisionLogScreen,
  },
];
