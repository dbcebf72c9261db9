import { act, screen } from '@testing-library/react-native';
import fc from 'fast-check';

import {
  createFakeChat,
  createFakeFile,
  createFakeServer,
  renderComponent,
} from '../../dev/testing';
import { selectCachedMessages } from '../api/messageHistory';
import { useHistory } from '../screens/messaging/chat/useHistory';
import { queueMessages } from '../store/outbox';
import { messageRetried, selectOutboxMessages } from '../store/outboxSlice';
import { MessageDelivery } from './MessageDelivery';

const ALL_ATTEMPTS_MS = 40_000;
const PHOTO = { type: 'image', file: createFakeFile() };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function OpenChat() {
  useHistory('2');
  return <MessageDelivery />;
}

function advanceClock(milliseconds = 0) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Runs the outbox and one chat's history, without screens. */
async function openChat(storedMessageCount = 0) {
  const server = createFakeServer();
  const chat = createFakeChat(server);
  Array.from({ length: storedMessageCount }, () => chat.add({ text: 'Earlier' }));
  let app = await renderComponent(<OpenChat />, { server });
  await advanceClock(100);

  async function dispatch(action) {
    await act(async () => app.store.dispatch(action));
    await advanceClock(100);
  }

  return {
    ...chat,
    server,
    platform: app.platform,
    setOnline: isOnline => app.setOnline(isOnline),
    send: (content, recipient = chat.peer) => dispatch(queueMessages(recipient, [content])),
    sendText: text => dispatch(queueMessages(chat.peer, [{ type: 'text', text }])),
    retry: message => dispatch(messageRetried(message)),
    getOutbox: () => selectOutboxMessages(app.store.getState()),
    getHistory: () => selectCachedMessages(app.store.getState(), chat.peer.id),
    getStoredTexts: () => chat.messages.map(message => message.text),
    async restart() {
      app = await app.restart();
    },
    async close() {
      screen.unmount();
      await app.stop();
    },
  };
}

function loseAck() {
  throw new Error('The ack was lost');
}

function getErrorCodes(chat) {
  return chat.getOutbox().map(message => message.error?.code);
}

describe('the outbox', () => {
  test('a message stays sending for as long as the phone is offline', async () => {
    const chat = await openChat();
    await chat.setOnline(false);

    await chat.sendText('Merhaba');
    await advanceClock(10 * ALL_ATTEMPTS_MS);

    expect(getErrorCodes(chat)).toEqual([undefined]);
  });

  test('messages are sent in order after a restart', async () => {
    const chat = await openChat();
    await chat.setOnline(false);
    await chat.sendText('First');
    await chat.sendText('Second');

    await chat.restart();
    await chat.setOnline(true);
    await advanceClock(100);

    expect(chat.getStoredTexts()).toEqual(['First', 'Second']);
  });

  test('a message fails after three unacknowledged attempts', async () => {
    const chat = await openChat();
    chat.server.socket.on('message:send', loseAck);

    await chat.sendText('Merhaba');
    await advanceClock(ALL_ATTEMPTS_MS);

    expect(chat.server.socket.getEvents('message:send')).toHaveLength(3);
    expect(getErrorCodes(chat)).toEqual(['network_error']);
  });

  test('Retry sends the messages that waited behind a failed one, in order', async () => {
    const chat = await openChat();
    await chat.server.socket.setReachable(false);
    await chat.sendText('First');
    await chat.sendText('Second');
    await advanceClock(ALL_ATTEMPTS_MS);
    await chat.server.socket.setReachable(true);
    expect(getErrorCodes(chat)).toEqual(['network_error', 'network_error']);

    await chat.retry(chat.getOutbox()[1]);

    expect(chat.getStoredTexts()).toEqual(['First', 'Second']);
  });

  test('a refused message fails at once and does not hold up the next', async () => {
    const chat = await openChat();
    chat.server.socket.on('message:send', payload =>
      payload.text === 'Refused' ? { error: { code: 'not_found' } } : chat.store(payload),
    );

    await chat.sendText('Refused');
    await chat.sendText('Accepted');

    expect(getErrorCodes(chat)).toEqual(['not_found']);
    expect(chat.getStoredTexts()).toEqual(['Accepted']);
  });

  test('an upload in one chat does not hold up another chat', async () => {
    const chat = await openChat();
    chat.server.on('uploadMedia', () => new Promise(() => {}));

    await chat.send(PHOTO, { ...chat.peer, id: '3' });
    await chat.sendText('Merhaba');

    expect(chat.getStoredTexts()).toEqual(['Merhaba']);
  });

  test('the local file is kept until the ack', async () => {
    const chat = await openChat();
    chat.server.socket.on('message:send', loseAck);
    await chat.send(PHOTO);
    expect(chat.platform.files.remove).not.toHaveBeenCalled();

    chat.server.socket.on('message:send', chat.store);
    await advanceClock(ALL_ATTEMPTS_MS);

    expect(chat.platform.files.remove).toHaveBeenCalledTimes(1);
    expect(chat.server.getRequests('uploadMedia')).toHaveLength(1);
  });

  test('a file that the server no longer has is uploaded again', async () => {
    const chat = await openChat();
    const sendHandler = jest.fn(chat.store);
    sendHandler.mockReturnValueOnce({ error: { code: 'media_not_found' } });
    chat.server.socket.on('message:send', sendHandler);

    await chat.send(PHOTO);
    await advanceClock(ALL_ATTEMPTS_MS);

    expect(chat.server.getRequests('uploadMedia')).toHaveLength(2);
    expect(chat.messages).toHaveLength(1);
  });
});

