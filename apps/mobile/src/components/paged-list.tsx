import { FlashList } from "@shopify/flash-list";
import type { RefetchOptions } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Column } from "../ui/layout";
import { Skeleton } from "../ui/skeleton";
import { SPACING } from "../ui/tokens";
import { QueryFallback, getVisibleData, type QueryState } from "./query-view";
import { useRefresh } from "./use-refresh";

export interface PagedQuery<Item> extends QueryState<{
  pages: { items: Item[] }[];
}> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isRefetching: boolean;
  refetch: (options: RefetchOptions) => Promise<unknown>;
  fetchNextPage: (options: RefetchOptions) => Promise<unknown>;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  emptyState: ReactElement;
  header?: ReactNode;
}

/** A virtualized list of a paged route, with pull to refresh. Its Screen needs `isScrollable={false}`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
}: PagedListProps<Item>): ReactNode {
  const { isRefreshing, refresh } = useRefresh();
  const items = getVisibleData(query)?.pages.flatMap((page) => page.items);

  async function loadNextPage(): Promise<void> {
    // Canceling a refetch would leave the loaded pages outdated, so this waits for it.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: SPACING.md }}>
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={
        header ? (
          <Column style={{ paddingBottom: SPACING.md }}>{header}</Column>
        ) : null
      }
      ListEmptyComponent={items ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={
        query.isFetchingNextPage ? <Skeleton cardCount={1} /> : null
      }
      contentContainerStyle={{ padding: SPACING.lg }}
      keyboardShouldPersistTaps="handled"
      // Otherwise a new first item is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refresh}
      onEndReached={() => {
        if (query.hasNextPage) void loadNextPage();
      }}
    />
  );
}
