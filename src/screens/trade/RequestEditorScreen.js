import { useTranslation } from 'react-i18next';

import { useGetRequestQuery } from '../../api/trade';
import { EmptyState, RecordScreen, Screen, ScreenHeader } from '../../components';
import { useAccount } from '../../hooks';
import { useReach } from './ReachNotice';
import { RequestForm } from './RequestForm';
import { getDraftValues } from './requestValues';

/**
 * Route params: `requestId` edits a draft, and `values` prefills a new request. With a draft,
 * `values` holds what the caller knows of it, so that its reach loads in the same round trip.
 */
export function RequestEditorScreen({ route }) {
  const { t } = useTranslation();
  const { companyRole } = useAccount();
  const { requestId, values = {} } = route.params ?? {};
  const draftQuery = useGetRequestQuery({ requestId, isForForm: true }, { skip: !requestId });
  useReach(values);
  const title = t(requestId ? 'trade.editor.draftTitle' : 'trade.editor.newTitle');

  if (companyRole === 'member') {
    return (
      <Screen>
        <ScreenHeader title={title} />
        <EmptyState
          icon="account-key-outline"
          title={t('trade.editor.adminOnly')}
          message={t('trade.restrictions.admin_required')}
        />
      </Screen>
    );
  }

  return requestId ? (
    <RecordScreen isForm query={draftQuery} title={title}>
      {draft => (
        <RequestForm title={title} requestId={requestId} initialValues={getDraftValues(draft)} />
      )}
    </RecordScreen>
  ) : (
    <RequestForm title={title} initialValues={values} />
  );
}
