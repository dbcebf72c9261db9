import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { Badge, Row, Stack, Text, TextLink } from '../../../components';
import { useFormatters } from '../../../hooks';
import { getErrorMessage } from '../../../i18n';
import { messageRetried } from '../../../store/outboxSlice';
import { spacing } from '../../../theme';
import { Bubble } from './Bubble';
import { useDiscardMessage } from './useMessageMenu';

function Separator({ label, tone }) {
  return (
    <Row justify="center" style={styles.separator}>
      <Badge label={label} tone={tone} />
    </Row>
  );
}

function FailureNotice({ message }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const discardMessage = useDiscardMessage();
  return (
    <Stack gap="xs" align="flex-end">
      <Text role="alert" variant="caption" color="error" align="right">
        {getErrorMessage(message.error)}
      </Text>
      <Row gap="xl">
        <TextLink
          label={t('common.delete')}
          color="textMuted"
          onPress={() => discardMessage(message)}
        />
        <TextLink
          label={t('messaging.retry')}
          icon="refresh"
          onPress={() => dispatch(messageRetried(message))}
        />
      </Row>
    </Stack>
  );
}

/** One message, below the separators that it starts. */
export const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  status,
  startsDay,
  startsUnread,
}) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  return (
    <Stack gap="xs" style={styles.row}>
      {startsDay && <Separator label={formatDay(message.sentAt)} />}
      {startsUnread && <Separator label={t('messaging.unreadSeparator')} tone="primary" />}
      <Bubble message={message} isOwn={isOwn} status={status} />
      {status === 'failed' && <FailureNotice message={message} />}
    </Stack>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  separator: { marginVertical: spacing.xs },
});
