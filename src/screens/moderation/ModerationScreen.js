import { useTranslation } from 'react-i18next';

import { useGetQueueCountsQuery } from '../../api/moderation';
import {
  Card,
  IconTile,
  ListCard,
  ListRow,
  QueryView,
  Row,
  Screen,
  ScreenContent,
  ScreenHeader,
  SectionHeader,
  Stack,
  Text,
} from '../../components';
import { CATEGORY_TILES, QUEUE_CATEGORIES } from './categories';
import { formatCaseCount } from './formatCaseCount';

function QueueCard({ category, count, onPress }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile {...CATEGORY_TILES[category]} />
        <Stack gap="none" grow>
          <Text variant="subheading">{t(`moderation.categories.${category}`)}</Text>
          <Text variant="secondary" color="textMuted">
            {t(`moderation.queues.descriptions.${category}`)}
          </Text>
        </Stack>
        <Text variant="title" tabular color={count > 0 ? 'primary' : 'textMuted'}>
          {formatCaseCount(count)}
        </Text>
      </Row>
    </Card>
  );
}

export function ModerationScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useGetQueueCountsQuery(undefined, { refetchOnMountOrArgChange: true });

  const renderQueues = counts => (
    <ScreenContent onRefresh={query.refetch}>
      <SectionHeader title={t('moderation.sections.queues')} />
      {QUEUE_CATEGORIES.map(category => (
        <QueueCard
          key={category}
          category={category}
          count={counts[category]}
          onPress={() => navigation.navigate('ModerationQueue', { category })}
        />
      ))}
      <SectionHeader title={t('moderation.sections.records')} />
      <ListCard>
        <ListRow
          icon="history"
          title={t('moderation.log.title')}
          onPress={() => navigation.navigate('DecisionLog')}
        />
        <ListRow
          {...CATEGORY_TILES.suspension}
          title={t('moderation.suspensions.title')}
          onPress={() => navigation.navigate('SuspendedMembers')}
        />
      </ListCard>
    </ScreenContent>
  );

  return (
    <Screen>
      <ScreenHeader title={t('moderation.title')} />
      <QueryView query={query} errorTitle={t('moderation.loadFailed')}>
        {renderQueues}
      </QueryView>
    </Screen>
  );
}
