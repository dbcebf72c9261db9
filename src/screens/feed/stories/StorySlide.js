import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useSharedValue } from 'react-native-reanimated';

import { useMarkStorySeenMutation } from '../../../api/feed';
import { IconButton, Row, Stack } from '../../../components';
import { useIsInView } from '../../../hooks';
import { spacing } from '../../../theme';
import { PostAuthor } from '../posts/PostAuthor';
import { PostCaption } from '../posts/PostCaption';
import { PostMenuButton } from '../posts/PostMenuButton';
import { isHeadlineSlide, SlideContent } from './SlideContent';
import { StoryProgress } from './StoryProgress';
import { TapZones } from './TapZones';
import { useSwipeToClose } from './useSwipeToClose';

function useSeenMark({ story }) {
  const [markStorySeen] = useMarkStorySeenMutation();
  const { id: storyId, isSeen } = story;
  useEffect(() => {
    if (!isSeen) {
      markStorySeen({ storyId });
    }
  }, [isSeen, markStorySeen, storyId]);
}

/** @param {{slide: import('./slides').Slide, onPrevious: Function, onNext: Function, onClose: Function}} props */
export function StorySlide({ slide, onPrevious, onNext, onClose }) {
  const { t } = useTranslation();
  const isInView = useIsInView();
  const progress = useSharedValue(0);
  const { swipeGesture, swipeStyle } = useSwipeToClose(onClose);
  const [isPaused, setIsPaused] = useState(false);
  const [isHeld, setIsHeld] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isPlaying = isInView && !isPaused && !isHeld && !isMenuOpen;

  useSeenMark(slide);

  /** Gives time to read an unfolded or translated text. It leaves the touch to the caption's links. */
  function pauseOnTouch() {
    setIsPaused(true);
    return false;
  }

  return (
    <Animated.View style={[styles.fill, swipeStyle]}>
      <Stack gap="sm" style={styles.header}>
        <StoryProgress slide={slide} progress={progress} />
        <Row gap="xs">
          <PostAuthor post={slide.story} />
          <PostMenuButton post={slide.story} onOpenChange={setIsMenuOpen} />
          <IconButton
            icon="close"
            variant="plain"
            color="white"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
      </Stack>
      <GestureDetector gesture={swipeGesture}>
        <View style={styles.fill}>
          <SlideContent slide={slide} progress={progress} isPlaying={isPlaying} onEnd={onNext} />
          <TapZones onPrevious={onPrevious} onNext={onNext} onHoldChange={setIsHeld} />
          <IconButton
            icon={isPaused ? 'play' : 'pause'}
            variant="overlay"
            round
            label={isPaused ? t('feed.play') : t('feed.pause')}
            onPress={() => setIsPaused(!isPaused)}
            style={styles.pauseButton}
          />
        </View>
      </GestureDetector>
      <View onStartShouldSetResponderCapture={pauseOnTouch}>
        <PostCaption post={slide.story} showsOriginal={!isHeadlineSlide(slide)} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  pauseButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
