import { useIsFocused } from '@react-navigation/native';
import { useId } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { spacing, useTheme } from '../theme';
import { OfflineBanner } from './Notice';
import { BackButton } from './ScreenHeader';
import { Row } from './Stack';

/** Makes the status bar light while its screen is focused, for a dark or orange top. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}

/** Darkens the top of the screen so that the status bar is legible over any photo. */
function StatusBarScrim({ height }) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.black} stopOpacity={0.55} />
            <Stop offset="1" stopColor={colors.black} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** A back button and `actions` that float over a cover image. Render it after the content. */
export function FloatingHeader({ actions }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <LightStatusBar />
      <StatusBarScrim height={insets.top + spacing.xl} />
      <Row justify="space-between" style={styles.buttons}>
        <BackButton />
        <Row>{actions}</Row>
      </Row>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  buttons: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
});
