import {type UseMutationResult, useMutation} from '@tanstack/react-query';

import {unblockUser} from '@/api/generated';

import {queryKeys} from './queryKeys';
import {refreshQueries} from './refreshQueries';
import {useAppDependencies} from './useAppDependencies';
import {useSession} from './useSession';

/** The mutation's variable is the other user's id. */
export function useUnblockUser(): UseMutationResult<unknown, Error, string> {
  const {apiClient: client, queryClient} = useAppDependencies();
  const {userId} = useSession();
  return useMutation({
    mutationFn: otherUserId =>
      unblockUser({client, path: {userId: otherUserId}, throwOnError: true}),
    onSuccess: () =>
      refreshQueries(queryClient, [queryKeys.viewerRoot(userId)]),
  });
}
