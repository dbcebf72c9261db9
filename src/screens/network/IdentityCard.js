import { StyleSheet } from 'react-native';

import {
  Avatar,
  BrandPattern,
  Card,
  MetaText,
  SkeletonBlock,
  SkeletonGroup,
  Stack,
  Text,
  VerifiedName,
} from '../../components';
import { useFormatters } from '../../hooks';
import { radii, spacing } from '../../theme';

const COVER_HEIGHT = 96;
const AVATAR_OVERLAP = 46;

/** A member's photo, name, `position` and city under the brand cover, followed by `children`. */
export function IdentityCard({ member, position, children }) {
  const { formatLocation } = useFormatters();
  return (
    <Card padded={false}>
      <BrandPattern style={styles.cover} />
      <Stack align="center" style={styles.body}>
        <Avatar name={member.name} uri={member.photoUrl} size="xlarge" ringed />
        <Stack gap="xs" align="center" style={styles.identity}>
          <VerifiedName
            role="heading"
            variant="title"
            align="center"
            numberOfLines={3}
            name={member.name}
            verified={member.verified}
          />
          {Boolean(position) && <Text align="center">{position}</Text>}
          <MetaText country={member.country} variant="secondary">
            {formatLocation(member.city, member.country)}
          </MetaText>
        </Stack>
        {children}
      </Stack>
    </Card>
  );
}

export function IdentitySkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Card padded={false}>
        <SkeletonBlock height={COVER_HEIGHT} radius={0} />
        <Stack align="center" style={styles.body}>
          <Avatar name={null} size="xlarge" ringed />
          <SkeletonBlock width="55%" height={24} />
          <SkeletonBlock width="40%" />
          <SkeletonBlock width={176} height={176} radius={radii.card} />
        </Stack>
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cover: { height: COVER_HEIGHT },
  body: { marginTop: -AVATAR_OVERLAP, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  identity: { maxWidth: '100%' },
  skeleton: { padding: spacing.screen },
});
