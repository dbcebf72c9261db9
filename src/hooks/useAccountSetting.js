import { useUpdateAccountMutation } from '../api/account';
import { showErrorToast } from '../components';
import { useAccount } from './useAccount';

/**
 * Returns `[value, saveValue]` for the account's field `name`. A new value shows at once; if saving
 * fails, the old one returns and a toast says why.
 */
export function useAccountSetting(name) {
  const account = useAccount();
  const [updateAccount, { isLoading, originalArgs }] = useUpdateAccountMutation();

  function saveValue(value) {
    updateAccount({ body: { [name]: value } })
      .unwrap()
      .catch(showErrorToast);
  }

  return [isLoading ? originalArgs.body[name] : account[name], saveValue];
}
