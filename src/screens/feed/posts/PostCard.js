import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Row } from '../../../components';
import { VideoPreview } from '../videos/VideoPreview';
import { isVideo } from './media';
import { PhotoGrid } from './PhotoGrid';
import { PostAuthor } from './PostAuthor';
import { PostText } from './PostText';
import { PostMenuButton } from './PostMenuButton';

export const PostCard = memo(function PostCard({ post, filter, isPlaying }) {
  const { t } = useTranslation();
  const hasVideo = isVideo(post.media[0]);
  return (
    <Card testID={`post-${post.id}`}>
      <Row>
        <PostAuthor post={post} />
        <PostMenuButton post={post} />
      </Row>
      {!post.isPublic && (
        <Row>
          <Badge icon="lock-outline" label={t('feed.post.membersOnly')} />
        </Row>
      )}
      <PostText post={post} />
      {hasVideo ? (
        <VideoPreview post={post} filter={filter} isPlaying={isPlaying} />
      ) : (
        <PhotoGrid photos={post.media} />
      )}
    </Card>
  );
});
