import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useSocketEvent } from '../../realtime/SocketContext';
import { callReceived, selectCall, selectIsInCall } from '../../store/callSlice';

/** Rings for a call whose event this device missed, and ends one that it has lost, as by a restart. */
function syncLiveCall() {
  return async (dispatch, getState, { socket }) => {
    // Without an ack there is no connection, and the next one synchronises again.
    const liveCall = await socket.sendWithAck('call:sync', {}).catch(() => null);
    if (!liveCall?.call || selectIsInCall(getState())) {
      return;
    }
    const { call, isOnThisDevice } = liveCall;
    if (isOnThisDevice) {
      socket.send('call:end', { callId: call.id });
    } else if (call.state === 'ringing' && !call.isOutgoing) {
      dispatch(callReceived(call));
    }
  };
}

/** Listens for calls on every screen, and loads the call code when there is one. */
export function CallHost() {
  const dispatch = useDispatch();
  const call = useSelector(selectCall);
  const isInCall = useSelector(selectIsInCall);
  const syncWhenIdle = useCallback(() => {
    if (!isInCall) {
      dispatch(syncLiveCall());
    }
  }, [dispatch, isInCall]);

  useSocketEvent('call:incoming', incomingCall => dispatch(callReceived(incomingCall)));
  useSocketEvent('connect', syncWhenIdle);
  useEffect(syncWhenIdle, [syncWhenIdle]);

  if (!call) {
    return null;
  }
  const { ActiveCall } = require('./ActiveCall');
  return <ActiveCall key={call.clientId} call={call} />;
}
