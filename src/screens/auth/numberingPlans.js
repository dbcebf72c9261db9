export const NUMBERING_PLANS = {
  TR: { callingCode: '+90', example: '532 000 00 00' },
  AZ: { callingCode: '+994', example: '50 000 00 00' },
  KZ: { callingCode: '+7', example: '701 000 00 00' },
  UZ: { callingCode: '+998', example: '90 000 00 00' },
  KG: { callingCode: '+996', example: '700 000 000' },
  TM: { callingCode: '+993', example: '65 00 00 00' },
  'CY-N': { callingCode: '+90', example: '533 800 00 00' },
};

/** Groups an E.164 number like its country's example. Any other text is returned unchanged. */
export function formatPhoneNumber(phone) {
  const plan = Object.values(NUMBERING_PLANS).find(({ callingCode }) =>
    phone.startsWith(callingCode),
  );
  if (!plan) {
    return phone;
  }
  const groups = plan.example.split(' ').map(group => `(\\d{${group.length}})`);
  const match = phone.slice(plan.callingCode.length).match(`^${groups.join('')}$`);
  return match ? [plan.callingCode, ...match.slice(1)].join(' ') : phone;
}
