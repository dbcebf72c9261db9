import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { resynchroniseConversations } from '../api/messaging';
import { useIsOnline } from '../hooks';
import { receiveMessage, receiveStatus } from './messageEvents';
import { startOutboxSender } from './outboxSender';
import { useSocketEvent } from './SocketContext';

/** Sends the outbox and applies the server's message events, on whichever screen is open. */
export function MessageDelivery() {
  const store = useStore();
  const isOnline = useIsOnline();

  useEffect(() => (isOnline ? startOutboxSender(store) : undefined), [isOnline, store]);

  useSocketEvent('connect', () => store.dispatch(resynchroniseConversations()));
  useSocketEvent('message:new', event => store.dispatch(receiveMessage(event)));
  useSocketEvent('message:removed', event => store.dispatch(receiveMessage(event)));
  useSocketEvent('message:status', status => store.dispatch(receiveStatus(status)));

  return null;
}
