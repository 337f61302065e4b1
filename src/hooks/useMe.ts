import {type UseQueryResult, useQuery} from '@tanstack/react-query';

import {type Me, getMe} from '@/api/generated';
import {saveProfileAtom, savedProfileAtom} from '@/atoms/sessionAtoms';

import {queryKeys} from './queryKeys';
import {useAppDependencies} from './useAppDependencies';
import {useSession} from './useSession';

/** Starts from the saved profile, so `data` is there offline. A guest has none. */
export function useMe(): UseQueryResult<Me> {
  const {apiClient: client, store} = useAppDependencies();
  const {userId, isSignedIn} = useSession();
  return useQuery({
    queryKey: queryKeys.me(userId),
    queryFn: async ({signal}) => {
      const {data} = await getMe({client, userId, signal, throwOnError: true});
      store.set(saveProfileAtom, data);
      return data;
    },
    enabled: isSignedIn,
    initialData: () => {
      const savedProfile = store.get(savedProfileAtom);
      return savedProfile?.id === userId ? savedProfile : undefined;
    },
    initialDataUpdatedAt: 0,
  });
}
