import { createApi } from '@reduxjs/toolkit/query/react';

const FRESH_SECONDS = 30;
const UNUSED_DATA_SECONDS = 10 * 60;

async function sendBaseQuery(config, { extra, signal }) {
  try {
    return { data: await extra.sendRequest({ ...config, signal }) };
  } catch (error) {
    return { error };
  }
}

/** The modules in generated/ add the endpoints, and src/api/<domain>.js their cache rules. */
export const api = createApi({
  baseQuery: sendBaseQuery,
  endpoints: () => ({}),
  // The default would hold back every invalidation until the slowest request has ended.
  invalidationBehavior: 'immediately',
  keepUnusedDataFor: UNUSED_DATA_SECONDS,
  refetchOnFocus: FRESH_SECONDS,
  refetchOnMountOrArgChange: FRESH_SECONDS,
  refetchOnReconnect: true,
});
