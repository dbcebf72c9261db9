import path from 'node:path';

import {
  createMember,
  createUniqueName,
  expect,
  getTranslator,
  getVisibleControl,
  getVisibleText,
  pickFiles,
  pressControl,
  test,
} from './support';
import { connectMembers, createOrganisation, joinOrganisation } from './support/network';

const CERTIFICATE_PATH = path.join(__dirname, '../dev/demo_media/kilim_carpet.jpg');

const t = getTranslator('en');

async function openNetworkTab(openApp, member, options) {
  const page = await openApp(member, options);
  await pressControl(page, 'tab', t('navigation.tabs.Network'));
  return page;
}

async function scanCode(page, text) {
  await page.getByLabel('QR code text').fill(text);
  await page.keyboard.press('Enter');
}

test('a member finds another across scripts, invites them and is accepted', async ({ openApp }) => {
  const invitee = await createMember({ name: createUniqueName('Нурлан') });
  const inviter = await createMember();
  const inviteePage = await openNetworkTab(openApp, invitee);
  const inviterPage = await openNetworkTab(openApp, inviter);

  await pressControl(inviterPage, 'button', t('network.empty.action'));
  await inviterPage.keyboard.type(invitee.name.replace('Нурлан', 'Nurlan'));
  await pressControl(inviterPage, 'button', invitee.name);
  await pressControl(inviterPage, 'button', t('network.connect'));
  await expect(getVisibleControl(inviterPage, 'button', t('network.invited'))).toBeVisible();
  await pressControl(inviteePage, 'button', `${t('network.accept')}: ${inviter.name}`);

  await expect(getVisibleText(inviterPage, t('network.connected'), { exact: true })).toBeVisible();
  await expect(
    getVisibleControl(inviteePage, 'button', t('network.messageMember', { name: inviter.name })),
  ).toBeVisible();
});

test('scanning refuses a foreign code and opens the card of an Ortak code', async ({ openApp }) => {
  const cardOwner = await createMember();
  const page = await openNetworkTab(openApp, await createMember(), { permissions: ['camera'] });
  await pressControl(page, 'button', t('network.scan.title'));

  await scanCode(page, 'https://example.com/menu');
  await expect(getVisibleText(page, t('network.scan.foreignCode'))).toBeVisible();
  await scanCode(page, `ortak://users/${cardOwner.id}`);

  await expect(getVisibleControl(page, 'heading', cardOwner.name)).toBeVisible();
});

test('a block ends the connection, which unblocking does not restore', async ({ openApp }) => {
  const [member, contact] = await Promise.all([createMember(), createMember()]);
  await connectMembers(member, contact);
  const page = await openApp(member, { link: `ortak://users/${contact.id}` });

  await pressControl(page, 'button', t('common.moreActions'));
  await pressControl(page, 'menuitem', t('network.block.action'));
  await page.getByTestId('confirm-button').click();
  await expect(getVisibleText(page, t('network.block.notice'))).toBeVisible();
  await pressControl(page, 'button', t('profile.blocked.unblock'));
  await page.getByTestId('confirm-button').click();

  await expect(getVisibleControl(page, 'button', t('network.connect'))).toBeVisible();
});

test('a member applies as an expert from Profile and sees the review status', async ({
  openApp,
}) => {
  const page = await openApp(await createMember());
  await pressControl(page, 'tab', t('navigation.tabs.Profile'));
  await pressControl(page, 'button', t('experts.profile'));

  await pressControl(page, 'button', t('experts.fields.type'));
  await pressControl(page, 'radio', t('experts.types.translator'));
  await pressControl(page, 'button', t('common.uploads.addFile'));
  await pickFiles(getVisibleControl(page, 'menuitem', t('common.uploads.choosePhoto')), [
    CERTIFICATE_PATH,
  ]);
  await expect(getVisibleControl(page, 'button', /^Remove: kilim_carpet/)).toBeVisible();
  await pressControl(page, 'button', t('experts.submit'));

  await expect(getVisibleControl(page, 'button', t('experts.applyHint'))).toBeHidden();
  await expect(
    getVisibleControl(page, 'button', t('experts.statuses.pending.title')),
  ).toBeVisible();
});

test('a created community is found, joined and approved', async ({ openApp }) => {
  const [admin, applicant] = await Promise.all([createMember(), createMember()]);
  const name = createUniqueName('Cotton Club');
  const adminPage = await openApp(admin, { link: 'ortak://organisations' });
  await pressControl(adminPage, 'button', t('organisations.create'));
  await getVisibleControl(adminPage, 'textbox', t('organisations.fields.name')).fill(name);
  await pressControl(adminPage, 'button', t('organisations.fields.kind'));
  await pressControl(adminPage, 'radio', t('organisations.kinds.community'));
  await getVisibleControl(adminPage, 'textbox', t('organisations.fields.description')).fill(
    'For spinners.',
  );
  await pressControl(adminPage, 'button', t('organisations.create'));
  await expect(getVisibleControl(adminPage, 'heading', name)).toBeVisible();

  const applicantPage = await openApp(applicant, { link: 'ortak://organisations' });
  await getVisibleControl(applicantPage, 'searchbox', t('organisations.searchPlaceholder')).fill(
    name,
  );
  await pressControl(applicantPage, 'button', name);
  await pressControl(applicantPage, 'button', t('organisations.join.action'));
  await pressControl(adminPage, 'button', t('organisations.requests.title'));
  await pressControl(
    adminPage,
    'button',
    `${t('organisations.requests.approve')}: ${applicant.name}`,
  );

  await expect(getVisibleControl(applicantPage, 'button', '2 members')).toBeVisible();
  await expect(
    getVisibleControl(applicantPage, 'button', t('organisations.join.cancel')),
  ).toBeHidden();
});

test('the last admin appoints another admin and then leaves', async ({ openApp }) => {
  const [admin, member] = await Promise.all([createMember(), createMember()]);
  const organisation = await createOrganisation(admin);
  await joinOrganisation(organisation, admin, member);
  const page = await openApp(admin, { link: `ortak://organisations/${organisation.id}` });

  await pressControl(page, 'button', '2 members');
  await pressControl(page, 'button', t('organisations.members.actions', { name: member.name }));
  await pressControl(page, 'menuitem', t('organisations.members.promote.action'));
  await page.getByTestId('confirm-button').click();
  await expect(getVisibleControl(page, 'button', `${member.name} Admin`)).toBeVisible();
  await pressControl(page, 'button', t('common.back'));
  await pressControl(page, 'button', t('common.moreActions'));
  await pressControl(page, 'menuitem', t('organisations.leave.action'));
  await page.getByTestId('confirm-button').click();

  await expect(getVisibleText(page, t('organisations.leave.done'))).toBeVisible();
  expect(await member.api.get(`/organisations/${organisation.id}`)).toMatchObject({
    memberCount: 1,
    viewerRole: 'admin',
  });
});
