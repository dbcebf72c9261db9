import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeServer, pressButton, pressControl, renderScreen } from '../../../dev/testing';

const MODERATOR = { roles: ['member', 'moderator'] };
const MEMBER = { roles: ['member'] };
const REASON = 'The document is forged';

async function openMenu(routeName, params, replies, account) {
  const server = createFakeServer();
  Object.entries(replies).forEach(([operationId, reply]) => server.on(operationId, reply));
  await renderScreen(routeName, { params, account, server });
  await pressButton('More actions');
  await screen.findAllByRole('menuitem');
  return server;
}

async function revokeBadge(label) {
  await pressControl('menuitem', label);
  await userEvent.paste(await screen.findByLabelText('Reason'), REASON);
  await pressButton(label);
  await waitFor(() => expect(screen.queryByLabelText('Reason')).not.toBeOnTheScreen());
}

describe("a showcase's menu", () => {
  const LABEL = 'Revoke verified badge';

  function openShowcaseMenu(account, values) {
    const getCompany = { id: '5', verified: true, viewerRole: null, ...values };
    return openMenu('Showcase', { companyId: '5' }, { getCompany }, account);
  }

  test('revokes the verified badge with a reason, and reloads the company', async () => {
    const server = await openShowcaseMenu(MODERATOR);

    await revokeBadge(LABEL);

    expect(server.getRequests('revokeVerification')).toMatchObject([
      { params: { case_id: '5' }, body: { reason: REASON } },
    ]);
    expect(server.getRequests('getCompany')).toHaveLength(2);
  });

  test.each([
    ['to a member', MEMBER, {}],
    ['for a company without the badge', MODERATOR, { verified: false }],
    ["for the moderator's own company", MODERATOR, { viewerRole: 'member' }],
  ])('offers no revocation %s', async (_name, account, values) => {
    await openShowcaseMenu(account, values);

    expect(screen.queryByRole('menuitem', { name: LABEL })).not.toBeOnTheScreen();
  });
});

describe("a business card's menu", () => {
  const LABEL = 'Revoke expert badge';

  function openCardMenu(account, values) {
    const getBusinessCard = { id: '2', expertType: 'translator', ...values };
    return openMenu('BusinessCard', { userId: '2' }, { getBusinessCard }, account);
  }

  test('revokes the expert badge with a reason, and reloads the card', async () => {
    const server = await openCardMenu(MODERATOR);

    await revokeBadge(LABEL);

    expect(server.getRequests('revokeCertification')).toMatchObject([
      { params: { case_id: '2' }, body: { reason: REASON } },
    ]);
    expect(server.getRequests('getBusinessCard')).toHaveLength(2);
  });

  test.each([
    ['to a member', MEMBER, {}],
    ['for a member without the badge', MODERATOR, { expertType: null }],
  ])('offers no revocation %s', async (_name, account, values) => {
    await openCardMenu(account, values);

    expect(screen.queryByRole('menuitem', { name: LABEL })).not.toBeOnTheScreen();
  });
});
