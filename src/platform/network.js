import NetInfo from '@react-native-community/netinfo';

// The default probe requests a Google address, which some of the members' networks block.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** @type {import('./types').Network} */
export const network = {
  subscribe(listener) {
    let previous = null;
    return NetInfo.addEventListener(({ type, isConnected, details }) => {
      const state = {
        // `isConnected` is null while the state is unknown.
        isOnline: isConnected !== false,
        networkId: [type, details?.ipAddress].filter(Boolean).join(':'),
      };
      // NetInfo also reports changes of signal strength.
      if (state.isOnline !== previous?.isOnline || state.networkId !== previous?.networkId) {
        previous = state;
        listener(state);
      }
    });
  },
};
