import { useTranslation } from 'react-i18next';

import {
  useDecideCertificateCaseMutation,
  useGetCertificateCaseQuery,
} from '../../../api/moderation';
import { ListCard, ListRow } from '../../../components';
import { useFormatters } from '../../../hooks';
import { LinkedMemberRow } from '../../connections/memberRows';
import { useExpertOptions } from '../../experts/useExpertOptions';
import { ApplicationScreen } from './ApplicationScreen';
import { DocumentsSection } from './DocumentsSection';

export function CertificateCaseScreen({ route }) {
  const { caseId } = route.params;
  const { t } = useTranslation();
  const { formatCountries } = useFormatters();
  const { formatLanguages } = useExpertOptions();
  const query = useGetCertificateCaseQuery({ caseId });
  const [decideCase] = useDecideCertificateCaseMutation();
  return (
    <ApplicationScreen
      category="certificate"
      query={query}
      getName={record => record.member.name}
      sendDecision={body => decideCase({ caseId, body })}
    >
      {({ member, type, languages, countries, certificates }) => (
        <>
          <ListCard>
            <LinkedMemberRow member={member} />
            <ListRow
              icon="certificate-outline"
              tone="secondary"
              title={t('experts.fields.type')}
              subtitle={t(`experts.types.${type}`)}
            />
            <ListRow
              icon="translate"
              title={t('experts.fields.languages')}
              subtitle={formatLanguages(languages)}
            />
            <ListRow
              icon="earth"
              title={t('experts.fields.countries')}
              subtitle={formatCountries(countries)}
            />
          </ListCard>
          <DocumentsSection title={t('experts.fields.certificates')} documents={certificates} />
        </>
      )}
    </ApplicationScreen>
  );
}
