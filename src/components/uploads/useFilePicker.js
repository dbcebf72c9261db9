import { useTranslation } from 'react-i18next';

import { MEDIA_PURPOSES } from '../../api/generated/reference';
import { usePlatform } from '../../platform/PlatformContext';
import { isPermissionDenied } from '../../platform/PlatformError';
import { showErrorToast } from '../overlays/toasts';
import { useActionMenu } from '../overlays/useActionMenu';
import { useConfirm } from '../overlays/useConfirm';

/**
 * Returns `showPlatformError(error)`. A denied permission gets a sheet that leads to the system
 * settings, and any other error a toast.
 */
export function usePlatformErrorHandler() {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const confirm = useConfirm();

  return async function showPlatformError(error) {
    if (!isPermissionDenied(error)) {
      showErrorToast(error);
      return;
    }
    const opensSettings = await confirm({
      title: t('common.permissionNeeded'),
      message: t(`common.permissionDenied.${error.permission}`),
      confirmLabel: t('common.openSettings'),
    });
    if (opensSettings) {
      await permissions.openSettings();
    }
  };
}

/**
 * Returns `pickFiles(options)`, which offers the photo library, the camera and, if `purpose` takes
 * documents, the file browser. It resolves with no files after a cancellation or a shown error.
 *
 * @returns {(options: {purpose: string, title?: string, limit?: number}) =>
 *   Promise<import('../../platform/types').LocalFile[]>}
 */
export function useFilePicker() {
  const { t } = useTranslation();
  const { pickers } = usePlatform();
  const showActionMenu = useActionMenu();
  const showPlatformError = usePlatformErrorHandler();

  return async function pickFiles({ purpose, title, limit = 1 }) {
    const { mimeTypes } = MEDIA_PURPOSES[purpose];
    const actions = [
      mimeTypes.includes('application/pdf') && {
        label: t('common.uploads.chooseFile'),
        icon: 'file-document-outline',
        onPress: () => pickers.pickDocuments({ mimeTypes, limit }),
      },
      {
        label: t('common.uploads.choosePhoto'),
        icon: 'image-outline',
        onPress: () => pickers.pickImages({ limit }),
      },
      {
        label: t('common.uploads.takePhoto'),
        icon: 'camera-outline',
        onPress: () => pickers.takePhoto(),
      },
    ];
    try {
      const picked = await showActionMenu({ title, actions });
      return [picked ?? []].flat().slice(0, limit);
    } catch (error) {
      await showPlatformError(error);
      return [];
    }
  };
}
