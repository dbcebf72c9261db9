import { createElement } from 'react';
import { View } from 'react-native';

import { createPermissionError } from '../../src/platform/PlatformError';

const COMPONENT_NAMES = [
  'Image',
  'Video',
  'PdfView',
  'WebView',
  'QrScanner',
  'VideoRecorder',
  'RtcView',
];

/** @returns {import('../../src/platform/types').LocalFile} */
export function createFakeFile(overrides = {}) {
  const name = overrides.name ?? 'photo.jpg';
  return { uri: `file:///cache/${name}`, name, mimeType: 'image/jpeg', size: 2048, ...overrides };
}

export function createFakeStream({ video = false } = {}) {
  const kinds = video ? ['audio', 'video'] : ['audio'];
  const tracks = kinds.map(kind => ({ kind, enabled: true, stop: jest.fn() }));
  return {
    getTracks: () => tracks,
    getAudioTracks: () => tracks.filter(track => track.kind === 'audio'),
    getVideoTracks: () => tracks.filter(track => track.kind === 'video'),
  };
}

function createFakeSender() {
  return { replaceTrack: jest.fn(async () => {}) };
}

/** `emit(type, fields)` delivers an event, and `setConnectionState(state)` a state change. */
function createFakePeerConnection(configuration) {
  const listeners = [];
  const connection = {
    configuration,
    connectionState: 'new',
    localDescription: null,
    remoteDescription: null,
    addEventListener: (type, listener) => listeners.push({ type, listener }),
    addTrack: jest.fn(createFakeSender),
    addTransceiver: jest.fn(() => ({ sender: createFakeSender() })),
    addIceCandidate: jest.fn(async () => {}),
    createOffer: jest.fn(async () => ({ type: 'offer', sdp: 'offer-sdp' })),
    createAnswer: jest.fn(async () => ({ type: 'answer', sdp: 'answer-sdp' })),
    setLocalDescription: jest.fn(async description => {
      connection.localDescription = description;
    }),
    setRemoteDescription: jest.fn(async description => {
      connection.remoteDescription = description;
    }),
    close: jest.fn(),
    emit(type, fields = {}) {
      listeners.filter(entry => entry.type === type).forEach(entry => entry.listener(fields));
    },
    setConnectionState(state) {
      connection.connectionState = state;
      connection.emit('connectionstatechange');
    },
  };
  return connection;
}

/** Renders a View with the props, so that tests can read them and fire their events. */
function createFakeComponent(name) {
  function FakeComponent(props) {
    return createElement(View, { testID: `platform-${name}`, ...props });
  }
  return FakeComponent;
}

function createEventSource() {
  const listeners = new Set();
  return {
    emit: value => [...listeners].forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createAsyncMocks(...names) {
  return Object.fromEntries(names.map(name => [name, jest.fn(async () => {})]));
}

/**
 * Creates an in-memory Platform whose methods are Jest mocks. Pickers resolve `null` until a test
 * gives them a result, and `platform.simulate` plays the device's part.
 */
export function createFakePlatform({
  apiUrl = 'http://api.test',
  tokens = null,
  storedItems = {},
  isOnline = true,
  languageCodes = ['en'],
  countryCode = 'TR',
  initialUrl = null,
} = {}) {
  let storedTokens = tokens;
  let networkState = { isOnline, networkId: 'wifi' };
  const items = new Map(Object.entries(storedItems));
  const deniedPermissions = new Set();
  const networkChanges = createEventSource();
  const openedLinks = createEventSource();
  const notificationPresses = createEventSource();

  function requirePermission(name) {
    if (deniedPermissions.has(name)) {
      throw createPermissionError(name);
    }
  }

  function createGuardedMock(permission, result) {
    return jest.fn(async () => {
      requirePermission(permission);
      return result;
    });
  }

  function updateNetwork(changes) {
    networkState = { ...networkState, ...changes };
    networkChanges.emit(networkState);
  }

  return {
    apiUrl,
    tokenStore: {
      getTokens: jest.fn(async () => storedTokens),
      setTokens: jest.fn(async newTokens => {
        storedTokens = newTokens;
      }),
      clearTokens: jest.fn(async () => {
        storedTokens = null;
      }),
    },
    storage: {
      getItem: jest.fn(async key => items.get(key) ?? null),
      setItem: jest.fn(async (key, value) => void items.set(key, value)),
      removeItem: jest.fn(async key => void items.delete(key)),
    },
    network: {
      subscribe(listener) {
        listener(networkState);
        return networkChanges.subscribe(listener);
      },
    },
    device: { getLanguageCodes: () => languageCodes, getCountryCode: () => countryCode },
    permissions: {
      isGranted: jest.fn(async name => !deniedPermissions.has(name)),
      request: jest.fn(async name => requirePermission(name)),
      ...createAsyncMocks('openSettings'),
    },
    location: { getCurrentPosition: createGuardedMock('location', { lat: 40.18, lng: 29.07 }) },
    pickers: {
      pickImages: jest.fn(async () => null),
      takePhoto: createGuardedMock('camera', null),
      pickVideo: jest.fn(async () => null),
      pickDocuments: jest.fn(async () => null),
    },
    files: {
      createFormPart: jest.fn(
        async file => new File([file.uri], file.name, { type: file.mimeType }),
      ),
      persist: jest.fn(async file => ({ ...file, uri: `file:///outbox/${file.name}` })),
      download: jest.fn(async ({ name }) => createFakeFile({ name, mimeType: 'application/pdf' })),
      ...createAsyncMocks('remove', 'clear'),
    },
    sharing: { shareText: jest.fn(async () => true), shareFile: jest.fn(async () => true) },
    clipboard: createAsyncMocks('copyText'),
    notifications: {
      getDeviceToken: jest.fn(async () => 'test-device-token'),
      subscribeToPresses: notificationPresses.subscribe,
      ...createAsyncMocks('createChannels', 'display', 'cancel', 'cancelAll'),
    },
    links: {
      getInitialUrl: jest.fn(async () => initialUrl),
      subscribe: openedLinks.subscribe,
      ...createAsyncMocks('open'),
    },
    voiceRecorder: {
      start: createGuardedMock('microphone'),
      stop: jest.fn(async () =>
        createFakeFile({ name: 'voice-note.m4a', mimeType: 'audio/mp4', durationMs: 3000 }),
      ),
      ...createAsyncMocks('cancel'),
    },
    voicePlayer: createAsyncMocks('play', 'pause', 'resume', 'seek', 'stop'),
    rtc: {
      createPeerConnection: jest.fn(createFakePeerConnection),
      getUserMedia: jest.fn(async ({ video }) => {
        (video ? ['camera', 'microphone'] : ['microphone']).forEach(requirePermission);
        return createFakeStream({ video });
      }),
      releaseStream: jest.fn(stream => stream.getTracks().forEach(track => track.stop())),
      ...createAsyncMocks('switchCamera'),
    },
    callAudio: {
      startRingtone: jest.fn(),
      stopRingtone: jest.fn(),
      startRingback: jest.fn(),
      stopRingback: jest.fn(),
      setSpeaker: jest.fn(),
      ...createAsyncMocks('start', 'stop'),
    },
    components: Object.fromEntries(COMPONENT_NAMES.map(name => [name, createFakeComponent(name)])),
    simulate: {
      setOnline: value => updateNetwork({ isOnline: value }),
      changeNetwork: networkId => updateNetwork({ networkId }),
      denyPermission: name => deniedPermissions.add(name),
      grantPermission: name => deniedPermissions.delete(name),
      openLink: openedLinks.emit,
      pressNotification: notificationPresses.emit,
    },
  };
}
