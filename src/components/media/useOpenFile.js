import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../i18n';
import { usePlatform } from '../../platform/PlatformContext';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { useOverlay } from '../overlays/OverlayProvider';
import { showToast } from '../overlays/toasts';
import { useImageViewer } from './ImageViewer';
import { ViewerModal } from './ViewerModal';

function PdfViewer({ file, onClose }) {
  const { t } = useTranslation();
  const { components, sharing } = usePlatform();
  const [errorMessage, setErrorMessage] = useState(null);

  function shareFile() {
    sharing.shareFile(file).catch(error => setErrorMessage(getErrorMessage(error)));
  }

  return (
    <ViewerModal
      title={file.name}
      actions={
        <IconButton icon="share-variant-outline" label={t('common.share')} onPress={shareFile} />
      }
      onClose={onClose}
    >
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <components.PdfView
        uri={file.uri}
        onError={() => setErrorMessage(t('common.files.previewFailed'))}
        style={styles.fill}
      />
    </ViewerModal>
  );
}

/** Returns `showPdf(file)`, which opens a LocalFile in a full-screen viewer with a share button. */
function usePdfViewer() {
  const showOverlay = useOverlay();
  return file => showOverlay(PdfViewer, { file });
}

/**
 * Returns `openFile(media)`, which shows an image or a PDF and shares any other file, and
 * `isOpening`, which is true during the download.
 */
export function useOpenFile() {
  const { t } = useTranslation();
  const { files, sharing } = usePlatform();
  const showImages = useImageViewer();
  const showPdf = usePdfViewer();
  const [isOpening, setIsOpening] = useState(false);

  async function openFile(media) {
    if (media.mimeType.startsWith('image/')) {
      showImages([media]);
      return;
    }
    setIsOpening(true);
    try {
      const file = await files.download({ url: media.url, name: media.fileName });
      await (media.mimeType === 'application/pdf' ? showPdf(file) : sharing.shareFile(file));
    } catch (error) {
      // A signed URL is refused once it has expired.
      const isExpired = error.status === 403;
      showToast(isExpired ? t('errors.link_expired') : t('common.files.openFailed'), 'error');
    } finally {
      setIsOpening(false);
    }
  }

  return { openFile, isOpening };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
