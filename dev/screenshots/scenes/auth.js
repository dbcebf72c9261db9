import { createMemberWithoutProfile, getAuthCode } from '../../../e2e/support';
import { enterWrongCode, requestCodeByPhone } from '../../../e2e/support/auth';

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function enterWrongCodes({ page, t }, count) {
  const code = await getAuthCode(await requestCodeByPhone(page, t));
  for (let attempt = 0; attempt < count; attempt += 1) {
    await enterWrongCode(page, t, code);
  }
}

export default [
  { name: 'sign-in' },
  {
    name: 'sign-in-invalid-number',
    async prepare({ page, t }) {
      await page.getByLabel(t('auth.phoneLabel')).fill('532 00');
      await pressButton(page, t('auth.sendCode'));
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'code',
    async prepare({ page, t }) {
      await requestCodeByPhone(page, t);
      await page.getByLabel(t('auth.code.label')).fill('482');
    },
  },
  { name: 'code-wrong', prepare: context => enterWrongCodes(context, 1) },
  { name: 'code-locked', prepare: context => enterWrongCodes(context, 5) },
  {
    name: 'terms',
    prepare: ({ page }) => page.getByRole('link').first().click(),
  },
  { name: 'onboarding', member: createMemberWithoutProfile, height: 1180 },
  {
    name: 'company-prompt',
    member: createMemberWithoutProfile,
    async prepare({ api, page, t }) {
      await page.getByLabel(t('profile.form.name')).waitFor();
      await api.patch('/users/me', {
        name: 'Deniz',
        country: 'TR',
        city: 'İzmir',
        sectors: ['food'],
      });
      await page.getByText(t('onboarding.company.heading')).waitFor();
    },
  },
];
