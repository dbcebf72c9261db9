import { createContext, useContext } from 'react';

const PlatformContext = createContext(null);

/** @param {{platform: import('./types').Platform, children: React.ReactNode}} props */
export function PlatformProvider({ platform, children }) {
  return <PlatformContext.Provider value={platform}>{children}</PlatformContext.Provider>;
}

/** @returns {import('./types').Platform} */
export function usePlatform() {
  const platform = useContext(PlatformContext);
  if (!platform) {
    throw new Error('usePlatform must be called inside a PlatformProvider');
  }
  return platform;
}
