import { configureStore } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, persistStore } from 'redux-persist';

import { api } from '../api/baseApi';
import { offlineCacheMiddleware } from '../api/offlineCache';
import { sessionExpired, signedOut } from './authSlice';
import { SLICES } from './slices';

function createSliceReducer({ slice, persist, keptOn = [] }, storage) {
  const resetActions = [sessionExpired, signedOut].filter(action => !keptOn.includes(action));
  const reducer = (state, action) =>
    slice.reducer(resetActions.some(({ match }) => match(action)) ? undefined : state, action);
  if (!persist) {
    return reducer;
  }
  // Each slice has its own storage key, so that an unreadable one starts empty and spares the rest.
  const { version, migrations = {}, throttle } = persist;
  const migrate = createMigrate(migrations);
  return persistReducer(
    { key: slice.name, storage, version, migrate, throttle, timeout: 0 },
    reducer,
  );
}

/**
 * @param {import('../runtime').Services} services The third argument of every thunk.
 * @param {import('./slices').SliceRegistration[]} [slices]
 */
export function createStore(services, slices = SLICES) {
  const sliceReducers = slices.map(registration => [
    registration.slice.name,
    createSliceReducer(registration, services.platform.storage),
  ]);
  const store = configureStore({
    reducer: { ...Object.fromEntries(sliceReducers), [api.reducerPath]: api.reducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk the whole query cache after every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, offlineCacheMiddleware),
  });
  return { store, persistor: persistStore(store) };
}
