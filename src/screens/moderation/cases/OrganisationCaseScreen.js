import { useTranslation } from 'react-i18next';

import {
  useDecideOrganisationCaseMutation,
  useGetOrganisationCaseQuery,
} from '../../../api/moderation';
import { ListCard, SectionHeader } from '../../../components';
import { LinkedMemberRow } from '../../connections/memberRows';
import { OrganisationIdentity } from '../../organisations/OrganisationSummary';
import { ApplicationScreen } from './ApplicationScreen';

export function OrganisationCaseScreen({ route }) {
  const { caseId } = route.params;
  const { t } = useTranslation();
  const query = useGetOrganisationCaseQuery({ caseId });
  const [decideCase] = useDecideOrganisationCaseMutation();
  return (
    <ApplicationScreen
      category="organisation"
      query={query}
      getName={organisation => organisation.name}
      sendDecision={body => decideCase({ caseId, body })}
    >
      {organisation => (
        <>
          <OrganisationIdentity organisation={organisation} />
          {organisation.firstMembers.length > 0 && (
            <>
              <SectionHeader title={t('moderation.case.firstMember')} />
              <ListCard>
                <LinkedMemberRow member={organisation.firstMembers[0]} />
              </ListCard>
            </>
          )}
        </>
      )}
    </ApplicationScreen>
  );
}
