import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeChat, createFakeServer, renderScreen } from '../../../dev/testing';
import * as messageDetails from './messageDetails';

afterEach(() => jest.restoreAllMocks());

async function renderList() {
  const server = createFakeServer();
  const chat = createFakeChat(server);
  const { id, sequence, senderId, text } = chat.add({ text: 'Merhaba' });
  server.add('Conversation', {
    peer: { id: '3', name: 'Zeynep Işık' },
    lastMessage: { senderId: '3', type: 'call', call: { kind: 'voice', outcome: 'missed' } },
  });
  server.add('Conversation', { peer: chat.peer, lastMessage: { id, sequence, senderId, text } });
  const app = await renderScreen('Messages', { server });
  await screen.findByText('Merhaba');
  await waitFor(() => expect(server.socket.isConnected()).toBe(true));
  return { ...app, chat };
}

test('a new message updates its row without a request for the list', async () => {
  const { chat, server } = await renderList();
  server.fail('listConversations');

  await chat.deliver({ text: 'Numune hazır' });

  expect(await screen.findByText('Numune hazır')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 unread message')).toBeOnTheScreen();
});

test('the tab shows the unread count after a new message', async () => {
  const { chat, server } = await renderList();
  server.on('countUnreadMessages', { count: 12 });

  await chat.deliver({ text: 'Numune hazır' });

  expect(await screen.findByText('12', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('reading on another device clears the unread count', async () => {
  const { chat, server } = await renderList();
  await chat.deliver({ text: 'Numune hazır' });
  await screen.findByLabelText('1 unread message');

  const status = { readSequence: 2, lastSequence: 2, unreadCount: 0 };
  await server.socket.emit('message:status', { readerId: '1', senderId: '2', ...status });

  await waitFor(() => expect(screen.queryByLabelText('1 unread message')).not.toBeOnTheScreen());
});

test('typing in a chat re-renders no row of the list', async () => {
  await renderList();
  await userEvent.press(screen.getByText('Merhaba'));
  const composer = await screen.findByLabelText('Message');
  // Each render of a row's preview calls this function.
  const renderPreview = jest.spyOn(messageDetails, 'getDeliveryStatus');

  fireEvent.changeText(composer, 'Teşekkürler');

  expect(renderPreview).not.toHaveBeenCalled();
});

test('Unread asks the server for unread conversations', async () => {
  const { server } = await renderList();

  await userEvent.press(screen.getByRole('tab', { name: 'Unread' }));

  expect(server.getRequests('listConversations').at(-1).query.isUnread).toBe(true);
});

test('the list is readable offline after a restart', async () => {
  const app = await renderList();
  await app.setOnline(false);

  await app.restart();

  expect(await screen.findByText('Missed voice call')).toBeOnTheScreen();
});
