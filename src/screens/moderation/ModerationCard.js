import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetQueueCountsQuery } from '../../api/moderation';
import { ListCard, ListRow } from '../../components';
import { useIsModerator } from '../reports/useIsModerator';
import { formatCaseCount, MAX_EXACT_COUNT } from './formatCaseCount';

/** The Profile tab's way to the moderation screens. Other members see nothing. */
export function ModerationCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isModerator = useIsModerator();
  const { data: counts } = useGetQueueCountsQuery(undefined, { skip: !isModerator });
  if (!isModerator) {
    return null;
  }

  function describeQueues() {
    const sum = Object.values(counts).reduce((total, count) => total + count, 0);
    const count = Math.min(sum, MAX_EXACT_COUNT);
    return sum === 0
      ? t('moderation.nothingWaiting')
      : t('moderation.waiting', { count, total: formatCaseCount(sum) });
  }

  return (
    <ListCard>
      <ListRow
        icon="shield-check-outline"
        tone="info"
        title={t('moderation.title')}
        subtitle={counts && describeQueues()}
        onPress={() => navigation.navigate('Moderation')}
      />
    </ListCard>
  );
}
