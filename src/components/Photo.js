import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../platform/PlatformContext';
import { createThemedStyles } from '../theme';
import { Icon } from './Icon';
import { useMediaFailure } from './media/useMediaFailure';

/**
 * An image on a muted background, sized by `style`. Without `uri`, or when loading fails, it shows
 * `fallback`, by default an icon.
 *
 * @param {object} props
 * @param {string | null} [props.uri]
 * @param {string} [props.label] The accessible description; omit it for decoration.
 * @param {'cover'|'contain'} [props.resizeMode]
 * @param {import('react').ReactNode} [props.fallback]
 * @param {() => void} [props.onExpired] See useMediaFailure.
 */
export function Photo({ uri, label, resizeMode, fallback, onExpired, style, testID }) {
  const styles = useStyles();
  const { Image } = usePlatform().components;
  const { hasFailed, handleError } = useMediaFailure(uri, onExpired);
  return (
    <View style={[styles.frame, style]} testID={testID}>
      {uri && !hasFailed ? (
        <Image
          uri={uri}
          resizeMode={resizeMode}
          accessibilityLabel={label}
          onError={handleError}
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
