import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useGetPostQuery, useListPostsInfiniteQuery } from '../../../api/feed';
import { getItems } from '../../../api/paging';
import {
  BackButton,
  IconButton,
  isUnavailable,
  LoadStateView,
  Row,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';
import { ViewerScreen } from '../ViewerScreen';
import { VideoPage } from './VideoPage';

function VideoPager({ posts, isMuted, onEndReached }) {
  const [pageHeight, setPageHeight] = useState(0);
  const [scrollIndex, setScrollIndex] = useState(0);
  const currentIndex = Math.min(scrollIndex, posts.length - 1);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is covered by another one can be measured as empty.
    setPageHeight(current => layout.height || current);
  }

  return (
    <View testID="video-pager" style={styles.fill} onLayout={handleLayout}>
      {pageHeight > 0 && (
        <FlatList
          data={posts}
          pagingEnabled
          showsVerticalScrollIndicator={false}
          initialNumToRender={2}
          windowSize={3}
          getItemLayout={(_, index) => ({ index, length: pageHeight, offset: pageHeight * index })}
          renderItem={({ item, index }) => (
            <VideoPage
              post={item}
              height={pageHeight}
              isCurrent={index === currentIndex}
              isMuted={isMuted}
            />
          )}
          scrollEventThrottle={32}
          onScroll={event =>
            setScrollIndex(Math.round(event.nativeEvent.contentOffset.y / pageHeight))
          }
          onEndReached={onEndReached}
        />
      )}
    </View>
  );
}

/** The video of `postId` and, below it, the older videos of the feed that `filter` selects. */
export function VideosScreen({ route }) {
  const { postId, filter } = route.params;
  const { t } = useTranslation();
  const [isMuted, setIsMuted] = useState(false);
  const openedQuery = useGetPostQuery({ postId });
  const olderQuery = useListPostsInfiniteQuery({ ...filter, onlyVideos: true, beforeId: postId });
  const openedPost = !isUnavailable(openedQuery) && openedQuery.currentData;
  const posts = [openedPost, ...getItems(olderQuery.currentData)].filter(Boolean);

  return (
    <ViewerScreen>
      <Row gap="md" style={styles.header}>
        <BackButton />
        <Text role="heading" variant="heading" style={styles.fill}>
          {t('feed.video.title')}
        </Text>
        <IconButton
          icon={isMuted ? 'volume-off' : 'volume-high'}
          label={isMuted ? t('feed.video.unmute') : t('feed.video.mute')}
          onPress={() => setIsMuted(!isMuted)}
        />
      </Row>
      {posts.length > 0 ? (
        <VideoPager
          posts={posts}
          isMuted={isMuted}
          onEndReached={() => olderQuery.hasNextPage && olderQuery.fetchNextPage()}
        />
      ) : (
        <LoadStateView query={openedQuery} skeleton="posts" />
      )}
    </ViewerScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
