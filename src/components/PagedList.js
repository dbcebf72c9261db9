import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getItems } from '../api/paging';
import { spacing, useTheme } from '../theme';
import { Button } from './Button';
import { Divider } from './Card';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { Stack } from './Stack';
import { EmptyState } from './states/EmptyState';
import { isUnavailable, LoadStateView } from './states/QueryView';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

const CARD_GAP = spacing.md;

/** New items arrive at the top, where a maintained position would keep them out of view. */
const POSITION_NOT_MAINTAINED = { disabled: true };

function getItemId(item) {
  return item.id;
}

function RowSeparator() {
  return <Divider inset />;
}

/** Splits the margins and gaps between the columns so that all cards have the same width. */
function getCardPadding(index, columnCount) {
  const cellPadding = (2 * spacing.screen + (columnCount - 1) * CARD_GAP) / columnCount;
  const paddingLeft = spacing.screen + (index % columnCount) * (CARD_GAP - cellPadding);
  return { paddingLeft, paddingRight: cellPadding - paddingLeft, paddingTop: CARD_GAP };
}

function PagingFooter({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.footer}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <View style={styles.footer}>
        <Button
          label={t('common.states.loadMore')}
          icon="refresh"
          variant="outline"
          size="small"
          onPress={() => query.fetchNextPage()}
        />
      </View>
    );
  }
  return null;
}

/**
 * A virtualised list of an RTK infinite query whose pages are `{items, nextCursor}`, with its
 * skeleton, empty and error states, pull to refresh and paging.
 *
 * @param {object} props Also takes the props of FlashList.
 * @param {object} props.query The result of an infinite query, or of a query that returns `{items}`.
 * @param {(info: {item: any, index: number}) => import('react').ReactElement} props.renderItem
 *   A new function re-renders every row, so keep it stable on a screen with a search field.
 * @param {object} props.empty The props of the EmptyState.
 * @param {'cards'|'rows'} [props.layout] Cards get margins and gaps; rows get dividers.
 * @param {number} [props.columnCount] For the `cards` layout.
 * @param {import('react').ReactNode} [props.cover] Scrolls above the list, from edge to edge.
 * @param {import('react').ReactNode} [props.header] Scrolls above the list, inside the margins.
 * @param {'cards'|'rows'|'grid'|'posts'|import('react').ReactElement} [props.skeleton]
 * @param {string} [props.errorTitle]
 * @param {(items: any[]) => any[]} [props.selectItems] Filters or merges the loaded items.
 * @param {boolean} [props.keepPreviousItems] Shows the last results while a new search loads.
 * @param {boolean} [props.hasFloatingButton]
 * @param {() => Promise<unknown>} [props.onRefresh] Default: loads the first page again.
 */
export function PagedList({
  query,
  renderItem,
  empty,
  layout = 'cards',
  columnCount = 1,
  cover,
  header,
  skeleton = columnCount > 1 ? 'grid' : layout,
  errorTitle,
  selectItems,
  keepPreviousItems = false,
  hasFloatingButton = false,
  onRefresh = query.isUninitialized
    ? undefined
    : () => query.refetch({ refetchCachedPages: false }),
  ...listProps
}) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const data = keepPreviousItems && query.isFetching ? query.data : query.currentData;
  const shownData = isUnavailable(query) ? undefined : data;
  const items = useMemo(
    () => (selectItems ? selectItems(getItems(shownData)) : getItems(shownData)),
    [shownData, selectItems],
  );

  const { fetchNextPage } = query;
  const canFetchNextPage = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;

  // A page can be empty and still have a successor, and an empty list never reaches its end.
  useEffect(() => {
    if (items.length === 0 && canFetchNextPage) {
      fetchNextPage();
    }
  }, [items, canFetchNextPage, fetchNextPage]);

  const renderCard = useCallback(
    info => (
      <View style={[styles.cell, getCardPadding(info.index, columnCount)]}>{renderItem(info)}</View>
    ),
    [columnCount, renderItem],
  );
  const paddingBottom =
    spacing.lg + bottomInset + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0);

  return (
    <FlashList
      data={items}
      renderItem={layout === 'cards' ? renderCard : renderItem}
      keyExtractor={getItemId}
      numColumns={columnCount}
      ItemSeparatorComponent={layout === 'rows' ? RowSeparator : undefined}
      ListHeaderComponent={
        <>
          {cover}
          {header && <Stack style={styles.header}>{header}</Stack>}
        </>
      }
      ListEmptyComponent={
        shownData && !canFetchNextPage && !query.isFetchingNextPage ? (
          <EmptyState {...empty} />
        ) : (
          <LoadStateView query={query} skeleton={skeleton} errorTitle={errorTitle} />
        )
      }
      ListFooterComponent={<PagingFooter query={query} />}
      onEndReached={() => canFetchNextPage && fetchNextPage()}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={POSITION_NOT_MAINTAINED}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
  cell: { flexGrow: 1 },
  footer: { alignSelf: 'center', marginTop: spacing.lg },
});
