import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { ProgressBar, Row } from '../../../components';
import { useIsInView } from '../../../hooks';
import { spacing } from '../../../theme';
import { PostAuthor } from '../posts/PostAuthor';
import { PostCaption } from '../posts/PostCaption';
import { PostMenuButton } from '../posts/PostMenuButton';
import { PlayMark } from './PlayMark';
import { PostVideo } from './PostVideo';

function Playback({ video, isCurrent, isMuted }) {
  const { t } = useTranslation();
  const isInView = useIsInView();
  const [isPaused, setIsPaused] = useState(false);
  const [positionMs, setPositionMs] = useState(0);
  return (
    <>
      <Pressable
        role="button"
        aria-label={isPaused ? t('feed.play') : t('feed.pause')}
        onPress={() => setIsPaused(!isPaused)}
        style={styles.video}
      >
        <PostVideo
          video={video}
          isActive={isCurrent}
          paused={isPaused || !isInView}
          muted={isMuted}
          loop
          resizeMode="contain"
          onProgress={progress => setPositionMs(progress.positionMs)}
        />
        {isPaused && <PlayMark />}
      </Pressable>
      <ProgressBar
        label={t('feed.video.progress')}
        progress={Math.min(1, positionMs / (video.durationSeconds * 1000))}
      />
    </>
  );
}

/** One page of the pager. Only the current one has a player. */
export function VideoPage({ post, height, isCurrent, isMuted }) {
  return (
    <View aria-hidden={!isCurrent} style={{ height }}>
      <Playback video={post.media[0]} isCurrent={isCurrent} isMuted={isMuted} />
      <Row style={styles.author}>
        <PostAuthor post={post} />
        <PostMenuButton post={post} />
      </Row>
      <PostCaption post={post} />
    </View>
  );
}

const styles = StyleSheet.create({
  video: { flex: 1 },
  author: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
