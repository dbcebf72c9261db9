import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Photo, Text, useMediaFailure } from '../../../components';
import { useIsInView } from '../../../hooks';
import { usePlatform } from '../../../platform/PlatformContext';
import { createThemedStyles, radii, spacing } from '../../../theme';

/** Returns whether a video may start on this screen without a tap. */
export function useCanAutoplay() {
  const isMotionReduced = useReducedMotion();
  return useIsInView() && !isMotionReduced;
}

function Player(playerProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { Video } = usePlatform().components;
  const { hasFailed, handleError } = useMediaFailure(playerProps.uri);
  return hasFailed ? (
    <Text role="alert" variant="label" color="white" align="center" style={styles.failure}>
      {t('feed.video.failed')}
    </Text>
  ) : (
    <Video {...playerProps} onError={handleError} style={StyleSheet.absoluteFill} />
  );
}

/**
 * Fills its parent with the poster frame of `video`, and mounts a player only while `isActive`.
 *
 * @param {{video: object, isActive: boolean}} props Also takes the props of the platform's Video.
 */
export function PostVideo({ video, isActive, resizeMode, ...playerProps }) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <Photo
        uri={video.thumbnailUrl}
        resizeMode={resizeMode}
        style={[StyleSheet.absoluteFill, styles.poster]}
      />
      {isActive && (
        <Player key={video.id} uri={video.url} resizeMode={resizeMode} {...playerProps} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  poster: { backgroundColor: colors.black },
  failure: {
    margin: spacing.xl,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
  },
}));
