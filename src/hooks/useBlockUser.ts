import {type UseMutationResult, useMutation} from '@tanstack/react-query';

import {type Note, type Story, blockUser} from '@/api/generated';

import {isPostListKey, queryKeys} from './queryKeys';
import {refreshQueries} from './refreshQueries';
import {updateCachedPages} from './updateCachedPages';
import {useAppDependencies} from './useAppDependencies';
import {useSession} from './useSession';

/** The mutation's variable is the other user's id. */
export function useBlockUser(): UseMutationResult<unknown, Error, string> {
  const {apiClient: client, queryClient} = useAppDependencies();
  const {userId} = useSession();
  return useMutation({
    mutationFn: otherUserId =>
      blockUser({client, path: {userId: otherUserId}, throwOnError: true}),
    onSuccess: (_response, otherUserId) => {
      // Cached lists stay on screen until a refetch succeeds.
      updateCachedPages<Note | Story>(
        queryClient,
        {
          queryKey: queryKeys.restroomsRoot(userId),
          predicate: ({queryKey}) => isPostListKey(queryKey),
        },
        posts => posts.filter(({author}) => author.id !== otherUserId),
      );
      return refreshQueries(queryClient, [queryKeys.viewerRoot(userId)]);
    },
  });
}
