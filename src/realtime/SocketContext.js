import { createContext, useContext, useEffect, useRef } from 'react';

export const SocketContext = createContext(null);

/** @returns {ReturnType<import('./socket').createSocket>} */
export function useSocket() {
  return useContext(SocketContext);
}

/** Calls the latest `listener` for each server `event` while the component is mounted. */
export function useSocketEvent(event, listener) {
  const socket = useSocket();
  const listenerRef = useRef(listener);
  useEffect(() => {
    listenerRef.current = listener;
  });
  useEffect(
    () => socket.subscribe(event, payload => listenerRef.current(payload)),
    [socket, event],
  );
}
