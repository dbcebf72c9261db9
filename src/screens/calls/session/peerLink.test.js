import { createFakePlatform, createFakeStream } from '../../../../dev/testing/fakePlatform';
import { createPeerLink } from './peerLink';

const CANDIDATE = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };

const advanceTime = milliseconds => jest.advanceTimersByTimeAsync(milliseconds);

async function openLink({ isCaller }) {
  const { rtc } = createFakePlatform();
  const callbacks = { sendSignal: jest.fn(), onRemoteVideo: jest.fn(), onStateChange: jest.fn() };
  const stream = createFakeStream();
  const link = createPeerLink({ rtc, iceServers: [], isCaller, stream, ...callbacks });
  await advanceTime(0);
  return { link, connection: rtc.createPeerConnection.mock.results[0].value, ...callbacks };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('queues a candidate that arrives before the offer', async () => {
  const { link, connection } = await openLink({ isCaller: false });

  link.receiveSignal({ candidate: CANDIDATE });
  await advanceTime(0);
  expect(connection.addIceCandidate).not.toHaveBeenCalled();

  link.receiveSignal({ description: { type: 'offer', sdp: 'offer-sdp', offerNumber: 1 } });
  await advanceTime(0);
  expect(connection.addIceCandidate).toHaveBeenCalledWith(CANDIDATE);
});

test('ignores the answer to an offer that has been replaced', async () => {
  const { link, connection } = await openLink({ isCaller: true });

  link.renegotiate();
  link.receiveSignal({ description: { type: 'answer', sdp: 'first', offerNumber: 1 } });
  link.receiveSignal({ description: { type: 'answer', sdp: 'second', offerNumber: 2 } });
  await advanceTime(0);

  expect(connection.setRemoteDescription.mock.calls).toEqual([[{ type: 'answer', sdp: 'second' }]]);
});

test('the callee asks for a restart instead of making an offer', async () => {
  const { link, sendSignal } = await openLink({ isCaller: false });

  link.renegotiate();

  expect(sendSignal.mock.calls).toEqual([[{ requestsRestart: true }]]);
});

test('restarts ICE while the connection is lost', async () => {
  const { connection } = await openLink({ isCaller: true });
  connection.setConnectionState('connected');

  connection.setConnectionState('disconnected');
  await advanceTime(8000);

  expect(connection.createOffer).toHaveBeenLastCalledWith({ iceRestart: true });
});

test('fails after 40 s without a connection', async () => {
  const { connection, onStateChange } = await openLink({ isCaller: false });
  connection.setConnectionState('connected');

  connection.setConnectionState('disconnected');
  await advanceTime(40_000);

  expect(onStateChange.mock.calls.flat()).toEqual(['connected', 'reconnecting', 'failed']);
});

test('does not fail once the connection has recovered', async () => {
  const { connection, onStateChange } = await openLink({ isCaller: true });
  ['connected', 'failed', 'connected'].forEach(connection.setConnectionState);

  await advanceTime(60_000);

  expect(onStateChange).toHaveBeenLastCalledWith('connected');
});
