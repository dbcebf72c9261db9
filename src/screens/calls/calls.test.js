import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildRecord, createFakeServer, renderScreen } from '../../../dev/testing';
import { createFakeStream } from '../../../dev/testing/fakePlatform';
import { signedOut } from '../../store/authSlice';
import { callRequested } from '../../store/callSlice';

const PEER = buildRecord('MemberSummary', { id: '70', name: 'Elif Yılmaz', isDeleted: false });
const ICE_SERVERS = [{ urls: ['turn:127.0.0.1'], username: '1:1', credential: 'credential' }];

function buildCall(overrides) {
  const defaults = { id: '9', peer: PEER, kind: 'video', state: 'ringing', wasBusy: false };
  return buildRecord('Call', { ...defaults, isOutgoing: false, ...overrides });
}

function buildJoinAck(overrides) {
  return { data: { call: buildCall(overrides), iceServers: ICE_SERVERS } };
}

async function renderMessages(server = createFakeServer()) {
  server.socket.on('call:invite', () => buildJoinAck({ isOutgoing: true }));
  server.socket.on('call:accept', () => buildJoinAck({ state: 'active' }));
  server.socket.on('call:heartbeat', () => ({ data: buildCall() }));
  const app = await renderScreen('Messages', { server });
  await waitFor(() => expect(server.socket.isConnected()).toBe(true));
  return {
    ...app,
    socket: server.socket,
    placeCall: () => act(async () => app.store.dispatch(callRequested(buildCall()))),
    getConnection: () => app.platform.rtc.createPeerConnection.mock.results[0].value,
  };
}

async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function renderConnectedCall() {
  const app = await renderMessages();
  await app.socket.emit('call:incoming', buildCall());
  await press('Accept');
  await act(async () => app.getConnection().setConnectionState('connected'));
  return app;
}

function deferResult() {
  let resolve;
  const promise = new Promise(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve: value => act(async () => resolve(value)) };
}

describe('an incoming call', () => {
  test('rings without opening the camera', async () => {
    const { socket, platform } = await renderMessages();

    await socket.emit('call:incoming', buildCall());

    expect(screen.getByText('Incoming video call')).toBeOnTheScreen();
    expect(platform.callAudio.startRingtone).toHaveBeenCalledTimes(1);
    expect(platform.rtc.getUserMedia).not.toHaveBeenCalled();
  });

  test('stops ringing and removes its notification when another device answers', async () => {
    const { socket, platform } = await renderMessages();
    await socket.emit('call:incoming', buildCall());

    await socket.emit('call:updated', buildCall({ state: 'active' }));

    expect(screen.queryByTestId('call-screen')).not.toBeOnTheScreen();
    expect(platform.notifications.cancel).toHaveBeenCalledWith('ortak://chats/70');
    expect(socket.getEvents('call:decline')).toEqual([]);
  });

  test('can still be declined after the microphone is denied', async () => {
    const { socket, platform } = await renderMessages();
    platform.simulate.denyPermission('microphone');
    await socket.emit('call:incoming', buildCall());

    await press('Accept');
    expect(await screen.findByText(/Microphone access is off/)).toBeOnTheScreen();
    await press('Decline');

    expect(socket.getEvents('call:accept')).toEqual([]);
    expect(socket.getEvents('call:decline')).toEqual([{ callId: '9' }]);
  });

  test('answers an offer that arrives before the ack of accept', async () => {
    const { socket } = await renderMessages();
    const ack = deferResult();
    socket.on('call:accept', () => ack.promise);
    await socket.emit('call:incoming', buildCall());
    await press('Accept');

    const description = { type: 'offer', sdp: 'offer-sdp', offerNumber: 1 };
    await socket.emit('call:signal', { callId: '9', description });
    await ack.resolve(buildJoinAck({ state: 'active' }));

    expect(socket.getEvents('call:signal')[0].description.type).toBe('answer');
  });
});

describe('an outgoing call', () => {
  test('says that the callee is busy', async () => {
    const { socket, placeCall } = await renderMessages();
    socket.on('call:invite', () => buildJoinAck({ state: 'missed', wasBusy: true }));

    await placeCall();

    expect(await screen.findByText('On another call')).toBeOnTheScreen();
  });

  test("shows the server's refusal and releases the devices", async () => {
    const { socket, platform, placeCall } = await renderMessages();
    socket.on('call:invite', () => ({ error: { code: 'blocked', message: 'Blocked' } }));

    await placeCall();

    expect(await screen.findByText('You cannot contact this member.')).toBeOnTheScreen();
    expect(platform.rtc.releaseStream).toHaveBeenCalledTimes(1);
  });

  test('releases a camera that opens after the cancellation', async () => {
    const { socket, platform, placeCall } = await renderMessages();
    const capture = deferResult();
    const stream = createFakeStream({ video: true });
    platform.rtc.getUserMedia.mockReturnValue(capture.promise);
    await placeCall();

    await press('End');
    await capture.resolve(stream);

    expect(platform.rtc.releaseStream).toHaveBeenCalledWith(stream);
    expect(socket.getEvents('call:invite')).toEqual([]);
  });

  test('is ended on the server when it was cancelled before the ack', async () => {
    const { socket, placeCall } = await renderMessages();
    const ack = deferResult();
    socket.on('call:invite', () => ack.promise);
    await placeCall();

    await press('End');
    await ack.resolve(buildJoinAck({ isOutgoing: true }));

    expect(socket.getEvents('call:end')).toEqual([{ callId: '9' }]);
  });

  test("becomes the answer to the other member's simultaneous call", async () => {
    const { socket, placeCall, getConnection } = await renderMessages();
    socket.on('call:invite', () => buildJoinAck({ state: 'active', isOutgoing: false }));

    await placeCall();

    expect(await screen.findByText('Connecting…')).toBeOnTheScreen();
    expect(getConnection().createOffer).not.toHaveBeenCalled();
  });
});

