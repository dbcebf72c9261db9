import { isValidElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters, useHasLargeText } from '../hooks';
import { spacing } from '../theme';
import { joinParts } from '../utils';
import { Avatar } from './Avatar';
import { Badge, IconTile } from './Badge';
import { Icon } from './Icon';
import { MetaText } from './MetaText';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { VerifiedName } from './VerifiedMark';

/**
 * A row of a list, a ListCard or a Sheet. A pressable row without `trailing` ends in a chevron.
 *
 * @param {object} props Also takes the props of Pressable.
 * @param {import('react').ReactNode} props.title
 * @param {import('react').ReactNode} [props.subtitle]
 * @param {string} [props.icon] Shown on a tile of `tone`, except with large text.
 * @param {import('../theme/colors').Tone} [props.tone] `error` also colours the title.
 * @param {import('react').ReactNode} [props.leading] In place of `icon`: an Avatar or a Flag.
 * @param {string} [props.value] The current value of a setting.
 * @param {import('react').ReactNode} [props.trailing] Controls, outside the pressable area.
 * @param {string | null} [props.endIcon] Replaces the chevron; null hides it.
 * @param {boolean} [props.padded] False inside a padded Card.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'neutral',
  leading,
  value,
  trailing,
  onPress,
  endIcon = onPress && !trailing ? 'chevron-right' : null,
  padded = true,
  ...containerProps
}) {
  const hasLargeText = useHasLargeText();
  const Container = onPress ? Touchable : View;
  return (
    <Row style={padded && styles.paddedRow}>
      <Container
        onPress={onPress}
        style={[styles.main, padded && styles.paddedMain]}
        {...containerProps}
      >
        {icon && !hasLargeText ? <IconTile icon={icon} tone={tone} /> : leading}
        <Stack gap="none" grow>
          {isValidElement(title) ? (
            title
          ) : (
            <Text weight="semiBold" color={tone === 'error' ? 'error' : 'text'}>
              {title}
            </Text>
          )}
          {isValidElement(subtitle) || !subtitle ? (
            subtitle || null
          ) : (
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          )}
        </Stack>
        {Boolean(value) && (
          <Text color="textMuted" numberOfLines={1} style={styles.value}>
            {value}
          </Text>
        )}
        {endIcon && <Icon name={endIcon} color="textMuted" />}
      </Container>
      {trailing}
    </Row>
  );
}

/**
 * A ListRow for a member summary. A deleted member is not pressable.
 *
 * @param {object} props Also takes the props of ListRow.
 * @param {object} props.member
 * @param {string} [props.subtitle] Default: the member's title and company.
 */
export function MemberRow({ member, subtitle, onPress, ...rowProps }) {
  const { t } = useTranslation();
  const name = useFormatters().formatMemberName(member);
  const details = subtitle ?? joinParts([member.title, member.companyName], ', ');
  return (
    <ListRow
      leading={<Avatar name={member.name} uri={member.photoUrl} />}
      title={
        <VerifiedName name={name} verified={member.verified}>
          {member.expertType && <Badge label={t('common.certified')} tone="secondary" />}
        </VerifiedName>
      }
      subtitle={!member.isDeleted && <MetaText country={member.country}>{details}</MetaText>}
      onPress={member.isDeleted ? undefined : onPress}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  paddedRow: { paddingHorizontal: spacing.lg },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  paddedMain: { minHeight: 52, paddingVertical: spacing.sm + 2 },
  value: { maxWidth: '45%' },
});
