import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

const HOLD_DELAY_MS = 200;

/** Covers a slide. A tap on its left third steps back, elsewhere forward; holding steps nowhere. */
export function TapZones({ onPrevious, onNext, onHoldChange }) {
  const { t } = useTranslation();
  const holdProps = {
    role: 'button',
    delayLongPress: HOLD_DELAY_MS,
    onLongPress: () => onHoldChange(true),
    onPressOut: () => onHoldChange(false),
  };
  return (
    <View style={[StyleSheet.absoluteFill, styles.zones]}>
      <Pressable
        aria-label={t('feed.story.previous')}
        onPress={onPrevious}
        style={styles.previous}
        {...holdProps}
      />
      <Pressable
        aria-label={t('feed.story.next')}
        onPress={onNext}
        style={styles.next}
        {...holdProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  zones: { flexDirection: 'row' },
  previous: { flex: 1 },
  next: { flex: 2 },
});