describe('catching up', () => {
  async function missMessages(chat, count) {
    await chat.server.socket.setReachable(false);
    Array.from({ length: count }, () => chat.add({ text: 'Missed' }));
    await chat.server.socket.setReachable(true);
    await advanceClock(100);
  }

  test.each([3, 45])('%i missed messages arrive once and in order', async count => {
    const chat = await openChat(2);

    await missMessages(chat, count);

    expect(chat.getHistory()).toEqual(chat.messages);
  });

  test('after a long absence the history restarts from the newest page', async () => {
    const chat = await openChat(2);

    await missMessages(chat, 200);

    expect(chat.getHistory()).toEqual(chat.messages.slice(-30));
  });

  test('an event after a lost one fetches the lost message', async () => {
    const chat = await openChat(2);

    chat.add({ text: 'Its event was lost' });
    await chat.deliver({ text: 'Delivered' });
    await advanceClock(100);

    expect(chat.getHistory()).toEqual(chat.messages);
  });
});

describe('under random faults', () => {
  function failNextSend(chat, { isStored }) {
    chat.server.socket.on('message:send', payload => {
      chat.server.socket.on('message:send', chat.store);
      return loseAck(isStored && chat.store(payload));
    });
  }

  async function retryFailedMessage(chat) {
    const failedMessage = chat.getOutbox().find(message => message.error);
    await (failedMessage && chat.retry(failedMessage));
  }

  const STEPS = {
    async write(chat, writtenTexts) {
      // A failed message waits for the member, who here always presses Retry before writing on.
      await retryFailedMessage(chat);
      writtenTexts.push(`Message ${writtenTexts.length}`);
      await chat.sendText(writtenTexts.at(-1));
    },
    receive: chat => chat.deliver({ text: 'Reply' }),
    loseAck: chat => failNextSend(chat, { isStored: true }),
    loseRequest: chat => failNextSend(chat, { isStored: false }),
    dropSocket: chat => chat.server.socket.setReachable(false),
    restoreSocket: chat => chat.server.socket.setReachable(true),
    goOffline: chat => chat.setOnline(false),
    goOnline: chat => chat.setOnline(true),
    restart: chat => chat.restart(),
    wait: () => advanceClock(15_000),
  };
  const stepNames = fc.constantFrom('write', 'write', ...Object.keys(STEPS));

  async function checkDelivery(steps) {
    const chat = await openChat();
    const writtenTexts = [];
    for (const name of [...steps, 'goOnline', 'restoreSocket', 'wait']) {
      await STEPS[name](chat, writtenTexts);
    }
    await retryFailedMessage(chat);
    await advanceClock(ALL_ATTEMPTS_MS);
    const [outbox, history] = [chat.getOutbox(), chat.getHistory()];
    await chat.close();

    expect(chat.getStoredTexts().filter(text => text !== 'Reply')).toEqual(writtenTexts);
    expect(outbox).toEqual([]);
    expect(history).toEqual(chat.messages);
  }

  test('every message arrives exactly once, in order', async () => {
    const steps = fc.array(stepNames, { minLength: 10, maxLength: 25 });
    await fc.assert(fc.asyncProperty(steps, checkDelivery), { seed: 20270110, numRuns: 30 });
  }, 180_000);
});
