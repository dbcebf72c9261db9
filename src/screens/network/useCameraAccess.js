import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';

/**
 * Asks for the camera on mount, and notices a grant made in the system settings.
 *
 * @returns {{isGranted: boolean, error: object | null, reportError: (error: object) => void}}
 */
export function useCameraAccess() {
  const { permissions } = usePlatform();
  const [access, setAccess] = useState({ isGranted: false, error: null });
  const reportError = error => setAccess({ isGranted: false, error });

  useEffect(() => {
    const grantAccess = () => setAccess({ isGranted: true, error: null });
    permissions.request('camera').then(grantAccess, reportError);
    const subscription = AppState.addEventListener('change', async appState => {
      if (appState === 'active' && (await permissions.isGranted('camera'))) {
        grantAccess();
      }
    });
    return () => subscription.remove();
  }, [permissions]);

  return { ...access, reportError };
}
