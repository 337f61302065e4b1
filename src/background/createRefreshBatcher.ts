import type {QueryClient, QueryKey} from '@tanstack/react-query';

import {refreshQueries} from '@/hooks/refreshQueries';

export const BATCH_DELAY_MS = 1_000;

export interface RefreshBatcher {
  add(queryKey: QueryKey): void;
  cancel(): void;
}

/**
 * Turns a burst of changes into one refetch per key. A batch starts only after
 * the previous one has finished, so steady changes cannot starve a slow read.
 */
export function createRefreshBatcher(queryClient: QueryClient): RefreshBatcher {
  const queryKeyByJson = new Map<string, QueryKey>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function refreshBatch(): Promise<void> {
    const batch = [...queryKeyByJson.values()];
    queryKeyByJson.clear();
    await refreshQueries(queryClient, batch);
    timer =
      queryKeyByJson.size > 0
        ? setTimeout(refreshBatch, BATCH_DELAY_MS)
        : undefined;
  }

  return {
    add(queryKey) {
      queryKeyByJson.set(JSON.stringify(queryKey), queryKey);
      timer ??= setTimeout(refreshBatch, BATCH_DELAY_MS);
    },
    cancel() {
      clearTimeout(timer);
      queryKeyByJson.clear();
    },
  };
}
