import {type UseQueryResult, useQuery} from '@tanstack/react-query';

import {type Watch, listWatches} from '@/api/generated';

import {queryKeys} from './queryKeys';
import {useApiClient} from './useApiClient';
import {useSession} from './useSession';

const POLL_INTERVAL_MS = 2_000;

/** A watch redeems its pairing code on its own, so `isPolling` is how the phone finds out. */
export function useWatches({isPolling = false} = {}): UseQueryResult<Watch[]> {
  const client = useApiClient();
  const {userId, isSignedIn} = useSession();
  return useQuery({
    queryKey: queryKeys.watches(userId),
    queryFn: async ({signal}) =>
      (await listWatches({client, signal, throwOnError: true})).data.items,
    enabled: isSignedIn,
    refetchInterval: isPolling && POLL_INTERVAL_MS,
    staleTime: 0,
  });
}
