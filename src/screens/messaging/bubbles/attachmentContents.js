import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { loadAttachment } from '../../../api/messageHistory';
import { FileRow, Photo, Touchable, useOpenFile } from '../../../components';
import { radii, useTheme } from '../../../theme';
import { getAttachment, isInOutbox } from '../messageDetails';

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 1.8;

/** Returns a function that resolves the message's attachment with a URL that works now. */
export function useAttachmentLoader(message) {
  const dispatch = useDispatch();
  return async () =>
    isInOutbox(message) ? getAttachment(message) : dispatch(loadAttachment(message));
}

export function ImageContent({ message, onLongPress }) {
  const { t } = useTranslation();
  const { openFile } = useOpenFile();
  const loadImage = useAttachmentLoader(message);
  // A refetch of the history signs only its newest page, so a photo renews its own URL.
  const [renewedImage, setRenewedImage] = useState(null);
  const { url, thumbnailUrl, width, height } = renewedImage ?? getAttachment(message);
  const aspectRatio = Math.min(Math.max(width / height || 1, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return (
    <Touchable
      aria-label={t('messaging.openPhoto')}
      onPress={async () => openFile(await loadImage())}
      onLongPress={onLongPress}
    >
      <Photo
        uri={thumbnailUrl ?? url}
        onExpired={async () => setRenewedImage(await loadImage())}
        style={[styles.image, { aspectRatio }]}
      />
    </Touchable>
  );
}

export function FileContent({ message, onLongPress }) {
  const { colors } = useTheme();
  const { openFile, isOpening } = useOpenFile();
  const loadFile = useAttachmentLoader(message);
  const canOpen = !isInOutbox(message) && !isOpening;
  return (
    <FileRow
      media={getAttachment(message)}
      trailing={isOpening && <ActivityIndicator color={colors.primary} />}
      onPress={async () => canOpen && openFile(await loadFile())}
      onLongPress={onLongPress}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: radii.control },
});
