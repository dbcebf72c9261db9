import { useState } from 'react';

import { createClientId } from '../utils';

/** Returns an id that is stable while the component is mounted, so each retry sends the same one. */
export function useClientId() {
  const [clientId] = useState(createClientId);
  return clientId;
}
