import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { cancelAnimation, Easing, ReduceMotion, withTiming } from 'react-native-reanimated';

import { BrandPattern, Text, useMediaFailure } from '../../../components';
import { usePlatform } from '../../../platform/PlatformContext';
import { radii, spacing, useTheme } from '../../../theme';
import { isVideo } from '../posts/media';
import { PostVideo } from '../videos/PostVideo';
import { getDisplayDurationMs } from './slides';

const MAX_HEADLINE_LENGTH = 160;
const MAX_HEADLINE_LINE_COUNT = 6;
const VIDEO_PROGRESS_INTERVAL_MS = 250;

/** Returns whether `slide` is a text that is short enough to be shown large, in place of a photo. */
export function isHeadlineSlide({ media, story: { text } }) {
  return (
    !media &&
    text.length <= MAX_HEADLINE_LENGTH &&
    text.split('\n').length <= MAX_HEADLINE_LINE_COUNT
  );
}

function animateProgress(progress, target, duration) {
  progress.set(
    withTiming(target, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
  );
}

/** Fills `progress` while `isPlaying`, and calls `onEnd` when the slide's time is up. */
function useSlideTimer({ slide, progress, isPlaying, onEnd }) {
  const remainingMsRef = useRef(getDisplayDurationMs(slide.story));
  const handleEnd = useEffectEvent(onEnd);
  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    const startedAt = Date.now();
    const timeoutId = setTimeout(() => handleEnd(), remainingMsRef.current);
    animateProgress(progress, 1, remainingMsRef.current);
    return () => {
      clearTimeout(timeoutId);
      cancelAnimation(progress);
      remainingMsRef.current -= Date.now() - startedAt;
    };
  }, [isPlaying, progress]);
}

function TextContent(props) {
  useSlideTimer(props);
  return (
    <BrandPattern style={[styles.centre, styles.pattern]}>
      {isHeadlineSlide(props.slide) && (
        <Text variant="title" color="white" align="center">
          {props.slide.story.text}
        </Text>
      )}
    </BrandPattern>
  );
}

function PhotoContent(props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Image } = usePlatform().components;
  const { url } = props.slide.media;
  const [isLoaded, setIsLoaded] = useState(false);
  const { hasFailed, handleError } = useMediaFailure(url);
  const isLoading = !isLoaded && !hasFailed;
  useSlideTimer({ ...props, isPlaying: props.isPlaying && !isLoading });
  return (
    <View style={styles.centre}>
      <Image
        uri={url}
        resizeMode="contain"
        onLoad={() => setIsLoaded(true)}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
      {isLoading && <ActivityIndicator aria-label={t('common.loading')} color={colors.white} />}
      {hasFailed && (
        <Text role="alert" color="textMuted" align="center">
          {t('feed.story.photoFailed')}
        </Text>
      )}
    </View>
  );
}

function VideoContent({ slide: { media }, progress, isPlaying, onEnd }) {
  function showPosition({ positionMs }) {
    const playedShare = Math.min(1, positionMs / (media.durationSeconds * 1000));
    animateProgress(progress, playedShare, VIDEO_PROGRESS_INTERVAL_MS);
  }
  return (
    <PostVideo
      video={media}
      isActive
      paused={!isPlaying}
      resizeMode="contain"
      onProgress={showPosition}
      onEnd={onEnd}
    />
  );
}

/** The text, photo or video of `slide`. It advances the shared value `progress`, then calls `onEnd`. */
export function SlideContent(props) {
  const { media } = props.slide;
  if (!media) {
    return <TextContent {...props} />;
  }
  return isVideo(media) ? <VideoContent {...props} /> : <PhotoContent {...props} />;
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  pattern: { borderRadius: radii.card, overflow: 'hidden' },
});
