import { useTranslation } from 'react-i18next';

import { useGetPostQuery } from '../../api/feed';
import { QueryView, Screen, ScreenContent, ScreenHeader } from '../../components';
import { PostCard } from './posts/PostCard';
import { useCanAutoplay } from './videos/PostVideo';

/** One post, as a shared link opens it. */
export function PostScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetPostQuery({ postId: route.params.postId });
  const canAutoplay = useCanAutoplay();
  return (
    <Screen>
      <ScreenHeader title={t('feed.post.title')} />
      <QueryView query={query} skeleton="posts">
        {post => (
          <ScreenContent onRefresh={query.refetch}>
            <PostCard post={post} isPlaying={canAutoplay} />
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}
