import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListPostsInfiniteQuery } from '../../api/feed';
import {
  FloatingButton,
  IconButton,
  Logo,
  Screen,
  ScreenHeader,
  SearchButton,
} from '../../components';
import { RatesStrip } from '../markets/RatesStrip';
import { NotificationBell } from '../notifications/NotificationBell';
import { FollowedSectorsSheet } from './FollowedSectorsSheet';
import { PostList } from './posts/PostList';
import { SectorChips } from './SectorChips';
import { StoriesRow, useStoriesRowQuery } from './stories/StoriesRow';

export function DiscoverScreen({ navigation }) {
  const { t } = useTranslation();
  const [sector, setSector] = useState(null);
  const [isEditingSectors, setIsEditingSectors] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const filter = useMemo(() => (sector ? { sector } : {}), [sector]);
  const postsQuery = useListPostsInfiniteQuery(filter);
  const storiesQuery = useStoriesRowQuery();

  const editSectors = () => setIsEditingSectors(true);
  const writePost = () => navigation.navigate('PostComposer', filter);
  const emptyState = sector
    ? {
        message: t('feed.empty.sectorMessage'),
        action: { label: t('feed.write'), variant: 'outline', onPress: writePost },
      }
    : {
        message: t('feed.empty.message'),
        action: { label: t('feed.sectors.edit'), variant: 'outline', onPress: editSectors },
      };

  return (
    <Screen>
      <ScreenHeader
        large
        bordered={isScrolled}
        leading={<Logo />}
        actions={
          <>
            <IconButton
              icon="chart-line"
              label={t('markets.title')}
              onPress={() => navigation.navigate('Markets')}
            />
            <NotificationBell />
          </>
        }
      >
        <SearchButton
          placeholder={t('catalogue.placeholder')}
          onPress={() => navigation.navigate('Catalogue', { autoFocus: true })}
        />
      </ScreenHeader>
      <PostList
        query={postsQuery}
        filter={filter}
        cover={<StoriesRow query={storiesQuery} />}
        header={
          <>
            <SectorChips value={sector} onChange={setSector} onEdit={editSectors} />
            <RatesStrip />
          </>
        }
        empty={emptyState}
        hasFloatingButton
        onRefresh={storiesQuery.refetch}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
      />
      <FloatingButton
        icon="pencil-plus-outline"
        iconOnly
        label={t('feed.write')}
        onPress={writePost}
      />
      <FollowedSectorsSheet visible={isEditingSectors} onClose={() => setIsEditingSectors(false)} />
    </Screen>
  );
}
