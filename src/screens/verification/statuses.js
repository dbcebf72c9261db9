export const STATUS_APPEARANCES = {
  none: { icon: 'shield-check-outline', tone: 'info' },
  pending: { icon: 'clock-outline', tone: 'warning' },
  verified: { icon: 'check-decagram', tone: 'info' },
  rejected: { icon: 'alert-circle-outline', tone: 'error' },
};
