import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import { e2eSettings } from '../../dev/settings';
import { createSession } from './members';

/**
 * Sends messages from a device of `sender`, in order, and resolves the stored messages. A content
 * is a text, or the fields of a `message:send` payload.
 */
export async function sendMessages(sender, recipient, contents) {
  const { accessToken } = await createSession(sender.contact);
  const socket = io(e2eSettings.apiUrl, {
    auth: { token: accessToken },
    forceNew: true,
    transports: ['websocket'],
  });
  const messages = [];
  try {
    for (const content of contents) {
      const ack = await socket.emitWithAck('message:send', {
        clientId: randomUUID(),
        recipientId: recipient.id,
        ...(typeof content === 'string' ? { type: 'text', text: content } : content),
      });
      if (ack.error) {
        throw new Error(`message:send was refused: ${ack.error.message}`);
      }
      messages.push(ack.data);
    }
  } finally {
    socket.disconnect();
  }
  return messages;
}
