import {type UseMutationResult, useMutation} from '@tanstack/react-query';

import {unpairWatch} from '@/api/generated';

import {queryKeys} from './queryKeys';
import {refreshQueries} from './refreshQueries';
import {useAppDependencies} from './useAppDependencies';
import {useSession} from './useSession';

/** The mutation's variable is the watch's id. */
export function useUnpairWatch(): UseMutationResult<unknown, Error, string> {
  const {apiClient: client, queryClient} = useAppDependencies();
  const {userId} = useSession();
  return useMutation({
    mutationFn: id => unpairWatch({client, path: {id}, throwOnError: true}),
    onSuccess: () => refreshQueries(queryClient, [queryKeys.watches(userId)]),
  });
}
