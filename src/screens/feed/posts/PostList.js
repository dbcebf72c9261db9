import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getItems } from '../../../api/paging';
import { PagedList } from '../../../components';
import { useAccount } from '../../../hooks';
import { useCanAutoplay } from '../videos/PostVideo';
import { PostCard } from './PostCard';

const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 40, minimumViewTime: 200 };

function getPostKind(post) {
  return post.kind;
}

/**
 * A PagedList of posts, in which only the first video in view plays.
 *
 * @param {object} props Also takes the props of PagedList.
 * @param {{sector?: string, organisationId?: string}} props.filter The argument of `query`, which
 *   the video pager continues. Keep its identity stable.
 * @param {() => Promise<unknown>} props.onRefresh Refreshes what the screen shows besides posts.
 */
export function PostList({ query, filter, empty, onRefresh, ...listProps }) {
  const { t } = useTranslation();
  const account = useAccount();
  const canAutoplay = useCanAutoplay();
  const listRef = useRef(null);
  const [viewableIndexes, setViewableIndexes] = useState([]);
  const posts = getItems(query.currentData);
  const videoIndex = viewableIndexes.find(index => posts[index]?.kind === 'video');
  const playingIndex = canAutoplay ? videoIndex : undefined;

  useScrollToTop(listRef);

  // Brings a post that the member has just published into view.
  const ownNewestPostId = posts[0]?.author.id === account.id ? posts[0].id : null;
  useEffect(() => {
    if (ownNewestPostId) {
      listRef.current.scrollToOffset({ offset: 0 });
    }
  }, [ownNewestPostId]);

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }) => setViewableIndexes(viewableItems.map(({ index }) => index)),
    [],
  );

  return (
    <PagedList
      ref={listRef}
      query={query}
      renderItem={({ item, index }) => (
        <PostCard post={item} filter={filter} isPlaying={index === playingIndex} />
      )}
      getItemType={getPostKind}
      skeleton="posts"
      errorTitle={t('feed.loadFailed')}
      empty={{ icon: 'newspaper-variant-outline', title: t('feed.empty.title'), ...empty }}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
      onRefresh={() => Promise.all([query.refetch({ refetchCachedPages: false }), onRefresh()])}
      {...listProps}
    />
  );
}
