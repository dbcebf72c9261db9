import { useTranslation } from 'react-i18next';

import {
  useListCertificateCasesInfiniteQuery,
  useListOrganisationCasesInfiniteQuery,
  useListReportCasesInfiniteQuery,
  useListVerificationCasesInfiniteQuery,
} from '../../api/moderation';
import { PagedList, Screen, ScreenHeader } from '../../components';
import { CASE_ROUTE_BY_CATEGORY } from './categories';
import {
  CertificateCaseCard,
  OrganisationCaseCard,
  ReportCaseCard,
  VerificationCaseCard,
} from './queueCards';

const QUEUE_BY_CATEGORY = {
  verification: { useCases: useListVerificationCasesInfiniteQuery, CaseCard: VerificationCaseCard },
  certificate: { useCases: useListCertificateCasesInfiniteQuery, CaseCard: CertificateCaseCard },
  organisation: { useCases: useListOrganisationCasesInfiniteQuery, CaseCard: OrganisationCaseCard },
  report: { useCases: useListReportCasesInfiniteQuery, CaseCard: ReportCaseCard },
};

export function QueueScreen({ route, navigation }) {
  const { category } = route.params;
  const { t } = useTranslation();
  const { useCases, CaseCard } = QUEUE_BY_CATEGORY[category];
  // Other moderators change a queue, and no event says so.
  const query = useCases({}, { refetchOnMountOrArgChange: true });
  const openCase = caseId => navigation.navigate(CASE_ROUTE_BY_CATEGORY[category], { caseId });
  return (
    <Screen>
      <ScreenHeader
        title={t(`moderation.categories.${category}`)}
        subtitle={t('moderation.queues.oldestFirst')}
      />
      <PagedList
        query={query}
        renderItem={({ item }) => <CaseCard item={item} onPress={() => openCase(item.id)} />}
        errorTitle={t('moderation.loadFailed')}
        empty={{
          icon: 'check-all',
          tone: 'success',
          title: t('moderation.queues.emptyTitle'),
          message: t('moderation.queues.emptyMessage'),
        }}
      />
    </Screen>
  );
}
