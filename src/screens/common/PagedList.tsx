import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ListCardSegment } from '../../components/Card';
import { Column } from '../../components/Layout';
import { useBottomPadding } from '../../components/screen/TabBarContext';
import { useRefreshControl } from '../../components/screen/useRefreshControl';
import { ListSkeleton } from '../../components/Skeleton';
import { useColors } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { LoadError, StaleDataBanner } from './QueryErrors';
import { useDisplayedData } from './useDisplayedData';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  /** Scrolls with the rows. */
  header?: ReactNode;
  emptyState: ReactNode;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
}

function ListFooter({ query }: { query: UseInfiniteQueryResult }) {
  const colors = useColors();
  if (query.isFetchingNextPage)
    return <ActivityIndicator aria-label="Loading more" color={colors.accent} style={styles.spinner} />;
  return query.isFetchNextPageError ? (
    <Button label="Load more" variant="plain" onPress={query.fetchNextPage} />
  ) : null;
}

/** QueryView for a paged list: virtualized, with pull to refresh. Place it in a ScreenFrame or a list Sheet. */
export function PagedList<Item>({ query, header, emptyState, getKey, renderRow }: PagedListProps<Item>) {
  const items = useDisplayedData<Item[]>(query);
  const itemCount = items?.length ?? 0;
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useBottomPadding();

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };
  const placeholder = query.isPending ? (
    <ListSkeleton rowCount={7} />
  ) : (
    <Column style={styles.placeholder}>
      {items ? emptyState : <LoadError error={query.error} onRetry={query.refetch} />}
    </Column>
  );

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <ListCardSegment isFirst={index === 0} isLast={index === itemCount - 1}>
          {renderRow(item)}
        </ListCardSegment>
      )}
      ListHeaderComponent={
        <Column gap="md" style={(header !== undefined || query.isError) && styles.header}>
          {header}
          {items && <StaleDataBanner query={query} />}
        </Column>
      }
      ListEmptyComponent={placeholder}
      ListFooterComponent={<ListFooter query={query} />}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  placeholder: { paddingTop: SPACING.xxl },
  spinner: { padding: SPACING.lg },
});
