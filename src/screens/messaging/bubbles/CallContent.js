import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile, Row, Stack, Text } from '../../../components';
import { useFormatters } from '../../../hooks';
import { joinParts } from '../../../utils';
import { CallBackArea } from '../../calls/CallBackArea';
import { describeCall } from '../../calls/describeCall';

export function CallContent({ message: { call, sentAt }, isOwn }) {
  const { t } = useTranslation();
  const { formatCallDuration, formatTime } = useFormatters();
  const { icon, labelKey, isMissed } = describeCall(call, isOwn);
  const wasConnected = call.outcome === 'ended';
  const unconnectedTone = isMissed ? 'error' : 'neutral';
  return (
    <CallBackArea kind={call.kind}>
      <Row gap="md">
        <IconTile icon={icon} tone={wasConnected ? 'success' : unconnectedTone} />
        <Stack gap="none" style={styles.shrink}>
          <Text variant="label">{t(labelKey)}</Text>
          <Text variant="caption" color="textMuted" tabular>
            {joinParts([
              formatTime(sentAt),
              wasConnected && formatCallDuration(call.durationSeconds),
            ])}
          </Text>
        </Stack>
      </Row>
    </CallBackArea>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
