import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { IconButton, MetaText, ProgressBar, Row, Stack } from '../../../components';
import { useFormatters } from '../../../hooks';
import { spacing } from '../../../theme';
import { getAttachment } from '../messageDetails';
import { useVoicePlayback } from './useVoicePlayback';

export function VoiceNoteContent({ message, onLongPress }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { state, positionMs, toggle, seek } = useVoicePlayback(message);
  const [trackWidth, setTrackWidth] = useState(0);
  const durationMs = getAttachment(message).durationSeconds * 1000;
  const isPlaying = state === 'playing';
  const hasStarted = isPlaying || state === 'paused';

  function seekToPress({ nativeEvent: { locationX } }) {
    const fraction = locationX / trackWidth;
    if (hasStarted && fraction >= 0 && fraction <= 1) {
      seek(Math.round(fraction * durationMs));
    }
  }

  return (
    <Row gap="md">
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'messaging.voice.pause' : 'messaging.voice.play')}
        variant="primary"
        round
        loading={state === 'loading'}
        onPress={toggle}
        onLongPress={onLongPress}
      />
      <Stack gap="none" grow>
        <Pressable
          testID="voice-note-track"
          accessible={false}
          hitSlop={{ top: spacing.md, bottom: spacing.md }}
          onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
          onPressIn={seekToPress}
          onLongPress={onLongPress}
          style={styles.track}
        >
          <View style={styles.inert}>
            <ProgressBar
              progress={Math.min(1, positionMs / durationMs || 0)}
              label={t('messaging.types.audio')}
            />
          </View>
        </Pressable>
        <MetaText icon="microphone-outline" tabular>
          {formatDuration((hasStarted ? positionMs : durationMs) / 1000)}
        </MetaText>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { paddingVertical: spacing.sm },
  inert: { pointerEvents: 'none' },
});
