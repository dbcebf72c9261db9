import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Icon, Row, Text } from '../../../components';
import { useFormatters, useHasLargeText } from '../../../hooks';
import { selectUserId } from '../../../store/authSlice';
import { selectDraft } from '../../../store/draftsSlice';
import { joinParts } from '../../../utils';
import { describeCall } from '../../calls/describeCall';
import { getAttachment, getDeliveryStatus, isOwnMessage, STATUS_MARKS } from '../messageDetails';

/** Returns the `{icon, text, isAlert}` that stand for `message` on one line. */
function summariseMessage(message, { t, formatters, userId }) {
  const { type, text, offer } = message;
  if (message.isRemoved) {
    return { icon: 'cancel', text: t('messaging.removed') };
  }
  const typeLabel = t(`messaging.types.${type}`);
  switch (type) {
    case 'image':
      return { icon: 'image-outline', text: text || typeLabel };
    case 'file':
      return { icon: 'file-document-outline', text: getAttachment(message).fileName };
    case 'audio': {
      const duration = formatters.formatDuration(getAttachment(message).durationSeconds);
      return { icon: 'microphone-outline', text: joinParts([typeLabel, duration]) };
    }
    case 'product':
      return { icon: 'package-variant-closed', text: text || typeLabel };
    case 'offer': {
      const price =
        offer && formatters.formatUnitPrice(offer.unitPrice, offer.currency, offer.unit);
      return { icon: 'handshake-outline', text: joinParts([typeLabel, price]) };
    }
    case 'call': {
      const { icon, labelKey, isMissed } = describeCall(
        message.call,
        isOwnMessage(message, userId),
      );
      return { icon, text: t(labelKey), isAlert: isMissed };
    }
    default:
      return { text };
  }
}

/** The last line of a conversation's row: its draft, or else its last message. */
export function MessagePreview({ peerId, message, peerReadSequence, isUnread }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const lineCount = useHasLargeText() ? 2 : 1;
  const userId = useSelector(selectUserId);
  // The list stays mounted under a chat, where it must not follow every keystroke.
  const isFocused = useIsFocused();
  const draft = useSelector(state => (isFocused ? selectDraft(state, peerId).trim() : ''));

  if (draft && !isUnread && !message.error) {
    return (
      <Text variant="secondary" color="textMuted" numberOfLines={lineCount} style={styles.fill}>
        <Text color="primary">{t('messaging.draft')}</Text> {draft}
      </Text>
    );
  }

  const status = getDeliveryStatus(message, userId, peerReadSequence);
  const { icon, text, isAlert } = summariseMessage(message, { t, formatters, userId });
  const plainColor = isUnread ? 'text' : 'textMuted';
  const color = isAlert ? 'error' : plainColor;
  return (
    <Row gap="xs" grow>
      {status && (
        <Icon
          name={STATUS_MARKS[status].icon}
          color={STATUS_MARKS[status].color}
          size="small"
          label={t(`messaging.status.${status}`)}
        />
      )}
      {icon && <Icon name={icon} size="small" color={color} />}
      <Text
        variant="secondary"
        color={color}
        weight={isUnread ? 'semiBold' : undefined}
        numberOfLines={lineCount}
        style={styles.fill}
      >
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
