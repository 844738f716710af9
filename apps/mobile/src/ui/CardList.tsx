import { spacing } from '@civic/theme';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { useScrollContentStyle } from './Screen';
import { ScrollDividers } from './ScrollDividers';
import { ListSkeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

export interface Pagination {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  isRefetchError: boolean;
  fetchNextPage: () => Promise<unknown>;
  refetch: () => Promise<{ isError: boolean }>;
}

interface CardListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the items, and is absent while there are none. */
  header?: ReactElement;
  /** The skeleton, error or empty state, shown while there are no items. */
  placeholder: ReactElement;
  onRefresh: () => Promise<unknown>;
  /** The result of an infinite query. */
  pagination?: Pagination;
}

/** A virtualised list of cards with pull to refresh and endless scrolling. */
export function CardList<Item extends { id: string }>(props: CardListProps<Item>): ReactElement {
  const { items, renderItem, header, placeholder, onRefresh, pagination } = props;
  const refreshControl = useRefreshControl(onRefresh);
  const contentStyle = useScrollContentStyle();
  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={contentStyle} refreshControl={refreshControl}>
        {placeholder}
      </ScrollView>
    );
  }
  function renderCell({ item }: { item: Item }): ReactElement {
    return <View style={styles.cell}>{renderItem(item)}</View>;
  }

  return (
    <ScrollDividers>
      {({ onScroll }) => (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={renderCell}
          contentContainerStyle={{ paddingBottom: contentStyle.paddingBottom }}
          // The default would keep a new first item scrolled out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          onScroll={onScroll}
          onEndReached={() => pagination && canFetchAutomatically(pagination) && pagination.fetchNextPage()}
          ListHeaderComponent={header}
          ListFooterComponent={pagination?.hasNextPage ? <NextPageFooter {...pagination} /> : null}
        />
      )}
    </ScrollDividers>
  );
}

/** FlashList calls `onEndReached` again after each new `data` array, which would retry a failure without end. */
function canFetchAutomatically({ hasNextPage, isFetching, isFetchNextPageError, isRefetchError }: Pagination): boolean {
  return hasNextPage && !isFetching && !isFetchNextPageError && !isRefetchError;
}

/** A new page marks the whole list as current, so a failed refresh of the earlier pages is repeated first. */
async function showNextPage({ isRefetchError, refetch, fetchNextPage }: Pagination): Promise<void> {
  if (isRefetchError && (await refetch()).isError) return;
  await fetchNextPage();
}

/** The filters and notices above a CardList. */
export function ListToolbar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.toolbar}>{children}</View>;
}

function NextPageFooter(pagination: Pagination): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.cell}>
      {pagination.isFetchingNextPage || (pagination.isFetching && pagination.isRefetchError) ? (
        <ListSkeleton rowCount={1} />
      ) : (
        <Button variant="secondary" label={t('common.showMore')} onPress={() => showNextPage(pagination)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  cell: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
