import { createPhoneNumber } from './members';

/** Requests a code for a new phone number on the sign-in screen, and returns the number. */
export async function requestCodeByPhone(page, t) {
  const phone = createPhoneNumber();
  await page.getByLabel(t('auth.phoneLabel')).fill(phone.replace('+90', '0'));
  await page.getByRole('button', { name: t('auth.sendCode') }).click();
  await page.getByLabel(t('auth.code.label')).waitFor();
  return phone;
}

/** Enters a code that differs from `actualCode`, and waits for the refusal. */
export async function enterWrongCode(page, t, actualCode) {
  const refusal = page.waitForResponse('**/auth/verify');
  await page.getByLabel(t('auth.code.label')).fill(actualCode === '000000' ? '111111' : '000000');
  await refusal;
  await page.getByRole('alert').waitFor();
}
