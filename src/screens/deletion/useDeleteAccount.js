import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useConfirm } from '../../components';
import { deleteAccount } from '../../store/session';

export function useDeleteAccount() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [isDeleting, setIsDeleting] = useState(false);
  const [error, setError] = useState(null);

  async function requestDeletion() {
    const isConfirmed = await confirm({
      title: t('deletion.confirm.title'),
      message: t('deletion.confirm.message'),
      confirmLabel: t('deletion.confirm.action'),
      cancelLabel: t('deletion.confirm.cancel'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    setError(null);
    setIsDeleting(true);
    try {
      await dispatch(deleteAccount());
    } catch (deletionError) {
      setError(deletionError);
      setIsDeleting(false);
    }
  }

  return { requestDeletion, isDeleting, error };
}
