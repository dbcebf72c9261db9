import FastImage from '@d11/react-native-fast-image';

import { PlatformError } from '../PlatformError';

/** @param {import('../componentTypes').ImageProps} props */
export function Image({ uri, resizeMode = 'cover', onLoad, onError, ...viewProps }) {
  return (
    <FastImage
      {...viewProps}
      accessible={Boolean(viewProps.accessibilityLabel)}
      accessibilityRole="image"
      source={{ uri }}
      resizeMode={resizeMode}
      onLoad={() => onLoad?.()}
      onError={() => onError?.(new PlatformError('failed', 'The image could not be loaded'))}
    />
  );
}
