import { formatPhoneNumber } from './numberingPlans';

test.each([
  ['+905321234567', '+90 532 123 45 67'],
  ['+77011234567', '+7 701 123 45 67'],
  ['+996700123456', '+996 700 123 456'],
])('%s is grouped as %s', (phone, expected) => {
  expect(formatPhoneNumber(phone)).toBe(expected);
});

test.each(['+4915112345678', '+9053212345', 'elif@example.com'])(
  '%s fits no numbering plan and stays unchanged',
  recipient => {
    expect(formatPhoneNumber(recipient)).toBe(recipient);
  },
);
