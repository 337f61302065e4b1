import {type UseMutationResult, useMutation} from '@tanstack/react-query';

import {hideTarget, restoreTarget} from '@/api/generated';

import {queryKeys} from './queryKeys';
import {refreshQueries} from './refreshQueries';
import {useAppDependencies} from './useAppDependencies';
import {useSession} from './useSession';

const OPERATIONS = {hide: hideTarget, restore: restoreTarget};

export interface Review {
  targetId: string;
  decision: keyof typeof OPERATIONS;
}

export function useReviewTarget(): UseMutationResult<unknown, Error, Review> {
  const {apiClient: client, queryClient} = useAppDependencies();
  const {userId} = useSession();
  return useMutation({
    mutationFn: ({targetId, decision}) =>
      OPERATIONS[decision]({client, path: {id: targetId}, throwOnError: true}),
    onSuccess: () =>
      refreshQueries(queryClient, [
        queryKeys.nearbyRoot,
        queryKeys.viewerRoot(userId),
      ]),
  });
}
