import { WebView as NativeWebView } from 'react-native-webview';

import { PlatformError } from '../PlatformError';

export function WebView({ uri, onLoad, onError, style, testID }) {
  const reportError = (message, details) =>
    onError?.(new PlatformError('failed', message, details));
  return (
    <NativeWebView
      testID={testID}
      containerStyle={style}
      source={{ uri }}
      onLoad={() => onLoad?.()}
      onError={({ nativeEvent }) => reportError(nativeEvent.description)}
      onHttpError={({ nativeEvent: { statusCode } }) =>
        reportError(`The page returned HTTP ${statusCode}`, { status: statusCode })
      }
    />
  );
}
