import { isScannedCode, useObjectOutput } from 'react-native-vision-camera';

// A new array would make the hook create a new output.
const OBJECT_TYPES = ['qr'];

/** iOS detects codes in the camera session itself. */
export function useQrOutput({ onScan }) {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const text = objects.filter(isScannedCode).find(code => code.value)?.value;
      if (text) {
        onScan(text);
      }
    },
  });
}
