/** The tile of each category of decision. All but `suspension` have a queue. */
export const CATEGORY_TILES = {
  verification: { icon: 'check-decagram-outline', tone: 'info' },
  certificate: { icon: 'certificate-outline', tone: 'secondary' },
  organisation: { icon: 'bank-outline', tone: 'primary' },
  report: { icon: 'flag-outline', tone: 'warning' },
  suspension: { icon: 'account-lock-outline', tone: 'neutral' },
};

export const CASE_ROUTE_BY_CATEGORY = {
  verification: 'VerificationCase',
  certificate: 'CertificateCase',
  organisation: 'OrganisationCase',
  report: 'ReportCase',
};

export const QUEUE_CATEGORIES = Object.keys(CASE_ROUTE_BY_CATEGORY);

export const TARGET_ICONS = {
  post: 'post-outline',
  story: 'motion-play-outline',
  product: 'package-variant-closed',
  company: 'storefront-outline',
  member: 'account-outline',
  message: 'message-text-outline',
};

export const OUTCOME_TONES = {
  approved: 'success',
  rejected: 'error',
  revoked: 'error',
  upheld: 'error',
  dismissed: 'neutral',
  suspended: 'error',
  lifted: 'success',
};
