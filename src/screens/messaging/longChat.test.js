import { screen } from '@testing-library/react-native';

import { createFakeChat, createFakeServer, renderScreen } from '../../../dev/testing';
import { selectCachedMessages } from '../../api/messageHistory';

test.each([100, 10_000])('a chat of %i messages opens with one page', async messageCount => {
  const server = createFakeServer();
  const chat = createFakeChat(server);
  for (let index = 0; index < messageCount; index += 1) {
    chat.add({ text: 'Merhaba' });
  }

  const { store } = await renderScreen('Chat', { params: { userId: chat.peer.id }, server });
  const bubbles = await screen.findAllByTestId('message-bubble');

  expect(server.getRequests('listMessages')).toHaveLength(1);
  expect(selectCachedMessages(store.getState(), chat.peer.id)).toHaveLength(30);
  expect(bubbles.length).toBeLessThan(30);
});
