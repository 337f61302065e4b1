import {type UseMutationResult, useMutation} from '@tanstack/react-query';

import {type Me, type UpdateMeData, updateMe} from '@/api/generated';
import {saveProfileAtom} from '@/atoms/sessionAtoms';

import {queryKeys} from './queryKeys';
import {useAppDependencies} from './useAppDependencies';

export function useUpdateMe(): UseMutationResult<
  Me,
  Error,
  UpdateMeData['body']
> {
  const {apiClient: client, queryClient, store} = useAppDependencies();
  return useMutation({
    mutationFn: async body =>
      (await updateMe({client, body, throwOnError: true})).data,
    onSuccess: async me => {
      await queryClient.cancelQueries({queryKey: queryKeys.me(me.id)});
      store.set(saveProfileAtom, me);
      queryClient.setQueryData(queryKeys.me(me.id), me);
      // Notes, stories and pins show their author's display name.
      queryClient.invalidateQueries({queryKey: queryKeys.restroomsRoot(me.id)});
    },
  });
}
