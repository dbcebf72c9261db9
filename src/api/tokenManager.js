const REFUSED_STATUSES = [401, 403];

function decodeClaims(token) {
  const payload = token.split('.')[1].replaceAll('-', '+').replaceAll('_', '/');
  return JSON.parse(atob(payload));
}

/**
 * Holds the member's tokens in memory and in `tokenStore`, and refreshes them.
 *
 * @param {object} options
 * @param {import('../platform/types').TokenStore} options.tokenStore
 * @param {(refreshToken: string) => Promise<object>} options.requestTokens Resolves new tokens.
 * @param {() => void} options.onRefused Called when the server refuses the refresh token.
 */
export function createTokenManager({ tokenStore, requestTokens, onRefused }) {
  let tokens = null;
  let expiresAt = 0;
  let pendingRefresh = null;

  async function saveTokens({ accessToken, refreshToken }) {
    const { exp, iat } = decodeClaims(accessToken);
    tokens = { accessToken, refreshToken };
    // The lifetime is counted from now, because the device's clock may differ from the server's.
    expiresAt = Date.now() + (exp - iat) * 1000;
    await tokenStore.setTokens(tokens);
  }

  async function exchangeTokens() {
    const previousTokens = tokens;
    try {
      const newTokens = await requestTokens(previousTokens.refreshToken);
      if (tokens === previousTokens) {
        await saveTokens(newTokens);
      }
    } catch (error) {
      if (tokens === previousTokens && REFUSED_STATUSES.includes(error.response?.status)) {
        onRefused();
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  return {
    save: saveTokens,
    getAccessToken: () => tokens?.accessToken ?? null,
    getUserId: () => (tokens ? decodeClaims(tokens.accessToken).sub : null),
    getMillisecondsToExpiry: () => expiresAt - Date.now(),

    async load() {
      const storedTokens = await tokenStore.getTokens();
      expiresAt = storedTokens ? decodeClaims(storedTokens.accessToken).exp * 1000 : 0;
      tokens = storedTokens;
    },

    async clear() {
      tokens = null;
      await tokenStore.clearTokens();
    },

    /** Replaces `staleAccessToken`, unless that has already happened. Callers share one request. */
    async refresh(staleAccessToken) {
      if (tokens?.accessToken === staleAccessToken) {
        pendingRefresh ??= exchangeTokens();
        await pendingRefresh;
      }
    },
  };
}
