import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Photo } from '../Photo';
import { Text } from '../Text';
import { ImagePager } from './ImagePager';
import { useImageViewer } from './ImageViewer';

/**
 * Photos to swipe through, with a counter. A tap opens the full-screen viewer.
 *
 * @param {{images: {url: string, thumbnailUrl?: string}[], aspectRatio?: number}} props
 */
export function Gallery({ images, aspectRatio = 1.15, style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const showImages = useImageViewer();
  const [currentIndex, setCurrentIndex] = useState(0);

  return (
    <View style={[{ aspectRatio }, style]}>
      {/* A list has usually cached the thumbnail, which shows until the first photo loads. */}
      <Photo
        uri={currentIndex === 0 ? images[0]?.thumbnailUrl : null}
        style={StyleSheet.absoluteFill}
      />
      <ImagePager
        images={images}
        onIndexChange={setCurrentIndex}
        renderImage={(image, index, size) => (
          <Pressable
            role="button"
            aria-label={t('common.photos.position', { position: index + 1, total: images.length })}
            onPress={() => showImages(images, index)}
          >
            <Photo uri={image.url} style={[size, index === 0 && styles.transparent]} />
          </Pressable>
        )}
      />
      {images.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <Text variant="caption" weight="semiBold" color="white" tabular>
            {`${currentIndex + 1} / ${images.length}`}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  transparent: { backgroundColor: colors.transparent },
  counter: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
    backgroundColor: colors.scrim,
  },
}));
