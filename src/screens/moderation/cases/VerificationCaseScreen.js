import { useTranslation } from 'react-i18next';

import {
  useDecideVerificationCaseMutation,
  useGetVerificationCaseQuery,
} from '../../../api/moderation';
import {
  Badge,
  Card,
  CompanyRow,
  FactTiles,
  ListCard,
  Notice,
  SectionHeader,
} from '../../../components';
import { useFormatters } from '../../../hooks';
import { LinkedMemberRow } from '../../connections/memberRows';
import { ApplicationScreen } from './ApplicationScreen';
import { DocumentsSection } from './DocumentsSection';

const STATUS_TONES = { none: 'neutral', pending: 'warning', verified: 'info', rejected: 'error' };

function CompanyFacts({ company, taxNumber }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { country } = company;
  return (
    <Card>
      <CompanyRow company={company} padded={false} />
      <FactTiles
        facts={[
          { label: t('verification.fields.taxNumber'), value: taxNumber },
          {
            label: t('moderation.case.country'),
            value: t(`reference.countries.${country}`),
            country,
          },
          {
            label: t('moderation.case.joinedAt'),
            value: formatDate(company.createdAt, { withYear: true }),
          },
        ]}
      />
    </Card>
  );
}

function SameTaxNumberCompanies({ companies }) {
  const { t } = useTranslation();
  if (companies.length === 0) {
    return <Notice tone="success" message={t('moderation.case.sameTaxNumber.none')} />;
  }
  return (
    <>
      <Notice
        tone="warning"
        title={t('moderation.case.sameTaxNumber.title')}
        message={t('moderation.case.sameTaxNumber.warning')}
      />
      <ListCard>
        {companies.map(company => (
          <CompanyRow
            key={company.id}
            company={company}
            trailing={
              <Badge
                tone={STATUS_TONES[company.verification]}
                label={t(`moderation.statuses.${company.verification}`)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}

export function VerificationCaseScreen({ route }) {
  const { caseId } = route.params;
  const { t } = useTranslation();
  const query = useGetVerificationCaseQuery({ caseId });
  const [decideCase] = useDecideVerificationCaseMutation();
  return (
    <ApplicationScreen
      category="verification"
      query={query}
      getName={record => record.company.name}
      sendDecision={body => decideCase({ caseId, body })}
    >
      {record => (
        <>
          <CompanyFacts company={record.company} taxNumber={record.taxNumber} />
          <SameTaxNumberCompanies companies={record.sameTaxNumberCompanies} />
          <DocumentsSection
            title={t('verification.fields.documents')}
            documents={record.documents}
          />
          <SectionHeader title={t('moderation.case.submitter')} />
          <ListCard>
            <LinkedMemberRow member={record.submitter} />
          </ListCard>
        </>
      )}
    </ApplicationScreen>
  );
}
