import {type UseMutationResult, useMutation} from '@tanstack/react-query';

import {
  type CreatePairingCodeResponse,
  createPairingCode,
} from '@/api/generated';
import {useServices} from '@/services/ServicesContext';

import {useApiClient} from './useApiClient';
import {useDistanceUnits} from './useDistanceUnits';

/** Gets a pairing code and hands it to the watch, which then redeems it. */
export function usePairWatch(): UseMutationResult<
  CreatePairingCodeResponse,
  Error,
  void
> {
  const client = useApiClient();
  const {watchLink} = useServices();
  const units = useDistanceUnits();
  return useMutation({
    mutationFn: async () => {
      const {data} = await createPairingCode({client, throwOnError: true});
      await watchLink.sendPairingCode(data.code, units);
      return data;
    },
  });
}
