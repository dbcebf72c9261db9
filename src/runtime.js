import { createClient } from './api/client';
import { createSocket } from './realtime/socket';
import { createStore } from './store/createStore';
import { expireSession } from './store/session';

/**
 * @typedef {object} Services
 * @property {import('./platform/types').Platform} platform
 * @property {(config: import('axios').AxiosRequestConfig) => Promise<unknown>} sendRequest
 * @property {ReturnType<typeof createSocket>} socket
 * @property {ReturnType<import('./api/tokenManager').createTokenManager>} tokenManager
 */

/**
 * Creates the objects that live as long as the app: the services, the store and its persistor.
 *
 * @param {import('./platform/types').Platform} platform
 * @param {{httpAdapter?: Function, createConnection?: Function}} [transport] Replaces the network.
 */
export function createRuntime(platform, { httpAdapter, createConnection } = {}) {
  const { sendRequest, tokenManager } = createClient({
    platform,
    httpAdapter,
    onSessionExpired: () => store.dispatch(expireSession()),
  });
  const socket = createSocket({ url: platform.apiUrl, tokenManager, createConnection });
  const services = { platform, sendRequest, socket, tokenManager };
  const { store, persistor } = createStore(services);
  return { ...services, store, persistor };
}
