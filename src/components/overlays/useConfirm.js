import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { useOverlay, useSheetResult } from './OverlayProvider';
import { Sheet } from './Sheet';

function ConfirmationSheet({
  title,
  message,
  content,
  confirmLabel,
  cancelLabel,
  destructive,
  onClose,
}) {
  const { t } = useTranslation();
  const { sheetProps, closeWith } = useSheetResult(onClose);
  return (
    <Sheet
      {...sheetProps}
      title={title}
      footer={
        <Stack gap="sm" grow>
          <Button
            testID="confirm-button"
            label={confirmLabel}
            variant={destructive ? 'dangerFilled' : 'primary'}
            onPress={() => closeWith(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="outline"
            onPress={() => closeWith(false)}
          />
        </Stack>
      }
    >
      {Boolean(message) && <Text color="textMuted">{message}</Text>}
      {content}
    </Sheet>
  );
}

/**
 * Returns `confirm(options)`, which asks in a sheet and resolves true only if the member confirms.
 *
 * @returns {(options: {title: string, message?: string, content?: import('react').ReactNode,
 *   confirmLabel: string, cancelLabel?: string, destructive?: boolean}) => Promise<boolean>}
 */
export function useConfirm() {
  const showOverlay = useOverlay();
  return useCallback(
    async options => (await showOverlay(ConfirmationSheet, options)) === true,
    [showOverlay],
  );
}
