import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Avatar, MetaText, Row, Stack, Text, Touchable, VerifiedName } from '../../../components';
import { useFormatters } from '../../../hooks';
import { spacing } from '../../../theme';

// The two links are on adjacent lines, so each extends its touch target away from the other.
const NAME_HIT_SLOP = { top: spacing.xl };
const AFFILIATION_HIT_SLOP = { bottom: spacing.md };

/** Returns who a post is from and the link beneath that name: the company, or the admin who wrote it. */
function describeSource({ author, organisation }) {
  const cardRoute = ['BusinessCard', { userId: author.id }];
  if (organisation) {
    return {
      name: organisation.name,
      avatar: { uri: organisation.logoUrl, shape: 'square' },
      route: ['Organisation', { organisationId: organisation.id }],
      affiliation: { name: author.name, route: cardRoute },
    };
  }
  return {
    name: author.name,
    avatar: { uri: author.photoUrl },
    verified: author.verified,
    route: cardRoute,
    affiliation: author.companyId && {
      name: author.companyName,
      route: ['Showcase', { companyId: author.companyId }],
    },
  };
}

/** Who published a post and when. It fills the free width of a Row. */
export function PostAuthor({ post }) {
  const navigation = useNavigation();
  const { formatRelativeTime } = useFormatters();
  const { name, avatar, verified, route, affiliation } = describeSource(post);
  const { country, city } = post.author;
  const openSource = () => navigation.navigate(...route);
  return (
    <Row grow>
      <Touchable aria-hidden tabIndex={-1} onPress={openSource}>
        <Avatar name={name} {...avatar} />
      </Touchable>
      <Stack gap="none" grow>
        <Touchable role="link" hitSlop={NAME_HIT_SLOP} onPress={openSource}>
          <VerifiedName name={name} verified={verified} />
        </Touchable>
        <Row gap="xs">
          {affiliation ? (
            <Touchable
              role="link"
              hitSlop={AFFILIATION_HIT_SLOP}
              onPress={() => navigation.navigate(...affiliation.route)}
              style={styles.affiliation}
            >
              <MetaText country={country}>{affiliation.name}</MetaText>
            </Touchable>
          ) : (
            <MetaText country={country}>{city}</MetaText>
          )}
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.time}>
            · {formatRelativeTime(post.createdAt)}
          </Text>
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  affiliation: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
