import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServer, pressButton, Refusal, renderApp } from '../../dev/testing';
import { i18n } from '../i18n';
import { addDays } from '../utils';

const ADMIN = { companyId: '5', companyRole: 'admin' };
const COMPLETE_VALUES = {
  title: 'Yarn',
  sector: 'textiles',
  quantity: '10',
  unit: 'tonne',
  deadline: addDays(Date.now(), 10),
};

function listRouteNames(navigation) {
  return navigation.getRootState().routes.map(route => route.name);
}

/** Opens the request form above Markets. Its saves wait for `reply.resolve` or `reply.reject`. */
async function renderForm() {
  const server = createFakeServer();
  const reply = {};
  server.on(
    'createRequest',
    () => new Promise((resolve, reject) => Object.assign(reply, { resolve, reject })),
  );
  const routes = [
    { name: 'Tabs' },
    { name: 'Markets' },
    { name: 'RequestEditor', params: { values: COMPLETE_VALUES } },
  ];
  const { navigation } = await renderApp({ account: ADMIN, server, initialState: { routes } });

  async function startSave(buttonName) {
    await pressButton(buttonName);
    await waitFor(() => expect(server.getRequests('createRequest')).toHaveLength(1));
  }

  await screen.findByLabelText('Title');
  return { navigation, reply, startSave };
}

test('a double tap on Back closes one screen', async () => {
  const { navigation } = await renderForm();
  const button = screen.getByRole('button', { name: 'Back' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(listRouteNames(navigation)).toEqual(['Tabs', 'Markets']);
});

test.each(['Save draft', 'Publish'])(
  'the reply to %s closes no other screen after Back',
  async buttonName => {
    const { navigation, reply, startSave } = await renderForm();
    await startSave(buttonName);
    await pressButton('Back');

    await act(async () => reply.resolve({ id: '3' }));

    await screen.findByText(/Saved under Drafts|Request published/);
    expect(listRouteNames(navigation)).toEqual(['Tabs', 'Markets']);
  },
);

test('a screen that was opened during a save stays when the form closes', async () => {
  const { navigation, reply, startSave } = await renderForm();
  await startSave('Save draft');
  await act(async () => navigation.navigate('Notifications'));

  await act(async () => reply.resolve({ id: '3' }));

  await screen.findByText('Saved under Drafts');
  expect(listRouteNames(navigation)).toEqual(['Tabs', 'Markets', 'Notifications']);
});

test('Back during a save that fails keeps the input and shows the error', async () => {
  const { reply, startSave } = await renderForm();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Cotton yarn');
  await startSave('Save draft');
  await pressButton('Back');

  await act(async () => reply.reject(new Refusal({ status: 503, code: 'service_unavailable' })));

  expect(await screen.findByText(i18n.t('errors.service_unavailable'))).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Cotton yarn');
});

test('Back during a save of changes leaves once it has succeeded', async () => {
  const { navigation, reply, startSave } = await renderForm();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Cotton yarn');
  await startSave('Publish');
  await pressButton('Back');

  await act(async () => reply.resolve({ id: '3' }));

  await waitFor(() => expect(listRouteNames(navigation)).toEqual(['Tabs', 'Markets']));
});
