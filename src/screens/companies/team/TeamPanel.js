import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListTeamMembersInfiniteQuery } from '../../../api/companies';
import { ListCard, ListRow, QueryView } from '../../../components';
import { spacing } from '../../../theme';
import { TeamMemberRow } from './TeamMemberRow';

/** The first page of the team on the showcase, with a link to the whole team. */
export function TeamPanel({ company }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { companyId: company.id };
  const query = useListTeamMembersInfiniteQuery(params);
  return (
    <QueryView query={query} skeleton="rows">
      {data => (
        <ListCard style={styles.panel}>
          {data.pages[0].items.map(member => (
            <TeamMemberRow key={member.id} member={member} />
          ))}
          {Boolean(company.viewerRole || data.pages[0].nextCursor) && (
            <ListRow
              icon="account-group-outline"
              tone="primary"
              title={
                company.viewerRole === 'admin'
                  ? t('companies.team.manage')
                  : t('companies.team.showAll')
              }
              onPress={() => navigation.navigate('Team', params)}
            />
          )}
        </ListCard>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: spacing.screen, marginTop: spacing.md },
});
