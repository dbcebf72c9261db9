import { useTranslation } from 'react-i18next';

import { useGetAccountQuery } from '../api/account';
import { Button, ErrorState, Screen, ScreenHeader } from '../components';
import { AccountContext } from '../hooks/useAccount';
import { useAppliedLanguage } from '../hooks/useAppliedLanguage';
import { useSignOut } from '../hooks/useSignOut';
import { RealtimeConnection } from '../realtime/RealtimeConnection';
import { LaunchView } from './LaunchView';

function AccountError({ error, onRetry }) {
  const { t } = useTranslation();
  const { requestSignOut } = useSignOut();
  const signOutButton = (
    <Button variant="text" size="small" label={t('auth.signOut.action')} onPress={requestSignOut} />
  );
  return (
    <Screen>
      <ScreenHeader large title="Ortak" actions={signOutButton} />
      <ErrorState error={error} onRetry={onRetry} />
    </Screen>
  );
}

/** Connects the signed-in member, and renders `children` once their account is loaded. */
export function AccountGate({ children }) {
  const { data: account, error, isFetching, refetch } = useGetAccountQuery();
  useAppliedLanguage(account?.language);

  const placeholder =
    error && !isFetching ? <AccountError error={error} onRetry={refetch} /> : <LaunchView />;
  return (
    <AccountContext.Provider value={account}>
      {account ? children : placeholder}
      <RealtimeConnection />
    </AccountContext.Provider>
  );
}
