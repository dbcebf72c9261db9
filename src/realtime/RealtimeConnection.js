import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { api } from '../api/baseApi';
import { createChangeTags } from '../api/cache';
import { usePlatform } from '../platform/PlatformContext';
import { useSocket, useSocketEvent } from './SocketContext';

/** Keeps the socket open while it is mounted, and refetches the records that the server changed. */
export function RealtimeConnection() {
  const dispatch = useDispatch();
  const { network } = usePlatform();
  const socket = useSocket();

  useSocketEvent('records:changed', ({ records }) => {
    const tags = records.flatMap(({ type, id }) => createChangeTags(type, id));
    dispatch(api.util.invalidateTags(tags));
  });

  useEffect(() => {
    let connectedNetworkId = null;
    // A connection over the previous network would look alive until its heartbeat times out.
    const unsubscribe = network.subscribe(({ isOnline, networkId }) => {
      const availableNetworkId = isOnline ? networkId : null;
      if (availableNetworkId !== connectedNetworkId) {
        connectedNetworkId = availableNetworkId;
        socket.close();
        if (isOnline) {
          socket.open();
        }
      }
    });
    return () => {
      unsubscribe();
      socket.close();
    };
  }, [network, socket]);

  return null;
}
