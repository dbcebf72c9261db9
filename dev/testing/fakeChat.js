import { buildRecord } from './records';

/**
 * Makes `server` hold one chat between the member `userId` and `peerValues`. It numbers and pages
 * the messages, and stores a `clientId` once.
 */
export function createFakeChat(server, { userId = '1', ...peerValues } = {}) {
  const peer = buildRecord('MemberSummary', { id: '2', name: 'Kerem Demir', ...peerValues });
  const messages = [];

  function add(values) {
    const sequence = messages.length + 1;
    const defaults = { senderId: peer.id, type: 'text', sourceLang: 'en' };
    messages.push(buildRecord('Message', { ...defaults, ...values, sequence }));
    return messages.at(-1);
  }

  /** Returns the ack of a `message:send`. */
  function store({ clientId, type, text, attachmentId }) {
    const attachment = attachmentId && { id: attachmentId, durationSeconds: 3 };
    const storedMessage = messages.find(message => message.clientId === clientId);
    return { data: storedMessage ?? add({ senderId: userId, clientId, type, text, attachment }) };
  }

  server.on('getChat', { peer });
  server.on('listMessages', ({ query: { cursor = Infinity, limit } }) => ({
    items: messages
      .filter(message => message.sequence < cursor)
      .slice(-limit)
      .reverse(),
  }));
  server.socket.on('message:send', store);

  function emit(event, message) {
    return server.socket.emit(event, { message, memberIds: [userId, peer.id] });
  }

  return {
    peer,
    messages,
    store,
    emit,
    /** Stores a message, by default the peer's, without an event. */
    add,
    /** Stores a message and sends its `message:new`. */
    deliver: values => emit('message:new', add(values)),
  };
}
