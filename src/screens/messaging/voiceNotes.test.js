import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildRecord,
  createFakeChat,
  createFakeServer,
  pressButton,
  renderScreen,
} from '../../../dev/testing';

const TRACK_WIDTH = 200;
const DURING_CALL_NOTICE = 'Voice notes are unavailable during a call.';

/** Opens a chat with a voice note of 40 seconds. */
async function renderChat(url = '/media/a?expires=9999999999') {
  const server = createFakeServer();
  const chat = createFakeChat(server);
  chat.add({ type: 'audio', attachment: { url, mimeType: 'audio/mp4', durationSeconds: 40 } });
  const app = await renderScreen('Chat', { params: { userId: chat.peer.id }, server });
  await screen.findByTestId('message-bubble');
  return { ...app, chat };
}

function receiveCall({ chat, server }) {
  const call = buildRecord('Call', { peer: chat.peer, state: 'ringing' });
  server.socket.on('call:heartbeat', () => ({ data: call }));
  return server.socket.emit('call:incoming', call);
}

describe('playback', () => {
  async function startPlayback() {
    await pressButton('Play the voice note');
    await screen.findByRole('button', { name: 'Pause' });
  }

  async function pressTrack(fraction) {
    const track = screen.getByTestId('voice-note-track');
    fireEvent(track, 'layout', { nativeEvent: { layout: { width: TRACK_WIDTH } } });
    const nativeEvent = { locationX: fraction * TRACK_WIDTH };
    await act(async () => fireEvent(track, 'pressIn', { nativeEvent }));
  }

  test('a press on the track seeks to that position', async () => {
    const { platform } = await renderChat();
    await startPlayback();

    await pressTrack(0.75);

    expect(platform.voicePlayer.seek).toHaveBeenCalledWith(30_000);
    expect(screen.getByText('0:30')).toBeOnTheScreen();
  });

  test('the track of a note that has not started does not seek the shared player', async () => {
    const { platform } = await renderChat();

    await pressTrack(0.75);

    expect(platform.voicePlayer.seek).not.toHaveBeenCalled();
  });

  test('it cannot start during a call', async () => {
    const { platform, ...app } = await renderChat();
    await receiveCall(app);

    await pressButton('Play the voice note');

    expect(screen.getByText(DURING_CALL_NOTICE)).toBeOnTheScreen();
    expect(platform.voicePlayer.play).not.toHaveBeenCalled();
  });

  test('an incoming call stops it', async () => {
    const { platform, ...app } = await renderChat();
    await startPlayback();

    await receiveCall(app);

    expect(platform.voicePlayer.stop).toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Play the voice note' })).toBeOnTheScreen();
  });

  test('a call that arrives while an expired URL is renewed keeps it from starting', async () => {
    const { platform, ...app } = await renderChat('/media/a?expires=1');
    let sendReply;
    const reply = new Promise(resolve => (sendReply = resolve));
    app.server.on('getMessage', () => reply);
    await pressButton('Play the voice note');
    await receiveCall(app);

    await act(async () => sendReply(app.chat.messages[0]));

    await screen.findByRole('button', { name: 'Play the voice note', disabled: false });
    expect(platform.voicePlayer.play).not.toHaveBeenCalled();
  });
});

describe('recording', () => {
  async function recordFor(durationMs) {
    const app = await renderChat();
    await pressButton('Record a voice note');
    await screen.findByLabelText('Recording');
    const [{ onProgress }] = app.platform.voiceRecorder.start.mock.lastCall;
    await act(async () => onProgress({ durationMs, level: 0.5 }));
    return app;
  }

  test('a denied microphone leads to the settings', async () => {
    const { platform } = await renderChat();
    platform.simulate.denyPermission('microphone');

    await pressButton('Record a voice note');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('a voice note cannot be recorded during a call', async () => {
    const { platform, ...app } = await renderChat();
    await receiveCall(app);

    await pressButton('Record a voice note');

    expect(screen.getByText(DURING_CALL_NOTICE)).toBeOnTheScreen();
    expect(platform.voiceRecorder.start).not.toHaveBeenCalled();
  });

  test('an incoming call stops the recorder and keeps the note', async () => {
    const { platform, ...app } = await renderChat();
    await pressButton('Record a voice note');
    await screen.findByLabelText('Recording');

    await receiveCall(app);

    expect(platform.voiceRecorder.stop).toHaveBeenCalled();
    expect(platform.voiceRecorder.cancel).not.toHaveBeenCalled();
  });

  test('leaving the chat during a recording releases the microphone', async () => {
    const { navigation, platform } = await renderChat();
    await pressButton('Record a voice note');
    await screen.findByLabelText('Recording');

    act(() => navigation.goBack());

    await waitFor(() => expect(platform.voiceRecorder.cancel).toHaveBeenCalled());
  });

  describe('after Send', () => {
    afterEach(() => jest.restoreAllMocks());

    async function pressRecordAfter(delayMs) {
      const { platform } = await renderChat();
      const sentAt = Date.now();
      const getTime = jest.spyOn(Date, 'now').mockReturnValue(sentAt);
      fireEvent.changeText(await screen.findByLabelText('Message'), 'Salam');
      await pressButton('Send');
      getTime.mockReturnValue(sentAt + delayMs);
      await pressButton('Record a voice note');
      return platform.voiceRecorder;
    }

    test('the second tap of a double tap does not start it', async () => {
      const voiceRecorder = await pressRecordAfter(200);

      expect(voiceRecorder.start).not.toHaveBeenCalled();
    });

    test('a later tap starts it', async () => {
      const voiceRecorder = await pressRecordAfter(1000);

      expect(voiceRecorder.start).toHaveBeenCalled();
    });
  });

  test('it goes on at 4:58', async () => {
    const { platform } = await recordFor(298_000);

    expect(platform.voiceRecorder.stop).not.toHaveBeenCalled();
  });

  test('it stops before five minutes and says why', async () => {
    const { platform } = await recordFor(299_000);

    expect(platform.voiceRecorder.stop).toHaveBeenCalled();
    expect(screen.getByText(/A voice note can last up to 5 minutes/)).toBeOnTheScreen();
  });

  test('a note that stopped at the limit can be sent', async () => {
    const { platform, server } = await recordFor(299_000);
    server.on('uploadMedia', { id: 'a'.repeat(32) });

    await pressButton('Send');

    await waitFor(() =>
      expect(server.socket.getEvents('message:send')).toMatchObject([{ type: 'audio' }]),
    );
    expect(platform.voiceRecorder.stop).toHaveBeenCalledTimes(1);
  });
});
