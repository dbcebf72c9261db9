import { createSlice } from '@reduxjs/toolkit';

import { createClientId } from '../utils';

/**
 * The call on this device, from its first ring until its screen closes.
 *
 * @typedef {object} ActiveCall
 * @property {string} clientId
 * @property {string | null} id The server's id of an incoming call.
 * @property {import('../api/generated/types').MemberSummary} peer
 * @property {'voice' | 'video'} kind
 * @property {boolean} isOutgoing
 * @property {'starting' | 'outgoing' | 'incoming' | 'connecting' | 'connected' | 'reconnecting' | 'ended'} phase
 * @property {'ended' | 'missed' | 'declined' | 'busy' | 'cancelled' | 'failed' | 'refused' | null} endReason
 * @property {object | null} error The API error behind `refused`.
 * @property {number | null} connectedAt Epoch milliseconds, like `endedAt`.
 * @property {number | null} endedAt
 * @property {boolean} isMuted
 * @property {boolean} isCameraOn
 * @property {boolean} isSpeakerOn
 * @property {'user' | 'environment'} facingMode
 * @property {string | null} cameraError A PlatformError code, like `microphoneError`.
 * @property {string | null} microphoneError
 * @property {{isMuted: boolean, isCameraOn: boolean}} peerDevices
 * @property {boolean} isMinimised
 */

const INITIAL_FIELDS = {
  id: null,
  endReason: null,
  error: null,
  connectedAt: null,
  endedAt: null,
  isMuted: false,
  isCameraOn: false,
  isSpeakerOn: false,
  facingMode: 'user',
  cameraError: null,
  microphoneError: null,
  peerDevices: { isMuted: false, isCameraOn: false },
  isMinimised: false,
};

function isLive(call) {
  return call !== null && call.phase !== 'ended';
}

/** A device holds one call, so a new one replaces only a call that has ended. */
function beginCall(call, { payload }) {
  return isLive(call) ? call : { ...INITIAL_FIELDS, ...payload };
}

export const callSlice = createSlice({
  name: 'call',
  initialState: null,
  reducers: {
    callRequested: {
      prepare: ({ peer, kind }) => ({
        payload: { clientId: createClientId(), peer, kind, isOutgoing: true, phase: 'starting' },
      }),
      reducer: beginCall,
    },
    callReceived: {
      prepare: ({ id, peer, kind }) => ({
        payload: {
          clientId: createClientId(),
          id,
          peer,
          kind,
          isOutgoing: false,
          phase: 'incoming',
        },
      }),
      reducer: beginCall,
    },
    callChanged: (call, { payload }) =>
      call?.clientId === payload.clientId ? { ...call, ...payload } : call,
    callMinimised: (call, { payload: isMinimised }) => call && { ...call, isMinimised },
    callDismissed: call => (isLive(call) ? call : null),
  },
});

export const { callChanged, callDismissed, callMinimised, callReceived, callRequested } =
  callSlice.actions;

/** @returns {ActiveCall | null} */
export const selectCall = state => state.call;
export const selectIsInCall = state => isLive(state.call);
