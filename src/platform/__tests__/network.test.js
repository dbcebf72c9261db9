import NetInfo from '@react-native-community/netinfo';

import { network } from '../network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const WIFI = { type: 'wifi', isConnected: true, details: { ipAddress: '10.0.0.2', strength: 80 } };

function collectStates(...libraryStates) {
  const states = [];
  NetInfo.addEventListener.mockImplementation(listener => libraryStates.forEach(listener));
  network.subscribe(state => states.push(state));
  return states;
}

test('reports a lost connection', () => {
  const states = collectStates(WIFI, { type: 'none', isConnected: false, details: null });
  expect(states.map(state => state.isOnline)).toEqual([true, false]);
});

test('counts an unknown state as online', () => {
  const [state] = collectStates({ type: 'unknown', isConnected: null, details: null });
  expect(state.isOnline).toBe(true);
});

test.each([
  ['mobile data', { type: 'cellular', isConnected: true, details: { carrier: 'Kcell' } }],
  ['another Wi-Fi network', { ...WIFI, details: { ipAddress: '192.168.1.7' } }],
])('changes networkId on a move to %s', (_, nextState) => {
  const [first, second] = collectStates(WIFI, nextState);
  expect(second.networkId).not.toBe(first.networkId);
});

test('ignores a change of signal strength', () => {
  const weakerWifi = { ...WIFI, details: { ...WIFI.details, strength: 20 } };
  expect(collectStates(WIFI, weakerWifi)).toHaveLength(1);
});
