import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServer, pressButton, pressControl, renderScreen } from '../../../dev/testing';

const CHAMBER = {
  id: '9',
  name: 'Bursa Chamber',
  kind: 'chamber',
  country: 'TR',
  description: 'For exporters.',
  status: 'listed',
  memberCount: 12,
};

function renderOrganisation(routeName, changes) {
  const server = createFakeServer();
  server.add('Organisation', { ...CHAMBER, ...changes });
  return renderScreen(routeName, { params: { organisationId: CHAMBER.id }, server });
}

test('a visitor who asks to join can cancel the request', async () => {
  const { server } = await renderOrganisation('Organisation');
  server.on('requestMembership', () => server.update('Organisation', '9', { hasRequested: true }));

  await pressButton('Join');

  expect(await screen.findByRole('button', { name: 'Cancel request' })).toBeOnTheScreen();
});

test('the admin of a rejected organisation sees the reason', async () => {
  const rejection = { status: 'rejected', rejectReason: 'Not registered', viewerRole: 'admin' };

  await renderOrganisation('Organisation', rejection);

  expect(await screen.findByText('Not registered')).toBeOnTheScreen();
});

test('the only member is told that leaving removes the organisation', async () => {
  await renderOrganisation('Organisation', { viewerRole: 'admin', memberCount: 1 });

  await pressButton('More actions');
  await pressControl('menuitem', 'Leave organisation');

  expect(await screen.findByText(/removed for good/)).toBeOnTheScreen();
});

test('an ordinary member cannot manage the members', async () => {
  const server = createFakeServer();
  server.add('Organisation', { ...CHAMBER, viewerRole: 'member' });
  server.add('OrganisationMember', { member: { name: 'Elif Yılmaz' } });

  await renderScreen('OrganisationMembers', { params: { organisationId: '9' }, server });

  expect(await screen.findByText('Elif Yılmaz')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Manage Elif Yılmaz' })).not.toBeOnTheScreen();
});

test('renaming a listed chamber warns of the review', async () => {
  const { server } = await renderOrganisation('OrganisationEditor', { viewerRole: 'admin' });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Marmara Chamber');

  await pressButton('Save');

  expect(await screen.findByText('Send for review?')).toBeOnTheScreen();
  expect(server.getRequests('updateOrganisation')).toEqual([]);
});

test("an edit sends only the changed fields, which keeps another admin's edits", async () => {
  const { server } = await renderOrganisation('OrganisationEditor', { viewerRole: 'admin' });
  fireEvent.changeText(await screen.findByLabelText('Description'), 'We meet every month.');

  await pressButton('Save');

  await waitFor(() => expect(server.getRequests('updateOrganisation')).toHaveLength(1));
  expect(server.getRequests('updateOrganisation')[0].body).toEqual({
    description: 'We meet every month.',
  });
});

test('a create that is retried after a lost reply keeps its client id', async () => {
  const { server } = await renderScreen('OrganisationEditor');
  server.fail('createOrganisation');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Denim Club');
  fireEvent.changeText(screen.getByLabelText('Description'), 'We meet every month.');
  await pressButton('Type');
  await pressControl('radio', 'Community');

  await pressButton('Create organisation');
  await screen.findByText('Check your connection and try again.');
  await pressButton('Create organisation');

  await waitFor(() => expect(server.getRequests('createOrganisation')).toHaveLength(2));
  const [firstRequest, secondRequest] = server.getRequests('createOrganisation');
  expect(secondRequest.body).toEqual(firstRequest.body);
});
