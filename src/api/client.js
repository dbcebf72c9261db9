import axios from 'axios';

import { toApiError } from './errors';
import { createTokenManager } from './tokenManager';

const REQUEST_TIMEOUT_MS = 20_000;

/**
 * Creates the HTTP client and the token manager that it shares with the socket.
 *
 * @param {object} options
 * @param {import('../platform/types').Platform} options.platform
 * @param {() => void} options.onSessionExpired
 * @param {import('axios').AxiosAdapter} [options.httpAdapter] Replaces the network.
 */
export function createClient({ platform, onSessionExpired, httpAdapter }) {
  const http = axios.create({
    adapter: httpAdapter,
    baseURL: platform.apiUrl,
    paramsSerializer: { indexes: null },
    timeout: REQUEST_TIMEOUT_MS,
  });

  function sendWithToken(config, token) {
    const authorization = token && { Authorization: `Bearer ${token}` };
    return http.request({ ...config, headers: { ...config.headers, ...authorization } });
  }

  const tokenManager = createTokenManager({
    tokenStore: platform.tokenStore,
    onRefused: onSessionExpired,
    async requestTokens(refreshToken) {
      const response = await sendWithToken({ method: 'POST', url: '/auth/refresh' }, refreshToken);
      return response.data;
    },
  });

  async function sendWithRefresh(config) {
    const accessToken = tokenManager.getAccessToken();
    const userId = tokenManager.getUserId();
    try {
      return await sendWithToken(config, accessToken);
    } catch (error) {
      if (!accessToken || error.response?.status !== 401) {
        throw error;
      }
      await tokenManager.refresh(accessToken);
      // After a change of account, a repeat would act as the other member.
      if (tokenManager.getUserId() !== userId) {
        throw error;
      }
      return sendWithToken(config, tokenManager.getAccessToken());
    }
  }

  /** Resolves the reply's body (`null` for 204), or rejects with an `ApiError`. */
  async function sendRequest(config) {
    try {
      const response = await sendWithRefresh(config);
      return response.status === 204 ? null : response.data;
    } catch (error) {
      throw toApiError(error);
    }
  }

  return { sendRequest, tokenManager };
}
