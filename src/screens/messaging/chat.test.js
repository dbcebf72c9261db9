import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createFakeChat,
  createFakeFile,
  createFakeServer,
  pressButton,
  renderScreen,
} from '../../../dev/testing';
import * as bubbleModule from './bubbles/useMessageMenu';

afterEach(() => jest.restoreAllMocks());

async function renderChat(messages = [{ text: 'Merhaba' }], chatValues = {}) {
  const server = createFakeServer();
  const chat = createFakeChat(server);
  messages.forEach(chat.add);
  server.on('getChat', { peer: chat.peer, ...chatValues });
  const app = await renderScreen('Chat', { params: { userId: chat.peer.id }, server });
  await screen.findAllByTestId('message-bubble');
  return { ...app, chat };
}

async function sendText(text) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await pressButton('Send');
}

/** Each render of a bubble calls the hook once, with the bubble's message. */
async function spyOnBubbleRenders(server) {
  await waitFor(() => expect(server.getRequests('markConversationRead')).not.toEqual([]));
  await act(async () => {});
  return jest.spyOn(bubbleModule, 'useMessageMenu');
}

test('typing re-renders no bubble', async () => {
  const { server } = await renderChat();
  const renderBubble = await spyOnBubbleRenders(server);

  await userEvent.type(screen.getByLabelText('Message'), 'Salam');
  await server.socket.emit('message:typing', { senderId: '2' });

  expect(screen.getByText('typing…')).toBeOnTheScreen();
  expect(renderBubble).not.toHaveBeenCalled();
});

test('an incoming message renders one bubble', async () => {
  const { chat, server } = await renderChat([{ text: 'Bir' }, { text: 'İki' }]);
  const renderBubble = await spyOnBubbleRenders(server);

  await chat.deliver({ text: 'Üç' });
  await screen.findByText('Üç');

  expect(renderBubble.mock.calls.map(([message]) => message.text)).toEqual(['Üç']);
});

test('opening the chat marks it read up to its last message', async () => {
  const { server } = await renderChat([{ text: 'Bir' }, { text: 'İki' }], { readSequence: 1 });

  expect(await screen.findByText('Unread messages')).toBeOnTheScreen();
  expect(server.getRequests('markConversationRead')[0].body).toEqual({ sequence: 2 });
});

test('a refused message shows the reason, and Retry sends it', async () => {
  const { chat, server } = await renderChat();
  server.socket.on('message:send', () => ({ error: { code: 'blocked' } }));
  await sendText('Salam');
  await screen.findByText('You cannot contact this member.');
  server.socket.on('message:send', chat.store);

  await pressButton('Retry');

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
});

test('a text past the limit is kept and cannot be sent', async () => {
  await renderChat();

  fireEvent.changeText(await screen.findByLabelText('Message'), 'a'.repeat(5001));

  expect(screen.getByText('Use at most 5000 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('the chat and its draft open offline after a restart', async () => {
  const app = await renderChat();
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Yarın');
  await app.setOnline(false);

  await app.restart();

  expect(await screen.findByText('Merhaba')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Yarın');
});

test('a long press copies the text', async () => {
  const { platform } = await renderChat();

  await userEvent.longPress(screen.getByText('Merhaba'));
  await userEvent.press(await screen.findByRole('menuitem', { name: 'Copy text' }));

  await waitFor(() => expect(platform.clipboard.copyText).toHaveBeenCalledWith('Merhaba'));
});

test('a removed message loses its text', async () => {
  const { chat } = await renderChat();

  await chat.emit('message:removed', { ...chat.messages[0], text: null, isRemoved: true });

  expect(await screen.findByText('This message was removed')).toBeOnTheScreen();
  expect(screen.queryByText('Merhaba')).not.toBeOnTheScreen();
});

test('a block replaces the composer with a notice that can lift it', async () => {
  const { server } = await renderChat(undefined, { restriction: 'blocked_by_caller' });
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();

  await pressButton('Unblock');
  await userEvent.press(screen.getAllByRole('button', { name: 'Unblock' }).at(-1));

  await waitFor(() => expect(server.getRequests('unblockMember')).toHaveLength(1));
});

test('a deleted member is shown as such', async () => {
  const peer = { id: '2', name: null, isDeleted: true };
  await renderChat(undefined, { peer, restriction: 'recipient_unavailable' });

  expect(await screen.findByRole('heading', { name: 'Deleted member' })).toBeOnTheScreen();
});

test('an offer card without terms says who can see them', async () => {
  await renderChat([{ type: 'offer' }]);

  expect(screen.getByText('Only its two companies can see the terms')).toBeOnTheScreen();
});

test('a document whose URL has expired is downloaded from a new one', async () => {
  const attachment = { fileName: 'Устав.pdf', mimeType: 'application/pdf', url: '/a?expires=1' };
  const { platform, server } = await renderChat([{ type: 'file', attachment }]);
  server.on('getMessage', { attachment: { ...attachment, url: '/a?expires=9999999999' } });

  await userEvent.press(screen.getByText('Устав.pdf'));

  const expected = { name: 'Устав.pdf', url: '/a?expires=9999999999' };
  await waitFor(() => expect(platform.files.download).toHaveBeenCalledWith(expected));
});

test('a photo whose URL has expired is loaded from a new one', async () => {
  const attachment = { mimeType: 'image/jpeg', url: '/a?expires=1' };
  const { server } = await renderChat([{ type: 'image', attachment }]);
  server.on('getMessage', { attachment: { ...attachment, url: '/a?expires=9999999999' } });

  fireEvent(screen.getByTestId('platform-Image'), 'error');

  expect(await screen.findByTestId('platform-Image')).toHaveProp('uri', '/a?expires=9999999999');
});

test('an oversize document is refused before it is attached', async () => {
  const { platform } = await renderChat();
  const file = createFakeFile({ mimeType: 'application/pdf', size: 11 * 1024 * 1024 });
  platform.pickers.pickDocuments.mockResolvedValue([file]);

  await pressButton('Attach');
  await userEvent.press(await screen.findByRole('menuitem', { name: 'Document' }));

  expect(await screen.findByText('The file is larger than 10 MB.')).toBeOnTheScreen();
});
