import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';

/** Both ends of a Socket.IO connection, in memory. Tests drive the server's end. */
export function createFakeSocketServer() {
  const emitter = new EventEmitter().setMaxListeners(0);
  const handlers = new Map();
  const receivedEvents = [];
  let isReachable = true;

  function setConnected(isConnected) {
    if (connection.connected !== isConnected) {
      connection.connected = isConnected;
      emitter.emit(isConnected ? 'connect' : 'disconnect');
    }
  }

  async function receive(event, payload) {
    receivedEvents.push({ event, payload });
    return handlers.has(event) ? handlers.get(event)(payload) : { data: null };
  }

  const connection = {
    active: false,
    connected: false,
    on: (event, listener) => void emitter.on(event, listener),
    off: (event, listener) => void emitter.off(event, listener),
    emit: receive,
    timeout: () => ({ emitWithAck: receive }),
    connect() {
      connection.active = true;
      Promise.resolve().then(() => setConnected(connection.active && isReachable));
    },
    disconnect() {
      connection.active = false;
      setConnected(false);
    },
  };

  return {
    createConnection: () => connection,
    isConnected: () => connection.connected,

    /** Delivers a server event, unless the app is disconnected. */
    emit: (event, payload) =>
      act(async () => void (connection.connected && emitter.emit(event, payload))),

    /** `handler(payload)` returns the ack, `{data}` or `{error}`, or throws to lose it. */
    on: (event, handler) => void handlers.set(event, handler),

    /** Returns the payloads that the app has sent as `event`. */
    getEvents: event =>
      receivedEvents.filter(entry => entry.event === event).map(entry => entry.payload),

    /** Drops or restores the connection while the device stays online. */
    setReachable: value =>
      act(async () => {
        isReachable = value;
        setConnected(connection.active && isReachable);
      }),
  };
}
