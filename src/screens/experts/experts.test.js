import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServer, pressButton, pressControl, renderScreen } from '../../../dev/testing';

const CERTIFICATE = { id: 'a'.repeat(32), fileName: 'Licence.pdf', mimeType: 'application/pdf' };
const EXPERT = {
  userId: '70',
  member: { id: '70', name: 'Rəşad Məmmədov', country: 'AZ', city: 'Bakı' },
  type: 'customs_broker',
  languages: ['az', 'ru'],
  countries: ['AZ', 'TR'],
  certificates: [CERTIFICATE],
  certStatus: 'certified',
  decidedAt: '2027-01-05T09:00:00.000Z',
};

function renderApplication(profile) {
  const server = createFakeServer();
  server.on('getOwnExpertProfile', { profile });
  return renderScreen('ExpertApplication', { server });
}

test('a type chip filters the directory', async () => {
  const { server } = await renderScreen('Experts');

  await pressButton('Translator');

  await waitFor(() =>
    expect(server.getRequests('listExperts').at(-1).query).toEqual({ type: 'translator' }),
  );
});

test('the profile shows languages and certificates', async () => {
  const server = createFakeServer();
  server.on('getExpert', EXPERT);

  await renderScreen('Expert', { params: { userId: '70' }, server });

  expect(await screen.findByText('Azerbaijani, Russian')).toBeOnTheScreen();
  expect(screen.getByText('Licence.pdf')).toBeOnTheScreen();
});

test('the form says that members will see the certificates', async () => {
  await renderApplication(null);

  expect(await screen.findByText(/every member can open these files/)).toBeOnTheScreen();
});

test('an application without a certificate is not sent', async () => {
  const { server } = await renderApplication(null);

  await pressButton('Send for review');

  expect(await screen.findByText('Add at least one file')).toBeOnTheScreen();
  expect(server.getRequests('saveExpertProfile')).toEqual([]);
});

test('a rejected application shows the reason', async () => {
  await renderApplication({ ...EXPERT, certStatus: 'rejected', rejectReason: 'Expired licence' });

  expect(await screen.findByText('Expired licence')).toBeOnTheScreen();
});

test('a certified expert is warned before a new type returns the profile to review', async () => {
  const { server } = await renderApplication(EXPERT);
  await pressButton(/^Expertise/);
  await pressControl('radio', 'Translator');

  await pressButton('Save');

  expect(await screen.findByText('Send for review again?')).toBeOnTheScreen();
  expect(server.getRequests('saveExpertProfile')).toEqual([]);
});

test('a certified expert changes languages without a warning', async () => {
  const { server } = await renderApplication(EXPERT);
  await pressButton('Remove: Russian');

  await pressButton('Save');

  await waitFor(() => expect(server.getRequests('saveExpertProfile')).toHaveLength(1));
  expect(server.getRequests('saveExpertProfile')[0].body.languages).toEqual(['az']);
});
