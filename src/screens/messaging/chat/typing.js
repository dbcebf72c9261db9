import { useEffect, useRef, useState } from 'react';

import { useSocket, useSocketEvent } from '../../../realtime/SocketContext';

const REPORT_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

/** Returns `reportTyping()`, to call on every keystroke. It sends one event per interval. */
export function useTypingReporter(recipientId) {
  const socket = useSocket();
  const lastReportTime = useRef(0);
  return function reportTyping() {
    if (Date.now() - lastReportTime.current >= REPORT_INTERVAL_MS) {
      lastReportTime.current = Date.now();
      socket.send('message:typing', { recipientId });
    }
  };
}

/** True from a typing event of `peerId` until their message arrives or the events stop. */
export function useIsPeerTyping(peerId) {
  const [lastEvent, setLastEvent] = useState(null);

  useSocketEvent('message:typing', event => event.senderId === peerId && setLastEvent(event));
  useSocketEvent('message:new', ({ message }) => message.senderId === peerId && setLastEvent(null));

  useEffect(() => {
    const timer = lastEvent && setTimeout(() => setLastEvent(null), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [lastEvent]);

  return lastEvent !== null;
}
