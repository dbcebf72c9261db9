import { offlineCacheSlice } from '../api/offlineCache';
import { authSlice, sessionExpired, signedOut } from './authSlice';
import { draftsSlice } from './draftsSlice';
import { callSlice } from './callSlice';
import { outboxSlice } from './outboxSlice';
import { recentSearchesSlice } from './recentSearchesSlice';
import { settingsSlice } from './settingsSlice';
import { translationSlice } from './translationSlice';

/**
 * @typedef {object} SliceRegistration
 * @property {import('@reduxjs/toolkit').Slice} slice
 * @property {{version: number, migrations?: object, throttle?: number}} [persist] Stores the slice
 *   on the device. When its shape changes, raise `version` and add `migrations[version]`.
 * @property {Function[]} [keptOn] The ends of a session that do not reset the slice.
 */

/** @type {SliceRegistration[]} */
export const SLICES = [
  { slice: authSlice, persist: { version: 1 }, keptOn: [sessionExpired] },
  { slice: draftsSlice, persist: { version: 1, throttle: 250 }, keptOn: [sessionExpired] },
  { slice: callSlice },
  { slice: offlineCacheSlice, persist: { version: 1, throttle: 250 } },
  { slice: outboxSlice, persist: { version: 1 }, keptOn: [sessionExpired] },
  { slice: recentSearchesSlice, persist: { version: 1 } },
  { slice: settingsSlice, persist: { version: 1 }, keptOn: [sessionExpired, signedOut] },
  { slice: translationSlice, persist: { version: 1 }, keptOn: [sessionExpired] },
];
