import { useTranslation } from 'react-i18next';

import { useGetOrganisationQuery } from '../../api/organisations';
import { isUnavailable, QueryView, Screen, ScreenContent, ScreenHeader } from '../../components';
import { OrganisationActionBar, OrganisationHeaderActions } from './OrganisationActions';
import { OrganisationSummary } from './OrganisationSummary';

export function OrganisationScreen({ route }) {
  const { organisationId } = route.params;
  const { t } = useTranslation();
  const query = useGetOrganisationQuery({ organisationId });
  const shownOrganisation = !isUnavailable(query) && query.currentData;
  return (
    <Screen>
      <ScreenHeader
        title={t('organisations.pageTitle')}
        actions={
          shownOrganisation && <OrganisationHeaderActions organisation={shownOrganisation} />
        }
      />
      <QueryView query={query} skeleton="posts">
        {organisation => (
          <>
            <ScreenContent onRefresh={query.refetch}>
              <OrganisationSummary organisation={organisation} />
            </ScreenContent>
            <OrganisationActionBar organisation={organisation} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
