import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createFakeServer,
  pressButton,
  pressConfirmation,
  renderScreen,
} from '../../../dev/testing';

const COMPANY = {
  id: '5',
  name: 'Bursa Tekstil',
  city: 'Bursa',
  sectors: ['textiles'],
  sourceLang: 'en',
  contact: { id: '8' },
};
const VERIFIED = { verified: true, verification: 'verified', verifiedAt: '2026-10-08T09:00:00Z' };
const ADMIN = { id: '1', companyId: '5', companyName: 'Bursa Tekstil', companyRole: 'admin' };

function renderCompanyScreen(name, { company, server = createFakeServer(), ...options } = {}) {
  server.add('Showcase', { ...COMPANY, ...company });
  return renderScreen(name, { params: { companyId: '5' }, server, ...options });
}

describe('the showcase', () => {
  test('Message opens a chat with the contact admin', async () => {
    const { navigation } = await renderCompanyScreen('Showcase');

    await pressButton('Message');

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Chat', params: { userId: '8' } });
  });

  test("Request an offer starts a request in the company's sector that prefers it", async () => {
    const { server } = await renderCompanyScreen('Showcase', {
      company: { sectors: ['metals', 'mining'] },
      account: { companyId: '9', companyRole: 'admin' },
    });

    await pressButton('Request an offer');
    await userEvent.paste(await screen.findByLabelText('Title'), 'Copper wire');
    await pressButton('Save draft');

    await waitFor(() => expect(server.getRequests('createRequest')).toHaveLength(1));
    expect(server.getRequests('createRequest')[0].body).toMatchObject({
      sector: 'metals',
      preferredCompanyId: '5',
    });
  });

  test('Share sends the link of the showcase', async () => {
    const { platform } = await renderCompanyScreen('Showcase');

    await pressButton('Share');

    expect(platform.sharing.shareText).toHaveBeenCalledWith({
      text: 'Bursa Tekstil on Ortak',
      url: 'ortak://companies/5',
    });
  });

  test('the badge says when the company was checked', async () => {
    await renderCompanyScreen('Showcase', { company: VERIFIED });

    await pressButton('Verified company');

    expect(await screen.findByText(/checked Bursa Tekstil on 8 Oct 2026/)).toBeOnTheScreen();
  });

  test('a pending company has a notice for its admin and no badge', async () => {
    await renderCompanyScreen('Showcase', {
      company: { verification: 'pending', viewerRole: 'admin' },
    });

    expect(await screen.findByText('Verification pending')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Verified company' })).not.toBeOnTheScreen();
  });

  test('a team member can neither edit nor request an offer', async () => {
    await renderCompanyScreen('Showcase', { company: { viewerRole: 'member' } });
    await screen.findByText('Bursa Tekstil');

    expect(
      screen.queryByRole('button', { name: /^(Edit|Add product|Request an offer)$/ }),
    ).not.toBeOnTheScreen();
  });
});

describe('the editor', () => {
  test('a retry after a lost reply sends the same company again', async () => {
    const server = createFakeServer();
    server.fail('createCompany');
    await renderScreen('CompanyEditor', { server, account: { sectors: ['food'] } });
    await userEvent.paste(await screen.findByLabelText('Company name'), 'Malatya Kayısı');

    await pressButton('Create company');
    await screen.findByText('Check your connection and try again.');
    await pressButton('Create company');

    await waitFor(() => expect(server.getRequests('createCompany')).toHaveLength(2));
    const [firstRequest, secondRequest] = server.getRequests('createCompany');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  test('renaming a verified company is saved only after a warning', async () => {
    const { server } = await renderCompanyScreen('CompanyEditor', { company: VERIFIED });
    await userEvent.paste(await screen.findByLabelText('Company name'), 'Uludağ Dokuma');

    await pressButton('Save');
    await screen.findByText('Your badge will be paused');
    expect(server.getRequests('updateCompany')).toEqual([]);
    await pressConfirmation();

    await waitFor(() => expect(server.list('Showcase')[0].name).toBe('Uludağ Dokuma'));
  });

  test("only the changed fields are sent, which keeps another admin's edits", async () => {
    const { server } = await renderCompanyScreen('CompanyEditor');
    await userEvent.paste(await screen.findByLabelText('City'), 'İnegöl');

    await pressButton('Save');

    await waitFor(() => expect(server.getRequests('updateCompany')).toHaveLength(1));
    expect(server.getRequests('updateCompany')[0].body).toEqual({ city: 'İnegöl' });
  });

  test('a new city of a verified company needs no warning', async () => {
    const { server } = await renderCompanyScreen('CompanyEditor', { company: VERIFIED });
    await userEvent.paste(await screen.findByLabelText('City'), 'İnegöl');

    await pressButton('Save');

    await waitFor(() => expect(server.list('Showcase')[0].city).toBe('İnegöl'));
  });
});

describe('the team', () => {
  function renderTeam(colleagues) {
    const server = createFakeServer();
    [{ id: '1', name: 'Elif' }, ...colleagues].forEach(member => server.add('TeamMember', member));
    return renderCompanyScreen('Team', { server, account: ADMIN });
  }

  test('the only member is told that leaving closes the company', async () => {
    const { server } = await renderTeam([]);

    await pressButton('Leave the team');
    await screen.findByText('Close Bursa Tekstil?');
    await pressConfirmation();

    await waitFor(() =>
      expect(server.getRequests('removeTeamMember')[0].query).toEqual({ closeCompany: true }),
    );
  });

  test('the last admin is told to appoint another', async () => {
    const { server } = await renderTeam([{ id: '2', name: 'Burak', companyRole: 'member' }]);
    server.fail('removeTeamMember', { status: 409, code: 'last_admin' });

    await pressButton('Leave the team');
    await pressConfirmation();

    expect(await screen.findByText(/Make a colleague an admin first/)).toBeOnTheScreen();
  });

  test('a removed colleague leaves the list', async () => {
    const { server } = await renderTeam([{ id: '2', name: 'Burak', companyRole: 'member' }]);

    await pressButton('Actions for Burak');
    await userEvent.press(await screen.findByRole('menuitem', { name: /Remove from the team/ }));
    await pressConfirmation();

    await waitFor(() => expect(screen.queryByText('Burak')).not.toBeOnTheScreen());
    expect(server.list('TeamMember').map(member => member.name)).toEqual(['Elif']);
  });

  test('an invitation that was cancelled meanwhile leaves the list', async () => {
    const server = createFakeServer();
    const invitation = server.add('TeamInvitation', {});
    await renderScreen('TeamInvitations', { server });
    await screen.findByRole('button', { name: 'Join' });
    server.remove(invitation.id);
    server.fail('acceptTeamInvitation', { status: 404, code: 'not_found' });

    await pressButton('Join');

    expect(await screen.findByText('No invitations')).toBeOnTheScreen();
  });
});

describe('verification', () => {
  function renderVerification(name, verification) {
    const server = createFakeServer();
    server.on('getVerification', {
      companyId: '5',
      taxNumber: '1234567890',
      documents: [{ fileName: 'Vergi levhası.pdf', mimeType: 'application/pdf' }],
      submittedAt: '2026-10-07T09:00:00Z',
      ...verification,
    });
    return renderCompanyScreen(name, { server, account: ADMIN });
  }

  test('a rejection shows its reason and offers to submit again', async () => {
    await renderVerification('Verification', { status: 'rejected', rejectReason: 'Unreadable' });

    expect(await screen.findByText('Unreadable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit again' })).toBeOnTheScreen();
  });

  test('a submission needs a document', async () => {
    await renderVerification('VerificationEditor', { status: 'none', documents: [] });

    await pressButton('Submit for review');

    expect(await screen.findByText('Add at least one file')).toBeOnTheScreen();
  });

  test('a new tax number of a verified company is sent only after a warning', async () => {
    const { server } = await renderVerification('VerificationEditor', { status: 'verified' });
    await userEvent.paste(await screen.findByLabelText('Tax number'), '9876543210');

    await pressButton('Submit for review');

    expect(await screen.findByText('Your badge will be paused')).toBeOnTheScreen();
    expect(server.getRequests('submitVerification')).toEqual([]);
  });
});
