import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

/**
 * Refetches the queries in use after a gap in which events may have been missed: a lost network,
 * a lost socket or time in the background. Returns a function that stops it.
 */
export function startRefetchTriggers({ store, platform, socket }) {
  return setupListeners(store.dispatch, (dispatch, { onFocus, onOffline, onOnline }) => {
    let wasOnline = true;
    const unsubscribeFromNetwork = platform.network.subscribe(({ isOnline }) => {
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        dispatch(isOnline ? onOnline() : onOffline());
      }
    });
    // The first connection counts too: a record can change between its fetch and that moment.
    const unsubscribeFromSocket = socket.subscribe('connect', () => dispatch(onOnline()));
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(onFocus());
      }
    });

    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromSocket();
      appStateSubscription.remove();
    };
  });
}
