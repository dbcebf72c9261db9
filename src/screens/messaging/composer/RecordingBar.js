import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, Icon, IconButton, Notice, Row, Text } from '../../../components';
import { useFormatters } from '../../../hooks';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 26;

/** Stands in for the composer during a recording. `recording` comes from useVoiceRecording. */
export function RecordingBar({ recording: { durationMs, levels, isAtLimit, send, cancel } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  return (
    <ActionBar summary={isAtLimit && <Notice message={t('messaging.voice.limitReached')} />}>
      <IconButton
        icon="delete-outline"
        label={t('messaging.voice.discard')}
        color="error"
        onPress={cancel}
        style={styles.button}
      />
      <Row grow style={styles.meter}>
        <Icon name="record" size="small" color="error" label={t('messaging.voice.recording')} />
        <Text weight="semiBold" tabular>
          {formatDuration(durationMs / 1000)}
        </Text>
        <View aria-hidden style={styles.bars}>
          {levels.map((level, index) => (
            <View
              key={index}
              style={[styles.bar, { height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) }]}
            />
          ))}
        </View>
      </Row>
      <IconButton
        icon="send"
        label={t('messaging.send')}
        variant="primary"
        round
        onPress={send}
        style={styles.button}
      />
    </ActionBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { width: sizes.touchTarget, height: sizes.touchTarget },
  meter: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  bars: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    overflow: 'hidden',
  },
  bar: { width: 3, borderRadius: radii.round, backgroundColor: colors.primary },
}));
