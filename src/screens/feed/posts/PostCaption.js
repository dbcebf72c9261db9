import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../../theme';
import { PostText } from './PostText';

const LINE_COUNT = 3;
const MAX_HEIGHT_SHARE = 0.4;

/** PostText beneath full-screen media. Unfolded, it scrolls within a part of the screen. */
export function PostCaption(textProps) {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_SHARE;
  return (
    <ScrollView
      nestedScrollEnabled
      style={[styles.caption, { maxHeight }]}
      contentContainerStyle={styles.content}
    >
      <PostText lineCount={LINE_COUNT} {...textProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  caption: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
