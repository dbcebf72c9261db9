import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { downloadOfferRecord } from '../../../api/deals';
import { IconButton, showToast } from '../../../components';
import { usePlatform } from '../../../platform/PlatformContext';

export function ShareRecordButton({ offerId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { sharing } = usePlatform();
  const [isLoading, setIsLoading] = useState(false);

  async function shareRecord() {
    setIsLoading(true);
    try {
      await sharing.shareFile(await dispatch(downloadOfferRecord(offerId)));
    } catch {
      showToast(t('deals.shareFailed'), 'error');
    } finally {
      setIsLoading(false);
    }
  }

  return (
    <IconButton
      icon="file-export-outline"
      label={t('deals.shareRecord')}
      loading={isLoading}
      onPress={shareRecord}
    />
  );
}
