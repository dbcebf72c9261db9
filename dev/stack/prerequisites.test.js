import net from 'node:net';

import { requireFreePorts } from './prerequisites';

const HOST = '127.0.0.1';

let server;

beforeEach(async () => {
  jest.spyOn(process, 'exit').mockImplementation(() => {});
  jest.spyOn(console, 'error').mockImplementation(() => {});
  server = net.createServer();
  await new Promise(resolve => server.listen(0, HOST, resolve));
});

afterEach(() => {
  server.close();
  jest.restoreAllMocks();
});

test('a busy port exits with the variable that sets it', async () => {
  const { port } = server.address();

  await requireFreePorts(HOST, { API_PORT: port });

  expect(console.error).toHaveBeenCalledWith(expect.stringMatching(`${port} is in use.*API_PORT`));
  expect(process.exit).toHaveBeenCalledWith(1);
});

test('a free port does not exit', async () => {
  await requireFreePorts(HOST, { API_PORT: 0 });

  expect(process.exit).not.toHaveBeenCalled();
});
