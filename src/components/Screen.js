import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../theme';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/**
 * The root of a screen: a ScreenHeader, then the content, then an optional ActionBar.
 *
 * @param {object} props Also takes the props of View.
 * @param {'background'|'surface'|'black'} [props.background]
 */
export function Screen({ background = 'background', style, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.fill, { backgroundColor: colors[background] }, style]} {...viewProps} />
  );
}

/**
 * The scrolling body of a screen, with the screen margin and a gap between its children.
 *
 * @param {object} props Also takes the props of ScrollView.
 * @param {() => Promise<unknown>} [props.onRefresh] Enables pull to refresh: pass `query.refetch`.
 * @param {boolean} [props.padded] False for content that reaches the edges, such as a cover.
 */
export function ScreenContent({ onRefresh, padded = true, contentContainerStyle, ...scrollProps }) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      style={styles.fill}
      contentContainerStyle={[
        padded && styles.padded,
        { paddingBottom: bottomInset + spacing.lg },
        contentContainerStyle,
      ]}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  padded: { padding: spacing.screen, gap: spacing.md },
});
