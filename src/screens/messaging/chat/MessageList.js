import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components';
import { shadows, spacing } from '../../../theme';
import { MessageRow } from '../bubbles/MessageRow';
import { isInOutbox } from '../messageDetails';

/** Within this share of the list's height from its end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.25;

/** Within this distance from its end, the list stays there when a bubble grows. */
const PINNED_DISTANCE = 24;

const ANCHORED_AT_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
};

function renderEntry({ item: { key, ...rowProps } }) {
  // The key resets a recycled row's state, such as the playback of a voice note.
  return <MessageRow key={key} {...rowProps} />;
}

function getEntryKey(entry) {
  return entry.key;
}

/** Opens at the newest message, keeps its position when older ones load, and follows new ones. */
export function MessageList({ entries, header, onStartReached }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const isPinned = useRef(true);
  const previousOffset = useRef(0);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    setIsAtEnd(distanceToEnd <= layoutMeasurement.height * FOLLOW_THRESHOLD);
    // A bubble that grows also moves the end away, but only scrolling up releases the list.
    const isStillPinned = isPinned.current && contentOffset.y >= previousOffset.current;
    isPinned.current = isStillPinned || distanceToEnd <= PINNED_DISTANCE;
    previousOffset.current = contentOffset.y;
  }

  function jumpToEnd() {
    listRef.current?.scrollToEnd({ animated: false });
  }

  const lastEntry = entries.at(-1);
  const newestUnsentKey = isInOutbox(lastEntry.message) ? lastEntry.key : null;
  useEffect(() => {
    if (newestUnsentKey) {
      listRef.current?.scrollToEnd({ animated: true });
    }
  }, [newestUnsentKey]);

  return (
    <View
      style={styles.fill}
      // The keyboard, a longer draft and the offline banner all shrink the list.
      onLayout={() => isAtEnd && jumpToEnd()}
    >
      <FlashList
        ref={listRef}
        testID="message-list"
        data={entries}
        renderItem={renderEntry}
        keyExtractor={getEntryKey}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={ANCHORED_AT_BOTTOM}
        onStartReached={onStartReached}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        onContentSizeChange={() => isPinned.current && jumpToEnd()}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      />
      {!isAtEnd && (
        <IconButton
          icon="chevron-double-down"
          label={t('messaging.scrollToLatest')}
          round
          onPress={() => listRef.current.scrollToEnd({ animated: true })}
          style={styles.scrollButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: spacing.md },
  scrollButton: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.md,
    ...shadows.floating,
  },
});
