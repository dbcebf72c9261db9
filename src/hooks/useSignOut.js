import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useConfirm } from '../components';
import { selectUnsentMessageCount } from '../store/outboxSlice';
import { signOut } from '../store/session';

/** `requestSignOut` asks first, and says how many unsent messages would be lost. */
export function useSignOut() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const unsentCount = useSelector(selectUnsentMessageCount);
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function requestSignOut() {
    const isConfirmed = await confirm({
      title: t('auth.signOut.title'),
      message:
        unsentCount > 0
          ? t('auth.signOut.unsentMessages', { count: unsentCount })
          : t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.action'),
      destructive: true,
    });
    if (isConfirmed) {
      setIsSigningOut(true);
      await dispatch(signOut());
    }
  }

  return { requestSignOut, isSigningOut };
}
