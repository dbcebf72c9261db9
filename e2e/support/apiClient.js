import { openAsBlob } from 'node:fs';
import path from 'node:path';

import { e2eSettings } from '../../dev/settings';

/**
 * Creates a client of the API that acts as the holder of `accessToken`, or anonymously. Each
 * method resolves the response's JSON, and rejects with the status and body of a refusal.
 */
export function createApiClient(accessToken) {
  const authorization = accessToken && { Authorization: `Bearer ${accessToken}` };

  async function sendRequest(method, url, { body, headers } = {}) {
    const response = await fetch(e2eSettings.apiUrl + url, {
      method,
      body,
      headers: { ...authorization, ...headers },
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  }

  function sendJson(method, url, data = {}) {
    const headers = { 'Content-Type': 'application/json' };
    return sendRequest(method, url, { body: JSON.stringify(data), headers });
  }

  return {
    get: (url, query) => sendRequest('GET', query ? `${url}?${new URLSearchParams(query)}` : url),
    post: (url, data) => sendJson('POST', url, data),
    put: (url, data) => sendJson('PUT', url, data),
    patch: (url, data) => sendJson('PATCH', url, data),
    delete: url => sendRequest('DELETE', url),
    async upload(filePath, purpose) {
      const body = new FormData();
      body.append('file', await openAsBlob(filePath), path.basename(filePath));
      body.append('purpose', purpose);
      return sendRequest('POST', '/media', { body });
    },
  };
}
