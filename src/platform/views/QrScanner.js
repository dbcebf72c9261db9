import { Camera } from 'react-native-vision-camera';

import { toPlatformError } from '../PlatformError';
import { useQrOutput } from './useQrOutput';

/** @param {import('../componentTypes').QrScannerProps} props */
export function QrScanner({ isActive = true, onScan, onError, ...viewProps }) {
  const reportError = error => onError?.(toPlatformError(error));
  const output = useQrOutput({ onScan, onError: reportError });
  return (
    <Camera
      {...viewProps}
      device="back"
      isActive={isActive}
      outputs={[output]}
      onError={reportError}
    />
  );
}
