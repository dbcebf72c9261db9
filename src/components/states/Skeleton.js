import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { radii, spacing, useTheme } from '../../theme';
import { Card } from '../Card';
import { Row, Stack } from '../Stack';

const PULSE_DURATION_MS = 800;

/** One grey block of a skeleton. */
export function SkeletonBlock({ width = '100%', height = 14, radius = radii.badge, style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, style]}
    />
  );
}

/** Pulses its SkeletonBlocks, unless motion is reduced, and tells screen readers of the loading. */
export function SkeletonGroup({ style, children }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const fadeTo = toValue =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

function CardShape() {
  return (
    <Card>
      <Row justify="space-between">
        <SkeletonBlock width={84} height={20} />
        <SkeletonBlock width={64} height={12} />
      </Row>
      <SkeletonBlock width="70%" height={16} />
      <SkeletonBlock height={44} radius={radii.control} />
    </Card>
  );
}

function RowShape() {
  return (
    <Row gap="md" style={styles.row}>
      <SkeletonBlock width={44} height={44} radius={radii.round} />
      <Stack gap="sm" grow>
        <SkeletonBlock width="50%" />
        <SkeletonBlock width="80%" height={12} />
      </Stack>
    </Row>
  );
}

function TileShape() {
  return (
    <Card padded={false} style={styles.tile}>
      <SkeletonBlock height={128} radius={0} />
      <Stack gap="sm" style={styles.tileBody}>
        <SkeletonBlock />
        <SkeletonBlock width="60%" />
      </Stack>
    </Card>
  );
}

function GridShape() {
  return (
    <Row gap="md">
      <TileShape />
      <TileShape />
    </Row>
  );
}

function PostShape() {
  return (
    <Card>
      <RowShape />
      <SkeletonBlock width="90%" />
      <SkeletonBlock height={180} radius={radii.control} />
    </Card>
  );
}

const SHAPES = {
  cards: { Shape: CardShape, count: 3 },
  rows: { Shape: RowShape, count: 7 },
  grid: { Shape: GridShape, count: 2 },
  posts: { Shape: PostShape, count: 2 },
};

/**
 * A placeholder in the shape of the content that is loading.
 *
 * @param {{shape?: keyof typeof SHAPES, count?: number}} props
 */
export function Skeleton({ shape = 'cards', count = SHAPES[shape].count, style }) {
  const { Shape } = SHAPES[shape];
  return (
    <SkeletonGroup style={[styles.group, style]}>
      {Array.from({ length: count }, (_, index) => (
        <Shape key={index} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  row: { paddingVertical: spacing.xs },
  tile: { flex: 1 },
  tileBody: { padding: spacing.md },
});
