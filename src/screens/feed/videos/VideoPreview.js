import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { cachePost } from '../../../api/feed';
import { Icon, Row, Text, Touchable } from '../../../components';
import { useFormatters } from '../../../hooks';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { getCardAspectRatio } from '../posts/media';
import { PlayMark } from './PlayMark';
import { PostVideo } from './PostVideo';

/** A post's video in its card, muted. A tap opens the pager, which goes on with `filter`. */
export function VideoPreview({ post, filter, isPlaying }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { formatDuration } = useFormatters();
  const [video] = post.media;

  function openPager() {
    dispatch(cachePost(post));
    navigation.navigate('Videos', { postId: post.id, filter });
  }

  return (
    <Touchable
      aria-label={t('feed.video.open')}
      onPress={openPager}
      style={[styles.frame, { aspectRatio: getCardAspectRatio(video) }]}
    >
      <PostVideo video={video} isActive={isPlaying} muted loop />
      {!isPlaying && <PlayMark />}
      <Row gap="xs" style={styles.label}>
        {isPlaying && <Icon name="volume-off" size="tiny" color="white" />}
        <Text variant="caption" weight="semiBold" color="white" tabular>
          {formatDuration(Math.round(video.durationSeconds))}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { borderRadius: radii.control, overflow: 'hidden' },
  label: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.scrim,
  },
}));
