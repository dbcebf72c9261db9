import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../platform/PlatformContext';
import { createThemedStyles } from '../theme';
import { Icon } from './Icon';

/**
 * An image on a muted background, sized by `style`. Without `uri`, or when loading fails, it shows
 * `fallback`, by default an icon.
 *
 * @param {object} props
 * @param {string | null} [props.uri]
 * @param {string} [props.label] The accessible description; omit it for decoration.
 * @param {'cover'|'contain'} [props.resizeMode]
 * @param {import('react').ReactNode} [props.fallback]
 */
export function Photo({ uri, label, resizeMode, fallback, style, testID }) {
  const styles = useStyles();
  const { Image } = usePlatform().components;
  const [failedUri, setFailedUri] = useState(null);
  return (
    <View style={[styles.frame, style]} testID={testID}>
      {uri && uri !== failedUri ? (
        <Image
          uri={uri}
          resizeMode={resizeMode}
          accessibilityLabel={label}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        (fallback ?? <Icon name="image-outline" size="large" color="textMuted" />)
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
