import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';

/** Says why the reader lacks an action on a request or an offer. Renders nothing without a reason. */
export function RestrictionNotice({ restriction }) {
  const { t } = useTranslation();
  return restriction ? (
    <Notice
      tone={restriction === 'admin_required' ? 'info' : 'warning'}
      message={t(`trade.restrictions.${restriction}`)}
    />
  ) : null;
}
