import { once } from 'node:events';
import { createServer } from 'node:http';

import { waitFor } from '@testing-library/react-native';
import { Server } from 'socket.io';

import { createTokens } from '../../dev/testing/fakeServer';
import { createTokenManager } from '../api/tokenManager';
import { createSocket } from './socket';

let ioServer;
let socket;
let refusedTokens;
let requestTokens;

async function openSocket(tokens = createTokens('1')) {
  const tokenManager = createTokenManager({
    tokenStore: { setTokens: async () => {} },
    requestTokens,
    onRefused: () => {},
  });
  await tokenManager.save(tokens);
  const url = `http://127.0.0.1:${ioServer.httpServer.address().port}`;
  socket = createSocket({ url, tokenManager });
  socket.open();
  return waitForConnection();
}

async function waitForConnection() {
  const serverSocket = await new Promise(resolve => ioServer.once('connection', resolve));
  await waitFor(() => expect(socket.isConnected()).toBe(true));
  return serverSocket;
}

beforeEach(async () => {
  refusedTokens = new Set();
  requestTokens = jest.fn(async () => createTokens('1'));
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  ioServer = new Server(httpServer).use((serverSocket, next) =>
    next(refusedTokens.has(serverSocket.handshake.auth.token) ? new Error('refused') : undefined),
  );
});

afterEach(async () => {
  socket.close();
  await ioServer.close();
});

test('presents the access token in the handshake, not in the URL', async () => {
  const tokens = createTokens('1');

  const { handshake } = await openSocket(tokens);

  expect(handshake.auth).toEqual({ token: tokens.accessToken });
  expect(handshake.url).not.toContain(tokens.accessToken);
});

test('refreshes the token and connects after a refusal', async () => {
  const tokens = createTokens('1');
  refusedTokens.add(tokens.accessToken);

  const { handshake } = await openSocket(tokens);

  expect(handshake.auth.token).not.toBe(tokens.accessToken);
  expect(requestTokens).toHaveBeenCalledTimes(1);
});

test('keeps trying when the refresh after a refusal fails', async () => {
  const tokens = createTokens('1');
  refusedTokens.add(tokens.accessToken);
  requestTokens.mockRejectedValueOnce(new Error('Network Error'));

  await openSocket(tokens);

  expect(requestTokens).toHaveBeenCalledTimes(2);
});

test('reconnects with a new token after the server closes the socket', async () => {
  const firstSocket = await openSocket();

  firstSocket.disconnect();
  const secondSocket = await waitForConnection();

  expect(secondSocket.handshake.auth.token).not.toBe(firstSocket.handshake.auth.token);
});

test('reports a reconnect after a lost transport, and keeps the token', async () => {
  const serverSocket = await openSocket();
  const listener = jest.fn();
  socket.subscribe('connect', listener);

  serverSocket.conn.close();
  await waitForConnection();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(requestTokens).not.toHaveBeenCalled();
});

test('renews a token that is about to expire over the open connection', async () => {
  const tokens = createTokens('1', 30);
  const serverSocket = await openSocket(tokens);

  const [{ token }, sendAck] = await once(serverSocket, 'session:renew');
  sendAck({ data: null });

  expect(token).toBe((await requestTokens.mock.results[0].value).accessToken);
  expect(serverSocket.connected).toBe(true);
});

test('resolves the data of an ack', async () => {
  const serverSocket = await openSocket();
  serverSocket.on('message:send', ({ text }, sendAck) => sendAck({ data: { id: '7', text } }));

  await expect(socket.sendWithAck('message:send', { text: 'Hazır 📦' })).resolves.toEqual({
    id: '7',
    text: 'Hazır 📦',
  });
});

test('rejects with the error of an ack', async () => {
  const serverSocket = await openSocket();
  serverSocket.on('message:send', (_payload, sendAck) =>
    sendAck({ error: { code: 'blocked', message: 'The recipient is blocked' } }),
  );

  await expect(socket.sendWithAck('message:send', {})).rejects.toEqual({
    status: null,
    code: 'blocked',
    message: 'The recipient is blocked',
    fields: {},
    details: {},
  });
});

test('rejects with network_error instead of buffering while closed', async () => {
  await openSocket();
  socket.close();

  await expect(socket.sendWithAck('message:send', {})).rejects.toMatchObject({
    code: 'network_error',
  });
});
