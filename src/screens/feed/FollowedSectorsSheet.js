import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateAccountMutation } from '../../api/account';
import { LIMITS } from '../../api/generated/reference';
import { OptionSheet, showToast, useAction, useReferenceOptions } from '../../components';
import { useAccount } from '../../hooks';

/** Edits the member's sectors, and saves them when it closes. */
export function FollowedSectorsSheet({ visible, onClose }) {
  const { t } = useTranslation();
  const account = useAccount();
  const options = useReferenceOptions('sectors');
  const { runAction } = useAction();
  const [updateAccount] = useUpdateAccountMutation();
  const [editedSectors, setEditedSectors] = useState(null);

  async function saveSectors() {
    onClose();
    if (editedSectors?.length === 0) {
      showToast(t('feed.sectors.required'), 'error');
    } else if (editedSectors) {
      await runAction(() => updateAccount({ body: { sectors: editedSectors } }), {
        successMessage: t('feed.sectors.saved'),
      });
    }
    setEditedSectors(null);
  }

  return (
    <OptionSheet
      visible={visible}
      onClose={saveSectors}
      title={t('feed.sectors.mine')}
      options={options}
      value={editedSectors ?? account.sectors}
      onChange={setEditedSectors}
      multiple
      maxCount={LIMITS.sectorCount}
    />
  );
}
