import { useTranslation } from 'react-i18next';

import { useGetReportCaseQuery } from '../../../api/moderation';
import {
  Badge,
  CompanyRow,
  ListCard,
  MemberRow,
  MetaText,
  Notice,
  Row,
  SectionHeader,
  Stack,
  Text,
} from '../../../components';
import { useFormatters } from '../../../hooks';
import { spacing } from '../../../theme';
import { joinParts } from '../../../utils';
import { LinkedMemberRow } from '../../connections/memberRows';
import { TARGET_ICONS } from '../categories';
import { DecisionCard } from '../DecisionCard';
import { CaseScreen } from './CaseScreen';
import { ReportActions } from './ReportActions';
import { SnapshotCard } from './SnapshotCard';

const REPORT_STYLE = { padding: spacing.lg };

function ReportEntry({ report: { reason, comment, reporter, createdAt } }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMemberName } = useFormatters();
  return (
    <Stack gap="xs" style={REPORT_STYLE}>
      <Text weight="semiBold">{t(`moderation.reasons.${reason}`)}</Text>
      {Boolean(comment) && <Text>{comment}</Text>}
      <MetaText numberOfLines={2}>
        {joinParts([formatDateTime(createdAt), formatMemberName(reporter)])}
      </MetaText>
    </Stack>
  );
}

function AuthorSection({ record: { author, company, canSuspendAuthor, otherUpheldCaseCount } }) {
  const { t } = useTranslation();
  // A suspended or deleted author has no card to open.
  const AuthorRow = canSuspendAuthor ? LinkedMemberRow : MemberRow;
  return (
    <>
      <SectionHeader title={t('moderation.case.author')} />
      <ListCard>
        {company && <CompanyRow company={company} />}
        {author && <AuthorRow member={author} />}
      </ListCard>
      {otherUpheldCaseCount > 0 && (
        <Notice
          tone="warning"
          message={t('moderation.case.upheldBefore', { count: otherUpheldCaseCount })}
        />
      )}
    </>
  );
}

export function ReportCaseScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetReportCaseQuery({ caseId: route.params.caseId });
  return (
    <CaseScreen
      category="report"
      query={query}
      isPending={record => record.status === 'open'}
      renderActions={record => <ReportActions record={record} />}
    >
      {record => (
        <>
          {record.decision && <DecisionCard decision={record.decision} />}
          <Row wrap justify="space-between">
            <Text role="heading" variant="subheading">
              {t('moderation.case.content')}
            </Text>
            <Badge
              tone="warning"
              icon={TARGET_ICONS[record.targetType]}
              label={t(`moderation.targets.${record.targetType}`)}
            />
          </Row>
          {record.snapshots.map(snapshot => (
            <SnapshotCard key={snapshot.id} snapshot={snapshot} />
          ))}
          {record.snapshots.length === 0 && (
            <Notice message={t('moderation.case.contentExpired')} />
          )}
          <SectionHeader title={t('moderation.case.reportCount', { count: record.reportCount })} />
          <ListCard>
            {record.reports.map(report => (
              <ReportEntry key={report.id} report={report} />
            ))}
          </ListCard>
          <AuthorSection record={record} />
        </>
      )}
    </CaseScreen>
  );
}
