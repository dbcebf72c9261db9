import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '../../../theme';

const BAR_HEIGHT = 3;

/** One bar for each slide of the author. The shared value `progress`, 0 to 1, fills that of `slide`. */
export function StoryProgress({ slide: { position, authorSlideCount }, progress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const currentFillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('feed.story.position', { position: position + 1, total: authorSlideCount })}
      style={styles.bars}
    >
      {Array.from({ length: authorSlideCount }, (_, index) => (
        <View key={index} style={styles.track}>
          {index < position && <View style={styles.fill} />}
          {index === position && <Animated.View style={[styles.fill, currentFillStyle]} />}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bars: { flexDirection: 'row', gap: BAR_HEIGHT },
  track: {
    flex: 1,
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: { height: BAR_HEIGHT, transformOrigin: 'left', backgroundColor: colors.white },
}));
