import { useTranslation } from 'react-i18next';

import { IconButton, showErrorToast } from '../components';
import { usePlatform } from '../platform/PlatformContext';
import { createLink } from './links';

/** Shares `text` with the `ortak://` link of a route. */
export function ShareLinkButton({ text, routeName, params }) {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  return (
    <IconButton
      icon="share-variant-outline"
      label={t('common.share')}
      onPress={() =>
        sharing.shareText({ text, url: createLink(routeName, params) }).catch(showErrorToast)
      }
    />
  );
}
