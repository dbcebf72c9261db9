import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  CountBadge,
  MetaText,
  Row,
  Stack,
  Text,
  Touchable,
  VerifiedName,
} from '../../../components';
import { useFormatters } from '../../../hooks';
import { spacing } from '../../../theme';
import { MessagePreview } from './MessagePreview';

/** Takes the fields of a conversation, whose `lastMessage` may be an outbox message. */
export const ConversationRow = memo(function ConversationRow({
  peer,
  lastMessage,
  unreadCount,
  peerReadSequence,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatListTime, formatLocation, formatMemberName } = useFormatters();
  const isUnread = unreadCount > 0;

  return (
    <Touchable style={styles.row} onPress={() => navigation.navigate('Chat', { userId: peer.id })}>
      <Avatar name={peer.name} uri={peer.photoUrl} size="large" />
      <Stack gap="none" grow style={styles.details}>
        <Row justify="space-between">
          <VerifiedName name={formatMemberName(peer)} verified={peer.verified} />
          <Text
            variant="caption"
            color={isUnread ? 'primary' : 'textMuted'}
            weight={isUnread ? 'bold' : undefined}
          >
            {formatListTime(lastMessage.sentAt)}
          </Text>
        </Row>
        {!peer.isDeleted && (
          <MetaText country={peer.country}>
            {peer.companyName || peer.title || formatLocation(peer.city, peer.country)}
          </MetaText>
        )}
        <Row>
          <MessagePreview
            peerId={peer.id}
            message={lastMessage}
            peerReadSequence={peerReadSequence}
            isUnread={isUnread}
          />
          {isUnread && (
            <View role="img" aria-label={t('messaging.unreadCount', { count: unreadCount })}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </Row>
      </Stack>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md - 2,
  },
  details: { gap: 2 },
});
