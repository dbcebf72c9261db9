import { api } from './baseApi';

const EXPIRY_MARGIN_MS = 60_000;

/** True for a signed media URL that the server refuses, or soon will. A public URL never expires. */
export function hasUrlExpired(url) {
  const expiresAt = Number(/[?&]expires=(\d+)/.exec(url)?.[1]) * 1000;
  return expiresAt <= Date.now() + EXPIRY_MARGIN_MS;
}

/** A thunk that refetches the cached queries that hold `url`. Their replies are signed anew. */
export function refetchQueriesWithUrl(url) {
  return (dispatch, getState) => {
    const options = { subscribe: false, forceRefetch: true };
    Object.values(getState().api.queries)
      .filter(({ status, data }) => status !== 'pending' && JSON.stringify(data)?.includes(url))
      .forEach(({ endpointName, originalArgs }) =>
        dispatch(api.endpoints[endpointName].initiate(originalArgs, options)),
      );
  };
}
