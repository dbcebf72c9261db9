import { useState } from 'react';

import { showErrorToast, showToast } from './toasts';
import { useConfirm } from './useConfirm';

/**
 * Returns `runAction(startMutation, options)` for a button outside a form. It asks `confirmation`
 * first, shows `successMessage` or the error in a toast, and resolves whether the action was done.
 *
 * @returns {{isLoading: boolean, runAction: (startMutation: () => {unwrap: Function}, options?: {
 *   confirmation?: object, successMessage?: string | ((result: any) => string)}) => Promise<boolean>}}
 */
export function useAction() {
  const confirm = useConfirm();
  const [isLoading, setIsLoading] = useState(false);

  async function runAction(startMutation, { confirmation, successMessage } = {}) {
    if (confirmation && !(await confirm(confirmation))) {
      return false;
    }
    setIsLoading(true);
    try {
      const result = await startMutation().unwrap();
      if (successMessage) {
        showToast(typeof successMessage === 'function' ? successMessage(result) : successMessage);
      }
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    } finally {
      setIsLoading(false);
    }
  }

  return { runAction, isLoading };
}
