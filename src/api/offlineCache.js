import { createSlice } from '@reduxjs/toolkit';

import { api } from './baseApi';
import { isRecordUnavailable } from './errors';

// RTK Query drops an unused result when it expires or is invalidated, so the results that must be
// readable offline are copied to this persisted slice and put back when their query next starts.

const rulesByEndpoint = new Map();

/**
 * Keeps the latest results of a query on the device. By default, of a paged one, the first page.
 *
 * @param {{name: string}} endpoint For example `usersApi.endpoints.getAccount`.
 * @param {object} [rule]
 * @param {number} [rule.maxEntries] How many arguments to keep; the least recently saved goes.
 * @param {(argument: unknown) => boolean} [rule.isKept] Excludes arguments, such as a search.
 * @param {(data: unknown) => unknown} [rule.trim] Returns the part of a result to keep.
 */
export function keepOffline(endpoint, rule) {
  const defaults = { maxEntries: 1, isKept: () => true, trim: keepFirstPage };
  rulesByEndpoint.set(endpoint.name, { ...defaults, ...rule });
}

/** An `isKept` rule for a list whose argument holds only a search text and filters. */
export function isUnfiltered(argument = {}) {
  return !Object.values(argument).some(Boolean);
}

function omitCopy(copies = [], cacheKey) {
  return copies.filter(copy => copy.cacheKey !== cacheKey);
}

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState: { copiesByEndpoint: {} },
  reducers: {
    copySaved({ copiesByEndpoint }, { payload: { endpointName, cacheKey, data, maxEntries } }) {
      const otherCopies = omitCopy(copiesByEndpoint[endpointName], cacheKey);
      copiesByEndpoint[endpointName] = [{ cacheKey, data }, ...otherCopies].slice(0, maxEntries);
    },
    copyRemoved({ copiesByEndpoint }, { payload: { endpointName, cacheKey } }) {
      copiesByEndpoint[endpointName] = omitCopy(copiesByEndpoint[endpointName], cacheKey);
    },
  },
});

const { copySaved, copyRemoved } = offlineCacheSlice.actions;

function keepFirstPage(data) {
  return data?.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

function synchroniseCopy({ dispatch, getState }, cacheKey, entry, previousEntry) {
  const { endpointName, originalArgs, data, error } = entry;
  const rule = rulesByEndpoint.get(endpointName);
  if (!rule?.isKept(originalArgs)) {
    return;
  }
  if (isRecordUnavailable(error)) {
    dispatch(copyRemoved({ endpointName, cacheKey }));
  } else if (data !== previousEntry?.data) {
    const { maxEntries, trim } = rule;
    dispatch(copySaved({ endpointName, cacheKey, data: trim(data), maxEntries }));
  } else if (!previousEntry) {
    const copies = getState().offlineCache.copiesByEndpoint[endpointName];
    const copy = copies?.find(candidate => candidate.cacheKey === cacheKey);
    if (copy) {
      const restoredEntry = { endpointName, arg: originalArgs, value: copy.data };
      dispatch(api.util.upsertQueryEntries([restoredEntry], { keepRequestState: true }));
    }
  }
}

export const offlineCacheMiddleware = store => next => action => {
  const previousQueries = store.getState().api.queries;
  const result = next(action);
  const { queries } = store.getState().api;
  if (queries !== previousQueries) {
    Object.entries(queries)
      .filter(([cacheKey, entry]) => entry !== previousQueries[cacheKey])
      .forEach(([cacheKey, entry]) =>
        synchroniseCopy(store, cacheKey, entry, previousQueries[cacheKey]),
      );
  }
  return result;
};
