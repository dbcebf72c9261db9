import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { PlatformError } from '../../../src/platform/PlatformError';
import { isPersistedUri, resolveUri } from './files';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 };

function useResolvedUri(uri) {
  const [resolved, setResolved] = useState(null);
  useEffect(() => {
    if (isPersistedUri(uri)) {
      // A removed file keeps its stored address, which makes the element report an error.
      resolveUri(uri)
        .catch(() => uri)
        .then(url => setResolved({ uri, url }));
    }
  }, [uri]);

  if (!isPersistedUri(uri)) {
    return uri;
  }
  return resolved?.uri === uri ? resolved.url : undefined;
}

function Frame({ style, testID, children }) {
  return (
    <View style={[{ overflow: 'hidden' }, style]} testID={testID}>
      {children}
    </View>
  );
}

function createLoadError(uri) {
  return new PlatformError('failed', `Could not load ${uri}`);
}

export function Image({
  uri,
  resizeMode = 'cover',
  accessibilityLabel,
  onLoad,
  onError,
  ...frame
}) {
  return (
    <Frame {...frame}>
      <img
        src={useResolvedUri(uri)}
        alt={accessibilityLabel ?? ''}
        draggable={false}
        style={{ ...FILL_STYLE, objectFit: resizeMode }}
        onLoad={() => onLoad?.()}
        onError={() => onError?.(createLoadError(uri))}
      />
    </Frame>
  );
}

export function Video({ uri, paused, muted, loop, resizeMode = 'cover', ...props }) {
  const { onLoad, onProgress, onEnd, onError, ...frame } = props;
  const videoRef = useRef(null);
  const src = useResolvedUri(uri);

  useEffect(() => {
    if (paused) {
      videoRef.current.pause();
    } else {
      // play() rejects when a pause interrupts it; load failures arrive as error events.
      videoRef.current.play().catch(() => {});
    }
  }, [paused, src]);

  return (
    <Frame {...frame}>
      <video
        ref={videoRef}
        src={src}
        muted={muted}
        loop={loop}
        playsInline
        style={{ ...FILL_STYLE, objectFit: resizeMode }}
        onLoadedMetadata={({ target }) => onLoad?.({ durationMs: target.duration * 1000 })}
        onTimeUpdate={({ target }) => onProgress?.({ positionMs: target.currentTime * 1000 })}
        onEnded={() => onEnd?.()}
        onError={() => onError?.(createLoadError(uri))}
      />
    </Frame>
  );
}

/** Serves as both PdfView and WebView, since the browser displays either in a frame. */
export function DocumentView({ uri, onLoad, ...frame }) {
  return (
    <Frame {...frame}>
      <iframe
        title="Document"
        src={useResolvedUri(uri)}
        style={FILL_STYLE}
        onLoad={() => onLoad?.()}
      />
    </Frame>
  );
}

export function RtcView({ stream, mirror, ...frame }) {
  const videoRef = useRef(null);
  useEffect(() => {
    videoRef.current.srcObject = stream;
  }, [stream]);

  return (
    <Frame {...frame}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        style={{ ...FILL_STYLE, objectFit: 'cover', transform: mirror ? 'scaleX(-1)' : 'none' }}
      />
    </Frame>
  );
}
