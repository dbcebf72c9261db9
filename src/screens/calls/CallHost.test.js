import { waitFor } from '@testing-library/react-native';

import { buildRecord, renderApp } from '../../../dev/testing';

const mockOnLoad = jest.fn();

jest.mock('./ActiveCall', () => {
  mockOnLoad();
  return { ActiveCall: () => null };
});

test('the call code loads with the first call', async () => {
  const { server } = await renderApp();
  await waitFor(() => expect(server.socket.isConnected()).toBe(true));
  expect(mockOnLoad).not.toHaveBeenCalled();

  await server.socket.emit('call:incoming', buildRecord('Call'));

  expect(mockOnLoad).toHaveBeenCalled();
});
