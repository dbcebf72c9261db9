import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n';
import { usePlatform } from '../../platform/PlatformContext';
import { isPermissionDenied } from '../../platform/PlatformError';
import { EmptyState } from '../states/EmptyState';

/** Stands in for a camera preview. After a denied permission it links to the system settings. */
export function CameraErrorState({ title, error }) {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const isDenied = isPermissionDenied(error);
  return (
    <EmptyState
      icon="camera-off-outline"
      tone="warning"
      title={title}
      message={isDenied ? t(`common.permissionDenied.${error.permission}`) : getErrorMessage(error)}
      action={
        isDenied && { label: t('common.openSettings'), onPress: () => permissions.openSettings() }
      }
    />
  );
}
