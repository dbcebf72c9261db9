import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '../overlays/OverlayProvider';
import { ImagePager } from './ImagePager';
import { ViewerModal } from './ViewerModal';
import { ZoomableImage } from './ZoomableImage';

function ImageViewer({ images, initialIndex, onClose }) {
  const { t } = useTranslation();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const getLabel = index =>
    t('common.photos.position', { position: index + 1, total: images.length });

  return (
    <ViewerModal title={images.length > 1 ? getLabel(currentIndex) : ''} onClose={onClose}>
      <ImagePager
        images={images}
        initialScrollIndex={initialIndex}
        scrollEnabled={!isZoomed}
        onIndexChange={setCurrentIndex}
        renderImage={(image, index, size) => (
          <ZoomableImage
            uri={image.url}
            label={getLabel(index)}
            size={size}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
        )}
      />
    </ViewerModal>
  );
}

/**
 * Returns `showImages(images, initialIndex)`, which opens the full-screen viewer.
 *
 * @returns {(images: {url: string}[], initialIndex?: number) => Promise<void>}
 */
export function useImageViewer() {
  const showOverlay = useOverlay();
  return useCallback(
    (images, initialIndex = 0) => showOverlay(ImageViewer, { images, initialIndex }),
    [showOverlay],
  );
}
