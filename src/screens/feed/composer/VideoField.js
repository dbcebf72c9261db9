import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MEDIA_PURPOSES } from '../../../api/generated/reference';
import {
  Button,
  Field,
  IconButton,
  Stack,
  Touchable,
  UploadList,
  useOverlay,
  usePlatformErrorHandler,
  useUploadField,
} from '../../../components';
import { usePlatform } from '../../../platform/PlatformContext';
import { radii, spacing } from '../../../theme';
import { describePurpose } from '../../../utils';
import { getCardAspectRatio } from '../posts/media';
import { PlayMark } from '../videos/PlayMark';
import { PostVideo } from '../videos/PostVideo';
import { VideoRecorderModal } from './VideoRecorderModal';

const PURPOSE = 'post_video';

function UploadedVideo({ video, onRemove }) {
  const { t } = useTranslation();
  const [isPlaying, setIsPlaying] = useState(false);
  return (
    <View>
      <Touchable
        aria-label={isPlaying ? t('feed.pause') : t('feed.play')}
        onPress={() => setIsPlaying(!isPlaying)}
        style={[styles.video, { aspectRatio: getCardAspectRatio(video) }]}
      >
        <PostVideo video={video} isActive={isPlaying} onEnd={() => setIsPlaying(false)} />
        {!isPlaying && <PlayMark />}
      </Touchable>
      <IconButton
        icon="close"
        variant="overlay"
        size="small"
        round
        label={t('common.removeItem', { name: t('feed.composer.video') })}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
}

/** One video, picked or recorded. The value is its media record or null. */
export function VideoField(fieldProps) {
  const { t } = useTranslation();
  const { pickers } = usePlatform();
  const showOverlay = useOverlay();
  const showPlatformError = usePlatformErrorHandler();
  const hint = t('feed.composer.videoHint', {
    ...describePurpose(PURPOSE),
    seconds: MEDIA_PURPOSES[PURPOSE].maxDurationSeconds,
  });
  const { field, frameProps, ...uploader } = useUploadField(
    { hint, ...fieldProps },
    { purpose: PURPOSE, multiple: false },
  );

  async function addVideo(pendingFile) {
    const file = await pendingFile.catch(showPlatformError);
    if (file) {
      uploader.addFiles([file]);
    }
  }

  return (
    <Field {...frameProps}>
      {field.value && <UploadedVideo video={field.value} onRemove={() => field.onChange(null)} />}
      {!field.value && uploader.uploads.length === 0 && (
        <Stack gap="sm">
          <Button
            variant="outline"
            icon="folder-play-outline"
            label={t('feed.composer.chooseVideo')}
            onPress={() => addVideo(pickers.pickVideo())}
          />
          <Button
            variant="outline"
            icon="video-outline"
            label={t('feed.recorder.title')}
            onPress={() => addVideo(showOverlay(VideoRecorderModal))}
          />
        </Stack>
      )}
      <UploadList uploader={uploader} />
    </Field>
  );
}

const styles = StyleSheet.create({
  video: { borderRadius: radii.control, overflow: 'hidden' },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
