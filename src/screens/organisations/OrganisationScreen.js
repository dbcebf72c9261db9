import { useTranslation } from 'react-i18next';

import { useListPostsInfiniteQuery } from '../../api/feed';
import { useGetOrganisationQuery } from '../../api/organisations';
import { isUnavailable, QueryView, Screen, ScreenHeader } from '../../components';
import { OrganisationPosts } from '../feed/OrganisationPosts';
import { OrganisationActionBar, OrganisationHeaderActions } from './OrganisationActions';
import { OrganisationSummary } from './OrganisationSummary';

export function OrganisationScreen({ route }) {
  const { organisationId } = route.params;
  const { t } = useTranslation();
  const query = useGetOrganisationQuery({ organisationId });
  const postsQuery = useListPostsInfiniteQuery({ organisationId });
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
            <OrganisationPosts
              organisation={organisation}
              query={postsQuery}
              header={<OrganisationSummary organisation={organisation} />}
              onRefresh={query.refetch}
            />
            <OrganisationActionBar organisation={organisation} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
