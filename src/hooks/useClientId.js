import { useState } from 'react';

import { createClientId } from '../utils';

/** Returns an id that is stable while the component is mounted, so each retry sends the same one. */
export function useClientId() {
  const [clientId] = useState(createClientId);
  return clientId;
}

/**
 * Returns `getClientId(content)` for a record that cannot be edited: the same content again is a
 * retry, and other content is a new record.
 */
export function useClientIdByContent() {
  const [clientIds] = useState(() => new Map());
  return function getClientId(content) {
    const key = JSON.stringify(content);
    clientIds.set(key, clientIds.get(key) ?? createClientId());
    return clientIds.get(key);
  };
}
