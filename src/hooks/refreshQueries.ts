import type {QueryClient, QueryKey} from '@tanstack/react-query';

/** Refetches the queries on screen under `queryKeys` and marks the rest stale. */
export async function refreshQueries(
  queryClient: QueryClient,
  queryKeys: QueryKey[],
): Promise<void> {
  await Promise.all(
    queryKeys.map(async queryKey => {
      // Invalidation alone reuses a first fetch in flight, which may predate the change.
      await queryClient.cancelQueries({queryKey});
      await queryClient.invalidateQueries({queryKey});
    }),
  );
}
