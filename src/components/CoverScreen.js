import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../theme';
import { FloatingHeader } from './FloatingHeader';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { Stack } from './Stack';
import { isUnavailable, QueryView } from './states/QueryView';
import { SkeletonBlock, SkeletonGroup } from './states/Skeleton';

const SCROLL_EVENT_INTERVAL_MS = 32;

/** The screen of a record that starts with a picture. `children(record)` ends in a CoverHeader. */
export function CoverScreen({ query, coverAspectRatio, children }) {
  const hasFailed = isUnavailable(query) || (query.isError && !query.currentData);
  return (
    <Screen>
      {hasFailed && <ScreenHeader />}
      <QueryView query={query} skeleton={<CoverSkeleton aspectRatio={coverAspectRatio} />}>
        {children}
      </QueryView>
      {!hasFailed && !query.currentData && <FloatingHeader />}
    </Screen>
  );
}

/** Returns whether the cover has scrolled behind the header, and the props of the scroll view. */
export function useCoverScroll(coverAspectRatio) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const hidingOffset = Math.max(0, width / coverAspectRatio - insets.top - sizes.control);
  return {
    isCoverHidden,
    scrollProps: {
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onScroll: event => setIsCoverHidden(event.nativeEvent.contentOffset.y > hidingOffset),
    },
  };
}

/** Floats over the cover, and becomes a ScreenHeader once the cover has scrolled away. */
export function CoverHeader({ isCoverHidden, actions, ...headerProps }) {
  if (!isCoverHidden) {
    return <FloatingHeader actions={actions} />;
  }
  return (
    <View style={styles.header}>
      <ScreenHeader actions={actions} {...headerProps} />
    </View>
  );
}

function CoverSkeleton({ aspectRatio }) {
  const { width } = useWindowDimensions();
  return (
    <SkeletonGroup>
      <SkeletonBlock height={width / aspectRatio} radius={0} />
      <Stack style={styles.skeletonBody}>
        <SkeletonBlock width="55%" height={24} />
        <SkeletonBlock width="75%" />
        <SkeletonBlock height={56} radius={radii.control} />
        <SkeletonBlock height={120} radius={radii.card} />
      </Stack>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0 },
  skeletonBody: { padding: spacing.screen },
});
