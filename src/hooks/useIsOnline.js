import { useEffect, useState } from 'react';

import { usePlatform } from '../platform/PlatformContext';

export function useIsOnline() {
  const { network } = usePlatform();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribe(state => setIsOnline(state.isOnline)), [network]);
  return isOnline;
}
