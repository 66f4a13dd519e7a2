import type { Page } from '@loadgate/shared';
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

/** A server list read a page at a time: `query` is for `QueryState`, and `paging` for `DataList`. */
export function usePagedList<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>,
) {
  const [refreshing, setRefreshing] = useState(false);
  const { data, error, refetch, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } =
    useInfiniteQuery({
      queryKey,
      queryFn: ({ pageParam, signal }) => fetchPage(pageParam || undefined, signal),
      initialPageParam: '',
      getNextPageParam: (page) => page.nextCursor,
    });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  return {
    query: { data: items, error, refetch },
    paging: {
      loadingMore: isFetchingNextPage,
      onEndReached: () => void (hasNextPage && !isFetching && fetchNextPage()),
      refreshing,
      onRefresh: () => {
        setRefreshing(true);
        void refetch().finally(() => setRefreshing(false));
      },
    },
  };
}
