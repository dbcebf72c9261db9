import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  MAX_CONNECTION_COUNT,
  useGetConnectionCountsQuery,
  useListConnectionInvitationsInfiniteQuery,
  useListConnectionsInfiniteQuery,
} from '../../api/connections';
import { getItems } from '../../api/paging';
import {
  Card,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  QueryView,
  Row,
  ScreenContent,
  SectionHeader,
  Skeleton,
  Stack,
  Text,
} from '../../components';
import { useHasLargeText } from '../../hooks';
import { spacing } from '../../theme';
import { ConnectionRow, ReceivedInvitationRow } from '../connections/memberRows';

const INVITATION_PREVIEW_COUNT = 3;
const CONNECTION_PREVIEW_COUNT = 10;

function formatCount(count) {
  return count < MAX_CONNECTION_COUNT ? String(count) : `${count}+`;
}

function DirectoryTile({ routeName, title, description, style, ...iconProps }) {
  const navigation = useNavigation();
  return (
    <Card aria-label={title} onPress={() => navigation.navigate(routeName)} style={style}>
      <IconTile {...iconProps} />
      <Stack gap="none">
        <Text weight="semiBold">{title}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </Stack>
    </Card>
  );
}

function DirectoryTiles() {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const Layout = hasLargeText ? Stack : Row;
  const tileStyle = !hasLargeText && styles.column;
  return (
    <Layout gap="md" align="stretch">
      <DirectoryTile
        routeName="Experts"
        icon="certificate-outline"
        tone="secondary"
        title={t('experts.title')}
        description={t('experts.description')}
        style={tileStyle}
      />
      <DirectoryTile
        routeName="Organisations"
        icon="bank-outline"
        tone="info"
        title={t('organisations.title')}
        description={t('organisations.description')}
        style={tileStyle}
      />
    </Layout>
  );
}

function ListHeader({ title, routeName, count }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = count > 0 && {
    label: t('network.showAll', { total: formatCount(count) }),
    onPress: () => navigation.navigate(routeName),
  };
  return <SectionHeader title={title} action={action} />;
}

function InvitationsSection({ inviters, counts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (inviters.length === 0 && !counts.sent) {
    return null;
  }
  return (
    <>
      <ListHeader
        title={t('network.invitations.title')}
        routeName="Invitations"
        count={counts.received > INVITATION_PREVIEW_COUNT ? counts.received : 0}
      />
      <ListCard>
        {inviters.slice(0, INVITATION_PREVIEW_COUNT).map(member => (
          <ReceivedInvitationRow key={member.id} member={member} />
        ))}
        {counts.sent > 0 && (
          <ListRow
            icon="send-clock-outline"
            title={t('network.invitations.sentLink')}
            value={formatCount(counts.sent)}
            onPress={() => navigation.navigate('Invitations', { direction: 'sent' })}
          />
        )}
      </ListCard>
    </>
  );
}

function ConnectionsPreview({ members, onFindMembers }) {
  const { t } = useTranslation();
  if (members.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="account-group-outline"
          title={t('network.empty.title')}
          message={t('network.empty.message')}
          action={{ label: t('network.empty.action'), onPress: onFindMembers }}
          style={styles.emptyState}
        />
      </Card>
    );
  }
  return (
    <ListCard>
      {members.slice(0, CONNECTION_PREVIEW_COUNT).map(member => (
        <ConnectionRow key={member.id} member={member} />
      ))}
    </ListCard>
  );
}

/** The tab's content while nothing is searched. Memoised, so that typing re-renders no row. */
export const NetworkOverview = memo(function NetworkOverview({ searchFieldRef }) {
  const { t } = useTranslation();
  const connectionsQuery = useListConnectionsInfiniteQuery({});
  const invitationsQuery = useListConnectionInvitationsInfiniteQuery({ direction: 'received' });
  const countsQuery = useGetConnectionCountsQuery();
  const counts = countsQuery.data ?? {};
  const refetchQueries = () =>
    Promise.all([connectionsQuery, invitationsQuery, countsQuery].map(query => query.refetch()));

  return (
    <ScreenContent onRefresh={refetchQueries} keyboardDismissMode="on-drag">
      <DirectoryTiles />
      <InvitationsSection inviters={getItems(invitationsQuery.data)} counts={counts} />
      <ListHeader
        title={t('network.connections.title')}
        routeName="Connections"
        count={counts.connected}
      />
      <QueryView
        query={connectionsQuery}
        errorTitle={t('network.connections.loadFailed')}
        skeleton={
          <Card>
            <Skeleton shape="rows" count={4} />
          </Card>
        }
      >
        {data => (
          <ConnectionsPreview
            members={getItems(data)}
            onFindMembers={() => searchFieldRef.current.focus()}
          />
        )}
      </QueryView>
    </ScreenContent>
  );
});

const styles = StyleSheet.create({
  column: { flex: 1 },
  emptyState: { paddingHorizontal: 0, paddingVertical: spacing.lg },
});
