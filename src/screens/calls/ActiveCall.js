import { useEffect, useState } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useDispatch } from 'react-redux';

import { usePlatform } from '../../platform/PlatformContext';
import { useSocket } from '../../realtime/SocketContext';
import { callChanged, callDismissed, callMinimised } from '../../store/callSlice';
import { DarkThemeScope } from '../../theme';
import { CallBar } from './CallBar';
import { CallScreen } from './CallScreen';
import { createCallSession } from './session/callSession';

const ENDED_SCREEN_DURATION_MS = 1500;

/** Runs the call's session while the component is mounted, so that a sign-out also hangs up. */
function useCallSession(call) {
  const dispatch = useDispatch();
  const platform = usePlatform();
  const socket = useSocket();
  const [streams, setStreams] = useState({});
  const [session] = useState(() =>
    createCallSession({
      call,
      platform,
      socket,
      onChange: changes => dispatch(callChanged({ clientId: call.clientId, ...changes })),
      onStreams: changes => setStreams(previous => ({ ...previous, ...changes })),
    }),
  );
  useEffect(() => {
    session.start();
    return session.hangUp;
  }, [session]);
  return { session, streams };
}

/** Returns how long an ended call stays on screen, or null if it waits for the member. */
function getDismissalDelay({ phase, endReason, isOutgoing }) {
  if (phase !== 'ended') {
    return null;
  }
  if (endReason === 'ended') {
    return ENDED_SCREEN_DURATION_MS;
  }
  const wasNeverAnswered = !isOutgoing && ['missed', 'declined'].includes(endReason);
  return endReason === 'cancelled' || wasNeverAnswered ? 0 : null;
}

/** Covers every screen and sheet. iOS presents one modal at a time, so it gets a window overlay. */
function TopLayer({ onBack, children }) {
  useEffect(() => Keyboard.dismiss(), []);
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
  ) : (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onBack}>
      {children}
    </Modal>
  );
}

/** @param {{call: import('../../store/callSlice').ActiveCall}} props */
export function ActiveCall({ call }) {
  const dispatch = useDispatch();
  const { session, streams } = useCallSession(call);
  const dismissalDelay = getDismissalDelay(call);
  const waitsForMember = call.phase === 'ended' && dismissalDelay === null;

  useEffect(() => {
    if (dismissalDelay === 0) {
      dispatch(callDismissed());
    }
    if (!dismissalDelay) {
      return undefined;
    }
    const timer = setTimeout(() => dispatch(callDismissed()), dismissalDelay);
    return () => clearTimeout(timer);
  }, [dismissalDelay, dispatch]);

  function handleBack() {
    if (call.phase !== 'incoming') {
      dispatch(call.phase === 'ended' ? callDismissed() : callMinimised(true));
    }
  }

  if (dismissalDelay === 0) {
    return null;
  }
  if (call.isMinimised && !waitsForMember) {
    return <CallBar call={call} onHangUp={session.hangUp} />;
  }
  return (
    <TopLayer onBack={handleBack}>
      <DarkThemeScope>
        <CallScreen call={call} session={session} streams={streams} onBack={handleBack} />
      </DarkThemeScope>
    </TopLayer>
  );
}
