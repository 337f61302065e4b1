import {type UseQueryResult, useQuery} from '@tanstack/react-query';

import {type Watch, listWatches} from '@/api/generated';

import {queryKeys} from './queryKeys';
import {useApiClient} from './useApiClient';
import {useSession} from './useSession';

export function useWatches(): UseQueryResult<Watch[]> {
  const client = useApiClient();
  const {userId, isSignedIn} = useSession();
  return useQuery({
    queryKey: queryKeys.watches(userId),
    queryFn: async ({signal}) =>
      (await listWatches({client, signal, throwOnError: true})).data.items,
    enabled: isSignedIn,
    staleTime: 0,
  });
}
