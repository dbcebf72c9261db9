import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// A new array would make the hook create a new output.
const BARCODE_FORMATS = ['qr-code'];

/** Android needs the barcode scanner package, which is not linked on iOS. */
export function useQrOutput({ onScan, onError }) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const text = barcodes.find(barcode => barcode.rawValue)?.rawValue;
      if (text) {
        onScan(text);
      }
    },
    onError,
  });
}
