import { createMember } from '../../../e2e/support';

const DEMO_MEMBER = 'elif@example.com';

/** Returns a `prepare` that opens the Profile tab and presses the button labelled `labelKey`. */
function openFromProfile(labelKey) {
  return async ({ page, t }) => {
    await page.getByRole('tab', { name: t('navigation.tabs.Profile') }).click();
    if (labelKey) {
      await page
        .getByRole('button', { name: t(labelKey) })
        .first()
        .click();
    }
  };
}

async function createMemberWithBlocks() {
  const member = await createMember();
  for (const name of ['Murat Karaosmanoğlu', 'Тимур Ибраев']) {
    const { id } = await createMember({ name });
    await member.api.put(`/blocks/${id}`);
  }
  return member;
}

export default [
  { name: 'profile', member: DEMO_MEMBER, height: 1300, prepare: openFromProfile() },
  { name: 'edit', member: DEMO_MEMBER, height: 1180, prepare: openFromProfile('common.edit') },
  {
    name: 'discard-changes',
    member: DEMO_MEMBER,
    async prepare({ page, t }) {
      await openFromProfile('common.edit')({ page, t });
      await page.getByLabel(t('profile.form.name')).fill('Elif');
      await page.getByRole('button', { name: t('common.back'), exact: true }).click();
      await page.getByText(t('common.forms.discardMessage')).waitFor();
    },
  },
  { name: 'base-currency', member: DEMO_MEMBER, prepare: openFromProfile('profile.baseCurrency') },
  {
    name: 'notification-settings',
    member: DEMO_MEMBER,
    prepare: openFromProfile('notifications.settings.title'),
  },
  { name: 'about', member: DEMO_MEMBER, prepare: openFromProfile('profile.about.title') },
  {
    name: 'blocked',
    member: createMemberWithBlocks,
    prepare: openFromProfile('profile.blocked.title'),
  },
  { name: 'sign-out', member: DEMO_MEMBER, prepare: openFromProfile('auth.signOut.action') },
  {
    name: 'notifications',
    loadsPerLanguage: true,
    member: DEMO_MEMBER,
    link: 'ortak://notifications',
  },
  { name: 'notifications-empty', member: createMember, link: 'ortak://notifications' },
];
