import {type UseMutationResult, useMutation} from '@tanstack/react-query';

import {deleteMe} from '@/api/generated';

import {queryKeys} from './queryKeys';
import {useAppDependencies} from './useAppDependencies';
import {useSession} from './useSession';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const {apiClient, actionQueue, queryClient, sessionManager} =
    useAppDependencies();
  const {userId} = useSession();
  return useMutation({
    mutationFn: async () => {
      if (userId === null) {
        throw new Error('deleting an account requires a session');
      }
      await deleteMe({client: apiClient, userId, throwOnError: true});
      actionQueue.eraseUserActions(userId);
      await sessionManager.endSession();
      // The account's pins have lost their owner and its ratings.
      queryClient.invalidateQueries({queryKey: queryKeys.nearbyRoot});
    },
  });
}
