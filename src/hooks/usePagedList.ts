import {type QueryKey, useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import type {ApiClient} from '@/api/createApiClient';

import {useApiClient} from './useApiClient';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PagedList<Item> {
  items: Item[];
  /** True only while there is no page to show. */
  isLoading: boolean;
  error: Error | null;
  refetch(): void;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  loadMore(): void;
}

/** Ready to spread into a generated list operation. */
interface PageRequest {
  client: ApiClient;
  query: {cursor?: string};
  signal: AbortSignal;
  throwOnError: true;
}

interface PagedListOptions<ItemPage> {
  queryKey: QueryKey;
  fetchPage(request: PageRequest): Promise<{data: ItemPage}>;
  isEnabled: boolean;
}

export function usePagedList<ItemPage extends Page<unknown>>({
  queryKey,
  fetchPage,
  isEnabled,
}: PagedListOptions<ItemPage>): PagedList<ItemPage['items'][number]> & {
  firstPage: ItemPage | undefined;
} {
  const client = useApiClient();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: async ({pageParam: cursor, signal}) =>
      (await fetchPage({client, query: {cursor}, signal, throwOnError: true}))
        .data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    enabled: isEnabled,
  });
  const pages = query.data?.pages;
  const items = useMemo(
    () => pages?.flatMap(page => page.items) ?? [],
    [pages],
  );

  return {
    items,
    firstPage: pages?.[0],
    isLoading: query.isLoading,
    error: query.error,
    refetch: () =>
      query.isFetchNextPageError ? query.fetchNextPage() : query.refetch(),
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage) {
        query.fetchNextPage({cancelRefetch: false});
      }
    },
  };
}
