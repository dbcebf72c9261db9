import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  Button,
  EmptyState,
  ErrorState,
  Notice,
  SkeletonBlock,
  SkeletonGroup,
} from '../../../components';
import { selectUserId } from '../../../store/authSlice';
import { selectChatOutbox } from '../../../store/outboxSlice';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import { MessageList } from './MessageList';
import { buildTimelineEntries } from './timelineEntries';
import { useHistory } from './useHistory';
import { useReadMark } from './useReadMark';

const SKELETON_BUBBLES = [
  { width: '62%', height: 60, alignSelf: 'flex-start' },
  { width: '48%', height: 44, alignSelf: 'flex-end' },
  { width: '70%', height: 80, alignSelf: 'flex-start' },
  { width: '56%', height: 60, alignSelf: 'flex-end' },
];

function TimelineSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {SKELETON_BUBBLES.map(({ alignSelf, ...size }) => (
        <SkeletonBlock key={size.width} {...size} radius={radii.card} style={{ alignSelf }} />
      ))}
    </SkeletonGroup>
  );
}

/** Of fixed height, so that its changes do not move the messages. */
function OlderPageHeader({ history: { hasOlderFailed, loadOlder } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.olderPage}>
      {hasOlderFailed ? (
        <Button
          label={t('messaging.loadOlder')}
          icon="refresh"
          variant="outline"
          size="small"
          onPress={loadOlder}
        />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      )}
    </View>
  );
}

/** The messages of the chat with `userId`, or its loading, error or empty state. */
export function Timeline({ userId: peerId, chatQuery }) {
  const { t } = useTranslation();
  const userId = useSelector(selectUserId);
  const outboxMessages = useSelector(state => selectChatOutbox(state, peerId));
  const history = useHistory(peerId);
  const { messages, hasOlder } = history;
  const firstUnreadSequence = useReadMark(peerId, chatQuery, history.query);
  const peerReadSequence = chatQuery.data?.peerReadSequence ?? 0;

  const entries = useMemo(
    () =>
      buildTimelineEntries({
        messages: messages ?? [],
        outboxMessages,
        userId,
        peerReadSequence,
        firstUnreadSequence,
        hasOlder,
      }),
    [messages, outboxMessages, userId, peerReadSequence, firstUnreadSequence, hasOlder],
  );

  const queries = [history.query, chatQuery];
  const failedQuery = queries.find(query => query.isError && !query.isFetching && !query.data);
  const refetchQueries = () => queries.forEach(query => query.refetch());

  if (entries.length > 0) {
    return (
      <>
        {failedQuery && (
          <Notice
            tone="warning"
            message={t('messaging.loadFailed')}
            action={{ label: t('common.retry'), onPress: refetchQueries }}
            style={styles.notice}
          />
        )}
        <MessageList
          entries={entries}
          header={hasOlder ? <OlderPageHeader history={history} /> : null}
          onStartReached={history.hasOlderFailed ? undefined : history.loadOlder}
        />
      </>
    );
  }
  if (failedQuery) {
    return (
      <View style={styles.centred}>
        <ErrorState
          error={failedQuery.error}
          title={t('messaging.loadFailed')}
          onRetry={refetchQueries}
        />
      </View>
    );
  }
  if (!messages) {
    return <TimelineSkeleton />;
  }
  return (
    <View style={styles.centred}>
      <EmptyState
        icon="translate"
        tone="secondary"
        title={t('messaging.emptyChat.title')}
        message={t('messaging.emptyChat.message')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  notice: { margin: spacing.md },
  olderPage: { height: sizes.control, alignItems: 'center', justifyContent: 'center' },
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm, padding: spacing.screen },
});
