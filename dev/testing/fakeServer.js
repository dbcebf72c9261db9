import { AxiosError } from 'axios';

import { createFakeSocketServer } from './fakeSocketServer';
import { assertMatchesSchema, OPERATIONS } from './openapi';
import { buildValue } from './records';
import { createRecordStore, Refusal } from './recordStore';

const ACCESS_TOKEN_SECONDS = 15 * 60;

// The schema's default snapshot has no rates at all, which the real server never returns.
const INITIAL_HANDLERS = {
  getRates() {
    throw new Refusal({ status: 503, code: 'rates_unavailable' });
  },
};

let tokenCount = 0;

/** Returns unsigned tokens with the claims that the app reads. */
export function createTokens(userId, lifetimeSeconds = ACCESS_TOKEN_SECONDS) {
  tokenCount += 1;
  const iat = Math.floor(Date.now() / 1000);
  const claims = { sub: userId, iat, exp: iat + lifetimeSeconds, jti: tokenCount };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return { accessToken: `access.${payload}.`, refreshToken: `refresh.${payload}.` };
}

function findOperation(isMatch, description) {
  const operation = OPERATIONS.find(isMatch);
  if (!operation) {
    throw new Error(`server/openapi.json has no operation ${description}`);
  }
  return operation;
}

function checkOperationName(name) {
  return findOperation(operation => operation.name === name, name).name;
}

function readRequest(operation, { url, params: query = {}, data, headers, signal }) {
  return {
    params: { ...operation.pattern.exec(url).groups },
    query: Object.fromEntries(Object.entries(query).filter(([, value]) => value != null)),
    body: data instanceof FormData ? Object.fromEntries(data) : data && JSON.parse(data),
    token: headers.get('Authorization')?.replace('Bearer ', ''),
    signal,
  };
}

/**
 * An in-memory API. It stores and returns records and knows no business rule; a test states any
 * other reply with `on` or `fail`. Request bodies and replies must match server/openapi.json.
 */
export function createFakeServer() {
  const { answer, ...records } = createRecordStore();
  const socket = createFakeSocketServer();
  const handlers = new Map(Object.entries(INITIAL_HANDLERS));
  const requests = [];
  const contractErrors = [];
  let isReachable = true;

  async function createReply(config) {
    const operation = findOperation(
      ({ method, pattern }) => method === config.method && pattern.test(config.url),
      `${config.method} ${config.url}`,
    );
    const { name, status, requestSchema, responseSchema } = operation;
    const request = readRequest(operation, config);
    requests.push({ name, request });
    if (requestSchema) {
      assertMatchesSchema(requestSchema, request.body ?? {}, `The request of ${name}`);
    }
    const result = await (handlers.has(name)
      ? handlers.get(name)(request)
      : answer(operation, request));
    if (!responseSchema) {
      return { status, data: '' };
    }
    const data = buildValue(responseSchema, result);
    assertMatchesSchema(responseSchema, data, `The reply of ${name}`);
    return { status, data: JSON.stringify(data) };
  }

  async function httpAdapter(config) {
    if (!isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    try {
      return { ...(await createReply(config)), config };
    } catch (error) {
      if (error instanceof Refusal) {
        const response = { status: error.status, data: error.body, config };
        throw new AxiosError(error.message, AxiosError.ERR_BAD_REQUEST, config, null, response);
      }
      if (!(error instanceof AxiosError)) {
        contractErrors.push(error);
      }
      throw error;
    }
  }

  /** `reply` is the reply or `({params, query, body, token}) => reply`. Defaults complete it. */
  function on(operationName, reply) {
    const handler = typeof reply === 'function' ? reply : () => reply;
    handlers.set(checkOperationName(operationName), handler);
  }

  return {
    ...records,
    contractErrors,
    on,
    socket,
    transport: { httpAdapter, createConnection: socket.createConnection },

    /** Refuses an operation with `{status, code, fields, details}`, or without it as a lost reply. */
    fail(operationName, error) {
      on(operationName, () => {
        throw error ? new Refusal(error) : new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      });
    },

    /** Undoes `on` and `fail`. */
    restore: operationName => void handlers.delete(checkOperationName(operationName)),

    /** Returns the `{params, query, body, token, signal}` of each request to an operation so far. */
    getRequests(operationName) {
      checkOperationName(operationName);
      return requests.filter(({ name }) => name === operationName).map(({ request }) => request);
    },

    setReachable(value) {
      isReachable = value;
    },
  };
}
