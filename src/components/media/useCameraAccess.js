import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';

/**
 * Asks for the camera on mount, `withMicrophone` for that too, and notices a grant made in the
 * system settings.
 *
 * @returns {{isGranted: boolean, error: object | null, reportError: (error: object) => void}}
 */
export function useCameraAccess({ withMicrophone = false } = {}) {
  const { permissions } = usePlatform();
  const [access, setAccess] = useState({ isGranted: false, error: null });
  const reportError = error => setAccess({ isGranted: false, error });

  useEffect(() => {
    const grantAccess = () => setAccess({ isGranted: true, error: null });
    const names = withMicrophone ? ['camera', 'microphone'] : ['camera'];
    async function requestAccess() {
      for (const name of names) {
        await permissions.request(name);
      }
    }
    async function isAccessGranted() {
      const grants = await Promise.all(names.map(name => permissions.isGranted(name)));
      return grants.every(Boolean);
    }
    requestAccess().then(grantAccess, reportError);
    const subscription = AppState.addEventListener('change', async appState => {
      if (appState === 'active' && (await isAccessGranted())) {
        grantAccess();
      }
    });
    return () => subscription.remove();
  }, [permissions, withMicrophone]);

  return { ...access, reportError };
}
