import {type UseQueryResult, useQuery} from '@tanstack/react-query';

import {type Rank, listRanks} from '@/api/generated';

import {queryKeys} from './queryKeys';
import {useApiClient} from './useApiClient';

export function useRanks(): UseQueryResult<Rank[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.ranks,
    queryFn: async ({signal}) =>
      (await listRanks({client, signal, throwOnError: true})).data.items,
    staleTime: Infinity,
  });
}
