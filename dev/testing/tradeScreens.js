import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServer, renderScreen } from '.';

export const ADMIN = { companyId: '5', companyRole: 'admin' };

export function renderWithReplies(routeName, params, replies = {}, account = ADMIN) {
  const server = createFakeServer();
  Object.entries(replies).forEach(([operationId, reply]) => server.on(operationId, reply));
  return renderScreen(routeName, { params, account, server });
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function waitForBodies(server, operationId, count = 1) {
  await waitFor(() => expect(server.getRequests(operationId)).toHaveLength(count));
  return server.getRequests(operationId).map(request => request.body);
}
