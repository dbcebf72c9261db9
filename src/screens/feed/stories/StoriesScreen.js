import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useListStoriesQuery } from '../../../api/feed';
import { getItems } from '../../../api/paging';
import { LoadStateView } from '../../../components';
import { useAccount } from '../../../hooks';
import { ViewerScreen } from '../ViewerScreen';
import { arrangeGroups, findStartSlide, listSlides } from './slides';
import { StorySlide } from './StorySlide';

function StoryPlayer({ groups, firstAuthorId }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const findGroup = authorId => groups.find(group => group.author.id === authorId);
  // Watching a story changes the order of `groups`, so the order at opening is kept.
  const [authorIds] = useState(() => groups.map(group => group.author.id));
  const [currentKey, setCurrentKey] = useState(() => {
    const firstGroup = findGroup(firstAuthorId);
    return firstGroup && findStartSlide(firstGroup).key;
  });
  const slides = authorIds.map(findGroup).filter(Boolean).flatMap(listSlides);
  const index = slides.findIndex(({ key }) => key === currentKey);
  const slide = slides[index];

  // There is no slide after the last one, after closing, or once the story is deleted or hidden.
  const isFinished = !slide;
  useEffect(() => {
    if (isFinished && isFocused) {
      navigation.goBack();
    }
  }, [isFinished, isFocused, navigation]);

  function showNextSlide() {
    const nextSlide = slides[index + 1];
    const isNewAuthor = nextSlide?.position === 0;
    setCurrentKey(
      isNewAuthor ? findStartSlide(findGroup(nextSlide.story.author.id)).key : nextSlide?.key,
    );
  }

  return (
    slide && (
      <StorySlide
        key={slide.key}
        slide={slide}
        onPrevious={() => setCurrentKey((slides[index - 1] ?? slide).key)}
        onNext={showNextSlide}
        onClose={() => setCurrentKey(null)}
      />
    )
  );
}

/** Plays the stories of `authorId`, then those of the authors after them in the row. */
export function StoriesScreen({ route }) {
  const account = useAccount();
  const query = useListStoriesQuery();
  return (
    <ViewerScreen>
      {query.data ? (
        <StoryPlayer
          groups={arrangeGroups(getItems(query.data), account.id)}
          firstAuthorId={route.params.authorId}
        />
      ) : (
        <LoadStateView query={query} skeleton="posts" />
      )}
    </ViewerScreen>
  );
}
