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
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useColors } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { LoadError, StaleDataBanner } from './QueryErrors';
import { useDisplayedData } from './useDisplayedData';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** Shown after the last page. */
  footer?: ReactNode;
  /** For rows that are cards of their own. */
  hasSeparateRows?: boolean;
  emptyState: ReactNode;
  getKey: (item: Item) => string;
  renderRow: (item: Item, previousItem: Item | undefined) => ReactNode;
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
export function PagedList<Item>({
  query,
  header,
  footer,
  hasSeparateRows,
  emptyState,
  getKey,
  renderRow,
}: PagedListProps<Item>) {
  const items = useDisplayedData<Item[]>(query);
  const itemCount = items?.length ?? 0;
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useBottomPadding();
  const isShortWindow = useIsShortWindow();

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };
  const placeholder = query.isPending ? (
    <ListSkeleton rowCount={7} />
  ) : (
    <Column style={!isShortWindow && styles.placeholder}>
      {items ? emptyState : <LoadError error={query.error} onRetry={query.refetch} />}
    </Column>
  );

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => {
        const row = renderRow(item, items?.[index - 1]);
        if (hasSeparateRows) return <Column style={styles.separateRow}>{row}</Column>;
        return (
          <ListCardSegment isFirst={index === 0} isLast={index === itemCount - 1}>
            {row}
          </ListCardSegment>
        );
      }}
      ListHeaderComponent={
        <Column gap="md" style={(header !== undefined || query.isError) && styles.header}>
          {items && <StaleDataBanner query={query} />}
          {header}
        </Column>
      }
      ListEmptyComponent={placeholder}
      ListFooterComponent={items && !query.hasNextPage ? <>{footer}</> : <ListFooter query={query} />}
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
  separateRow: { paddingBottom: SPACING.md },
  placeholder: { paddingTop: SPACING.xxl },
  spinner: { padding: SPACING.lg },
});
