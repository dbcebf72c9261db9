import { expect } from '@playwright/test';

import { e2eSettings } from '../../dev/settings';

// The Socket.IO packet with which the server accepts a connection.
const CONNECTED_PACKET = /^40/;

/**
 * Stands between a page and the API, while the device stays online. Pass `attach` to `openApp` as
 * `beforeLoad`. Each of the two channels is `up`, `down`, or `mute`: the server then receives what
 * the app sends, and the app receives nothing.
 */
export function createOutage() {
  const sockets = new Set();
  let hasConnected = false;
  let httpState = 'up';
  let socketState = 'up';

  async function routeRequest(route) {
    if (httpState === 'up') {
      await route.continue();
      return;
    }
    if (httpState === 'mute') {
      await route.fetch();
    }
    await route.abort('connectionreset');
  }

  async function routeSocket(socket) {
    if (socketState !== 'up') {
      await socket.close();
      return;
    }
    sockets.add(socket);
    socket.connectToServer().onMessage(frame => {
      if (socketState === 'up') {
        socket.send(frame);
        hasConnected ||= CONNECTED_PACKET.test(frame);
      }
    });
  }

  return {
    async attach(page) {
      await page.route(`${e2eSettings.apiUrl}/**`, routeRequest);
      await page.routeWebSocket(/\/socket\.io\//, routeSocket);
    },

    waitForSocket: () => expect.poll(() => hasConnected).toBe(true),

    loseReplies() {
      httpState = 'mute';
      socketState = 'mute';
    },

    async disconnect() {
      httpState = 'down';
      socketState = 'down';
      await Promise.all([...sockets].map(socket => socket.close()));
      sockets.clear();
    },

    /** Ends the outage for requests only, as before the socket's next attempt to connect. */
    restoreRequests() {
      httpState = 'up';
    },

    /** Ends the outage that `disconnect` began. */
    restore() {
      httpState = 'up';
      socketState = 'up';
    },
  };
}
