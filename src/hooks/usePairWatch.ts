import {type UseMutationResult, useMutation} from '@tanstack/react-query';

import {createPairingCode} from '@/api/generated';
import {useServices} from '@/services/ServicesContext';
import type {WatchLinkStatus} from '@/services/WatchLinkService';

import {queryKeys} from './queryKeys';
import {refreshQueries} from './refreshQueries';
import {useAppDependencies} from './useAppDependencies';
import {useDistanceUnits} from './useDistanceUnits';
import {useSession} from './useSession';

/** Has the watch redeem a pairing code. Any result but `ready` says why it could not start. */
export function usePairWatch(): UseMutationResult<
  WatchLinkStatus,
  Error,
  void
> {
  const {apiClient: client, queryClient} = useAppDependencies();
  const {userId} = useSession();
  const {watchLink} = useServices();
  const units = useDistanceUnits();
  return useMutation({
    mutationFn: async () => {
      const status = await watchLink.getStatus();
      if (status === 'ready') {
        const {data} = await createPairingCode({client, throwOnError: true});
        await watchLink.sendPairingCode(data.code, units);
      }
      return status;
    },
    // Also after a failure: the watch may have paired and only its reply been lost.
    onSettled: () => refreshQueries(queryClient, [queryKeys.watches(userId)]),
  });
}
