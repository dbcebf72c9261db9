import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';
import { usePostMenu } from './usePostMenu';

/** Opens the actions of a post. `onOpenChange` reports while the menu or its action is on screen. */
export function PostMenuButton({ post, onOpenChange }) {
  const { t } = useTranslation();
  const showPostMenu = usePostMenu();

  async function openMenu() {
    onOpenChange?.(true);
    await showPostMenu(post);
    onOpenChange?.(false);
  }

  return (
    <IconButton
      icon="dots-horizontal"
      variant="plain"
      label={t('common.moreActions')}
      onPress={openMenu}
    />
  );
}
