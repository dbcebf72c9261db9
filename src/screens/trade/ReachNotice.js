import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useGetCompanyQuery } from '../../api/companies';
import { useEstimateReachQuery } from '../../api/trade';
import { Notice } from '../../components';
import { joinParts } from '../../utils';

/** Returns the `reach` of a request with these values, and its preferred `company`. */
export function useReach({ sector, preferredCompanyId: companyId }) {
  const { currentData: company } = useGetCompanyQuery({ companyId }, { skip: !companyId });
  const { currentData: reach } = useEstimateReachQuery(
    { sector, preferredCompanyId: companyId ?? undefined },
    { skip: !sector },
  );
  return { reach, company };
}

/** How many suppliers the request would reach in the sector that the form holds. */
export function ReachNotice() {
  const { t } = useTranslation();
  const [sector, preferredCompanyId] = useWatch({ name: ['sector', 'preferredCompanyId'] });
  const { reach, company } = useReach({ sector, preferredCompanyId });
  if (!reach) {
    return null;
  }
  if (reach.supplierCount === 0) {
    return <Notice tone="warning" message={t('trade.reach.none')} />;
  }

  const preferenceKey = reach.includesPreferredCompany ? 'includes' : 'excludes';
  const sentences = [
    t('trade.reach.suppliers', { count: reach.supplierCount }),
    reach.verifiedCount > 0 && t('trade.reach.verified', { verifiedCount: reach.verifiedCount }),
    company && t(`trade.reach.${preferenceKey}`, { company: company.name }),
  ];
  return <Notice tone="secondary" icon="lightning-bolt" message={joinParts(sentences, ' ')} />;
}
