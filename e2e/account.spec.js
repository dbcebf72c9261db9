import { randomUUID } from 'node:crypto';

import {
  createApiClient,
  createMember,
  createMemberWithoutProfile,
  expect,
  getAuthCode,
  getTranslator,
  getVisibleText,
  pickFiles,
  test,
} from './support';
import { enterWrongCode, requestCodeByPhone } from './support/auth';
import { createCompany } from './support/companies';

const t = getTranslator('en');

function getButton(page, name) {
  return page.getByRole('button', { name });
}

async function fillNameAndSector(page) {
  await page.getByLabel('Full name').fill('İlker Işık');
  await getButton(page, /^Sectors/).click();
  // Neither the demo data nor another test posts in this sector, so its feed is empty.
  await page.getByRole('checkbox', { name: 'Leather' }).click();
  await getButton(page, 'Done').click();
}

async function fillCountryAndCity(page) {
  await getButton(page, /^Country/).click();
  await page.getByRole('radio', { name: 'Türkiye' }).click();
  await page.getByLabel('City').fill('Bursa');
}

async function openProfile(openApp, member) {
  const page = await openApp(member);
  await page.getByRole('tab', { name: 'Profile' }).click();
  return page;
}

test('acceptance 01: a new phone number signs in, onboards and lands on an empty Discover', async ({
  openApp,
}) => {
  const page = await openApp();
  const phone = await requestCodeByPhone(page, t);
  await page.getByLabel('Sign-in code').fill(await getAuthCode(phone));

  await fillNameAndSector(page);
  await page.getByLabel('Job title').fill('Export manager');
  await fillCountryAndCity(page);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Skip').click();

  await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
  await expect(page.getByText(t('feed.empty.title'))).toBeVisible();
});

test('an e-mail address in mixed case signs in to its existing account', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp();
  await page.getByRole('tab', { name: 'E-mail' }).click();
  await page.getByLabel('E-mail address').fill(` ${member.email.toUpperCase()} `);
  await page.keyboard.press('Enter');

  await expect.poll(() => getAuthCode(member.email)).toBeTruthy();
  await page.getByLabel('Sign-in code').fill(await getAuthCode(member.email));

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText(member.name)).toBeVisible();
});

test('five wrong codes lock the number', async ({ openApp }) => {
  const page = await openApp();
  const code = await getAuthCode(await requestCodeByPhone(page, t));

  for (let attempt = 0; attempt < 5; attempt += 1) {
    await enterWrongCode(page, t, code);
  }

  await expect(page.getByText('Too many wrong codes. Try again in 15 min.')).toBeVisible();
  await expect(page.getByLabel('Sign-in code')).not.toBeEditable();
});

test('the location prompt fills the country and the city', async ({ openApp }) => {
  const member = await createMemberWithoutProfile();
  const page = await openApp(member, {
    permissions: ['geolocation'],
    geolocation: { latitude: 35.33634, longitude: 33.31729 },
  });

  await getButton(page, 'Use my location').click();
  await expect(page.getByLabel('City')).toHaveValue('Girne');
  await fillNameAndSector(page);
  await getButton(page, 'Continue').click();

  await expect(getButton(page, 'Create a company')).toBeVisible();
  expect(await member.api.get('/users/me')).toMatchObject({ country: 'CY-N', city: 'Girne' });
});

test('onboarding leads to the company form, above the tabs', async ({ openApp }) => {
  const page = await openApp(await createMemberWithoutProfile());
  await fillNameAndSector(page);
  await fillCountryAndCity(page);
  await getButton(page, 'Continue').click();

  await getButton(page, 'Create a company').click();
  await expect(page.getByLabel('Company name')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
});

test('an edited profile is saved with its photo', async ({ openApp }) => {
  const member = await createMember();
  const title = `Buyer ${randomUUID()}`;
  const page = await openProfile(openApp, member);

  await getButton(page, 'Edit').click();
  await page.getByLabel('Job title').fill(title);
  await getButton(page, /^Photo/).click();
  await pickFiles(
    page.getByRole('menuitem', { name: 'Photo library' }),
    'dev/demo_media/ikat_silk.jpg',
  );
  await getButton(page, 'Remove: Photo').waitFor();
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, title)).toBeVisible();
  expect((await member.api.get('/users/me')).photoUrl).toContain('/media/');
});

test('a change on another device arrives over the socket', async ({ openApp }) => {
  const member = await createMember();
  const page = await openProfile(openApp, member);

  await member.api.patch('/users/me', { language: 'ru' });

  await expect(page.getByRole('tab', { name: 'Профиль' })).toBeVisible();
});

test('a member can be unblocked', async ({ openApp }) => {
  const [member, blockedMember] = await Promise.all([createMember(), createMember()]);
  await member.api.put(`/blocks/${blockedMember.id}`);
  const page = await openProfile(openApp, member);

  await getButton(page, 'Blocked members').click();
  await getButton(page, 'Unblock').click();
  await page.getByTestId('confirm-button').click();

  await expect(page.getByText('No blocked members')).toBeVisible();
});

test('sign-out leaves nothing of the member on the device', async ({ openApp }) => {
  const member = await createMember();
  const page = await openProfile(openApp, member);
  const readStorage = () => page.evaluate(() => JSON.stringify(window.localStorage));
  await expect.poll(readStorage).toContain(member.name);

  await getButton(page, 'Sign out').click();
  await page.getByTestId('confirm-button').click();

  await expect(getButton(page, 'Send code')).toBeVisible();
  await expect.poll(readStorage).not.toMatch(new RegExp(`${member.name}|refreshToken`));
});

test('a session revoked on the server returns the app to sign-in', async ({ openApp }) => {
  const page = await openProfile(openApp, await createMember());
  const { accessToken } = await page.evaluate(() => JSON.parse(localStorage['ortak.tokens']));

  await createApiClient(accessToken).post('/auth/sign-out');

  await expect(page.getByText(t('auth.sessionExpired'))).toBeVisible();
});

test('the socket renews a token that is about to expire, without reconnecting', async ({
  openApp,
}) => {
  const sentFrames = [];
  const receivedFrames = [];
  await openApp(await createMember(), {
    async beforeLoad(page) {
      await page.clock.setSystemTime(Date.now() + 14.5 * 60_000);
      page.on('websocket', socket => {
        socket.on('framesent', ({ payload }) => sentFrames.push(payload));
        socket.on('framereceived', ({ payload }) => receivedFrames.push(payload));
      });
    },
  });

  await expect.poll(() => receivedFrames.join()).toMatch(/\[\{"data":\s?null\}\]/);

  expect(sentFrames.filter(frame => frame.includes('"token"'))).toEqual([
    expect.stringMatching(/^40\{/),
    expect.stringContaining('session:renew'),
  ]);
});

test('a push is shown, and pressing it opens its screen and marks it read', async ({ openApp }) => {
  const [admin, member] = await Promise.all([createMember(), createMember()]);
  const company = await createCompany(admin);
  const page = await openProfile(openApp, member);

  await admin.api.post(`/companies/${company.id}/invitations`, {
    userId: member.id,
    role: 'member',
  });
  await page.getByTestId('system-notification').click();

  await expect(getButton(page, 'Back')).toBeVisible();
  await expect(getVisibleText(page, company.name, { exact: true })).toBeVisible();
  await expect.poll(() => member.api.get('/notifications/unread-count')).toEqual({ count: 0 });
});
