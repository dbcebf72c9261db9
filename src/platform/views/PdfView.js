import Pdf from 'react-native-pdf';

import { toPlatformError } from '../PlatformError';

export function PdfView({ uri, onLoad, onError, ...viewProps }) {
  return (
    <Pdf
      {...viewProps}
      source={{ uri }}
      // The library's default skips certificate validation.
      trustAllCerts={false}
      onLoadComplete={() => onLoad?.()}
      onError={error => onError?.(toPlatformError(error))}
    />
  );
}
