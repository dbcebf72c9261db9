import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../ListRow';
import { useOverlay, useSheetResult } from './OverlayProvider';
import { Sheet } from './Sheet';

/**
 * @typedef {object} MenuAction
 * @property {string} label
 * @property {string} icon
 * @property {() => unknown} onPress Called after the menu has closed.
 * @property {string} [description]
 * @property {boolean} [destructive]
 */

function ActionMenuSheet({ title, actions, onClose }) {
  const { t } = useTranslation();
  const { sheetProps, closeWith } = useSheetResult(onClose);
  return (
    <Sheet {...sheetProps} title={title ?? t('common.actions')} padded={false}>
      {actions.filter(Boolean).map(action => (
        <ListRow
          key={action.label}
          role="menuitem"
          icon={action.icon}
          tone={action.destructive ? 'error' : 'neutral'}
          title={action.label}
          subtitle={action.description}
          endIcon={null}
          onPress={() => closeWith(action)}
        />
      ))}
    </Sheet>
  );
}

/**
 * Returns `showActionMenu(options)`, which lists `actions` in a sheet and skips falsy entries. It
 * resolves with the result of the chosen action, or undefined if the sheet is dismissed.
 *
 * @returns {(options: {title?: string, actions: (MenuAction | false)[]}) => Promise<unknown>}
 */
export function useActionMenu() {
  const showOverlay = useOverlay();
  return useCallback(
    async options => (await showOverlay(ActionMenuSheet, options))?.onPress(),
    [showOverlay],
  );
}
