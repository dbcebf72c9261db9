import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  FileRow,
  Gallery,
  MetaText,
  Notice,
  Text,
  useMediaFailure,
  ViewerModal,
} from '../../../components';
import { useFormatters } from '../../../hooks';
import { usePlatform } from '../../../platform/PlatformContext';
import { radii } from '../../../theme';
import { TranslatedText } from '../../translation/TranslatedText';

const isImage = media => media.mimeType.startsWith('image/');
const isRecording = media => media.durationSeconds !== null;

function RecordingViewer({ media, title, onClose }) {
  const { t } = useTranslation();
  const { Video } = usePlatform().components;
  const { hasFailed, handleError } = useMediaFailure(media.url);
  return (
    <ViewerModal title={title} onClose={onClose}>
      {hasFailed && <Notice tone="error" message={t('common.files.openFailed')} />}
      <Video
        uri={media.url}
        resizeMode="contain"
        onEnd={onClose}
        onError={handleError}
        style={styles.fill}
      />
    </ViewerModal>
  );
}

function RecordingButton({ media }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = media.mimeType.startsWith('video/')
    ? t('moderation.case.playVideo')
    : t('moderation.case.playVoiceNote');
  return (
    <>
      <Button variant="outline" icon="play" label={title} onPress={() => setIsOpen(true)} />
      {isOpen && <RecordingViewer media={media} title={title} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** The reported content as it was at one moment. */
export function SnapshotCard({ snapshot: { id, title, text, sourceLang, media, createdAt } }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const images = media.filter(isImage);
  return (
    <Card>
      {images.length > 0 && <Gallery images={images} aspectRatio={1.7} style={styles.gallery} />}
      {Boolean(title) && <Text variant="subheading">{title}</Text>}
      {Boolean(text) && <Text selectable>{text}</Text>}
      <TranslatedText
        sourceType="snapshot"
        sourceId={id}
        sourceLang={sourceLang}
        texts={{ title, text }}
      />
      {media
        .filter(file => !isImage(file))
        .map(file =>
          isRecording(file) ? (
            <RecordingButton key={file.id} media={file} />
          ) : (
            <FileRow key={file.id} media={file} />
          ),
        )}
      {!title && !text && media.length === 0 && (
        <Text color="textMuted">{t('moderation.case.noContent')}</Text>
      )}
      <MetaText icon="lock-clock">{formatDateTime(createdAt)}</MetaText>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gallery: { borderRadius: radii.control, overflow: 'hidden' },
});
