import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useListStoriesQuery } from '../../../api/feed';
import { getItems } from '../../../api/paging';
import {
  Avatar,
  Icon,
  Row,
  SkeletonBlock,
  SkeletonGroup,
  Text,
  Touchable,
} from '../../../components';
import { useAccount, useIsInView } from '../../../hooks';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { arrangeGroups, findStartSlide, hasUnseenStory } from './slides';

const RING_SIZE = 62;
const SKELETON_KEYS = [1, 2, 3, 4];
// Shorter than the 30 minutes for which the signed URL of a story's file is valid.
const POLLING_INTERVAL_MS = 10 * 60 * 1000;

/** Returns the query of the stories row, which stays current while Discover is in view. */
export function useStoriesRowQuery() {
  const pollingInterval = useIsInView() ? POLLING_INTERVAL_MS : 0;
  return useListStoriesQuery(undefined, { pollingInterval });
}

function StoryButton({ title, ringStyle, isEmphasised = true, children, ...pressableProps }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.button} {...pressableProps}>
      <View style={[styles.ring, ringStyle]}>{children}</View>
      <Text variant="caption" color={isEmphasised ? 'text' : 'textMuted'} numberOfLines={1}>
        {title}
      </Text>
    </Touchable>
  );
}

function AuthorButton({ group, isOwn }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, photoUrl } = group.author;
  const isUnseen = hasUnseenStory(group);
  return (
    <StoryButton
      title={isOwn ? t('feed.story.own') : name.split(' ')[0]}
      aria-label={isUnseen ? t('feed.story.unseenOf', { name }) : t('feed.story.seenOf', { name })}
      ringStyle={isUnseen && styles.unseenRing}
      isEmphasised={isUnseen}
      onPress={() => navigation.navigate('Stories', { authorId: id })}
    >
      <Avatar
        name={name}
        uri={findStartSlide(group).media?.thumbnailUrl ?? photoUrl}
        size="large"
      />
    </StoryButton>
  );
}

export function StoriesRow({ query }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const groups = arrangeGroups(getItems(query.data), account.id);
  const hasOwnStory = groups[0]?.author.id === account.id;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      <StoryButton
        title={hasOwnStory ? t('feed.story.addAnother') : t('feed.story.own')}
        aria-label={t('feed.story.add')}
        ringStyle={styles.addRing}
        onPress={() => navigation.navigate('PostComposer', { isStory: true })}
      >
        <Icon name="plus" size="large" color="textMuted" />
      </StoryButton>
      {groups.map(group => (
        <AuthorButton key={group.author.id} group={group} isOwn={group.author.id === account.id} />
      ))}
      {query.isLoading && (
        <SkeletonGroup>
          <Row gap="md">
            {SKELETON_KEYS.map(key => (
              <SkeletonBlock key={key} width={RING_SIZE} height={RING_SIZE} radius={radii.round} />
            ))}
          </Row>
        </SkeletonGroup>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
  content: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  button: { minWidth: 70, maxWidth: 96, alignItems: 'center', gap: spacing.xs },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
  },
  unseenRing: { borderWidth: 2.5, borderColor: colors.primary },
  addRing: { borderStyle: 'dashed', borderColor: colors.textMuted },
}));
