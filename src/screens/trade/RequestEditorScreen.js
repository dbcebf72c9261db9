import { useTranslation } from 'react-i18next';

import { useGetCompanyQuery } from '../../api/companies';
import { useGetProductQuery } from '../../api/products';
import { useGetRequestQuery } from '../../api/trade';
import { EmptyState, RecordScreen, Screen, ScreenHeader } from '../../components';
import { useAccount } from '../../hooks';
import { RequestForm } from './RequestForm';
import { getCompanyValues, getDraftValues, getProductValues } from './requestValues';

/** Route params: `requestId` edits a draft; `productId` or `companyId` prefills a new request. */
export function RequestEditorScreen({ route }) {
  const { t } = useTranslation();
  const { companyRole } = useAccount();
  const { requestId, productId, companyId } = route.params ?? {};
  const draftQuery = useGetRequestQuery({ requestId, isForForm: true }, { skip: !requestId });
  const productQuery = useGetProductQuery({ productId }, { skip: !productId });
  const companyQuery = useGetCompanyQuery({ companyId }, { skip: !companyId });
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

  const prefill = [
    { query: draftQuery, getValues: getDraftValues },
    { query: productQuery, getValues: getProductValues },
    { query: companyQuery, getValues: getCompanyValues },
  ].find(({ query }) => !query.isUninitialized);

  return prefill ? (
    <RecordScreen isForm query={prefill.query} title={title}>
      {record => (
        <RequestForm
          title={title}
          requestId={requestId}
          initialValues={prefill.getValues(record)}
        />
      )}
    </RecordScreen>
  ) : (
    <RequestForm title={title} />
  );
}
