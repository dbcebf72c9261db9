import { useState } from 'react';

/**
 * Returns `pickChanges(body)`, the fields that differ from the first `initialBody`. An update of
 * only those keeps what another admin has saved since the form opened. A field that was picked
 * once stays picked, because that attempt may have been stored although its reply was lost.
 */
export function useChangedFields(initialBody) {
  const [openedBody] = useState(initialBody);
  const [changedNames] = useState(() => new Set());
  return function pickChanges(body) {
    Object.keys(body)
      .filter(name => JSON.stringify(body[name]) !== JSON.stringify(openedBody[name]))
      .forEach(name => changedNames.add(name));
    return Object.fromEntries([...changedNames].map(name => [name, body[name]]));
  };
}
