import type {
  InfiniteData,
  QueryClient,
  QueryFilters,
} from '@tanstack/react-query';

import type {Page} from './usePagedList';

/** Rewrites the items of each loaded page of the paged lists that `filters` match. */
export function updateCachedPages<Item>(
  queryClient: QueryClient,
  filters: QueryFilters,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    filters,
    data =>
      data && {
        ...data,
        pages: data.pages.map((page, pageIndex) => ({
          ...page,
          items: updateItems(page.items, pageIndex),
        })),
      },
  );
}
