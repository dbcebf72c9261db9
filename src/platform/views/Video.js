import NativeVideo from 'react-native-video';

import { PlatformError } from '../PlatformError';

/** @param {import('../componentTypes').VideoProps} props */
export function Video({ uri, muted = false, loop = false, resizeMode = 'cover', ...props }) {
  const { onLoad, onProgress, onError, ...playerProps } = props;
  return (
    <NativeVideo
      {...playerProps}
      source={{ uri }}
      muted={muted}
      repeat={loop}
      resizeMode={resizeMode}
      // A muted video leaves other apps' audio playing.
      disableFocus={muted}
      onLoad={({ duration }) => onLoad?.({ durationMs: duration * 1000 })}
      onProgress={({ currentTime }) => onProgress?.({ positionMs: currentTime * 1000 })}
      onError={({ error }) =>
        onError?.(new PlatformError('failed', 'The video could not be played', { cause: error }))
      }
    />
  );
}
