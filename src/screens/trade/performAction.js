import { showErrorToast, showToast } from '../../components';

/** Awaits a triggered mutation and reports it in a toast. Resolves whether it succeeded. */
export async function performAction(mutationPromise, successMessage) {
  const { error } = await mutationPromise;
  if (error) {
    showErrorToast(error);
  } else {
    showToast(successMessage);
  }
  return !error;
}