describe('a connected call', () => {
  test('uses the ICE servers that the API issued', async () => {
    const { getConnection } = await renderConnectedCall();

    expect(getConnection().configuration).toEqual({ iceServers: ICE_SERVERS });
  });

  test('stays muted when the camera is turned off', async () => {
    const { platform } = await renderConnectedCall();

    await press('Mute', 'switch');
    await press('Camera', 'switch');

    const audioStream = await platform.rtc.getUserMedia.mock.results[1].value;
    expect(audioStream.getTracks()).toMatchObject([{ kind: 'audio', enabled: false }]);
  });

  test('switches to the back camera', async () => {
    const { platform } = await renderConnectedCall();

    await press('Switch camera');

    expect(platform.rtc.switchCamera).toHaveBeenCalledWith(expect.anything(), 'environment');
  });

  test('leaves the speaker, on which a video call starts', async () => {
    const { platform } = await renderConnectedCall();

    await press('Speaker', 'switch');

    expect(platform.callAudio.setSpeaker).toHaveBeenLastCalledWith(false);
  });

  test('says that it is reconnecting', async () => {
    const { getConnection } = await renderConnectedCall();

    await act(async () => getConnection().setConnectionState('disconnected'));

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  });

  test('continues while it is minimised', async () => {
    const { getConnection } = await renderConnectedCall();

    await press('Minimise call');

    expect(screen.getByRole('button', { name: 'Return to call' })).toBeOnTheScreen();
    expect(getConnection().close).not.toHaveBeenCalled();
  });

  test('ends when the heartbeat after a reconnect reports its end', async () => {
    const { socket } = await renderConnectedCall();
    socket.on('call:heartbeat', () => ({ data: buildCall({ state: 'ended' }) }));

    await socket.setReachable(false);
    await socket.setReachable(true);

    expect(await screen.findByText(/Call ended/)).toBeOnTheScreen();
  });

  test('releases the devices on sign-out', async () => {
    const { store, platform, getConnection } = await renderConnectedCall();

    await act(async () => store.dispatch(signedOut()));

    expect(platform.rtc.releaseStream).toHaveBeenCalledTimes(1);
    expect(platform.callAudio.stop).toHaveBeenCalledTimes(1);
    expect(getConnection().close).toHaveBeenCalledTimes(1);
  });
});

describe('at start', () => {
  test('the app rings for a call that began while it was closed', async () => {
    const server = createFakeServer();
    server.socket.on('call:sync', () => ({ data: { call: buildCall(), isOnThisDevice: false } }));

    await renderMessages(server);

    expect(await screen.findByText('Incoming video call')).toBeOnTheScreen();
  });

  test('the app ends the call that it held before a restart', async () => {
    const server = createFakeServer();
    const call = buildCall({ state: 'active' });
    server.socket.on('call:sync', () => ({ data: { call, isOnThisDevice: true } }));

    await renderMessages(server);

    await waitFor(() => expect(server.socket.getEvents('call:end')[0]).toEqual({ callId: '9' }));
  });
});

describe('the call log', () => {
  async function callBackFromLog(refusal) {
    const server = createFakeServer();
    server.add('Call', buildCall({ state: 'missed', kind: 'voice' }));
    server.on('getCallPermission', { refusal });
    const app = await renderMessages(server);
    await userEvent.press(screen.getByText('Calls'));
    await press('Call Elif Yılmaz');
    return app;
  }

  test('calls back with the kind of the logged call', async () => {
    const { socket } = await callBackFromLog(null);

    expect(await screen.findByText('Ringing…')).toBeOnTheScreen();
    expect(socket.getEvents('call:invite')).toMatchObject([{ calleeId: '70', kind: 'voice' }]);
  });

  test('offers Connect, without opening the microphone, when there is no contact', async () => {
    const { platform } = await callBackFromLog('call_needs_contact');

    expect(await screen.findByRole('button', { name: 'Connect' })).toBeOnTheScreen();
    expect(platform.rtc.getUserMedia).not.toHaveBeenCalled();
  });
});
