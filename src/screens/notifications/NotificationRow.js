import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, Stack, Text, Touchable } from '../../components';
import { useFormatters } from '../../hooks';
import { createThemedStyles, radii, spacing } from '../../theme';
import { joinParts } from '../../utils';
import { CATEGORY_TILES } from './categories';

export const NotificationRow = memo(function NotificationRow({ notification, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { category, title, body, createdAt, readAt } = notification;
  const time = useFormatters().formatRelativeTime(createdAt);
  const isUnread = readAt === null;
  return (
    <Touchable
      aria-label={joinParts([isUnread && t('notifications.unread'), title, body, time], '. ')}
      style={styles.row}
      onPress={() => onPress(notification)}
    >
      <IconTile {...CATEGORY_TILES[category]} />
      <Stack gap="none" grow>
        <Text weight={isUnread ? 'bold' : 'medium'}>{title}</Text>
        <Text variant="secondary" color={isUnread ? 'text' : 'textMuted'}>
          {body}
        </Text>
        <Text variant="caption" color="textMuted" style={styles.time}>
          {time}
        </Text>
      </Stack>
      <View style={[styles.dot, isUnread && styles.unreadDot]} />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  time: { marginTop: spacing.xs },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: radii.round },
  unreadDot: { backgroundColor: colors.primary },
}));
