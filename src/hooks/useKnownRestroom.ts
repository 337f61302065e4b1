import {useAtomValue} from 'jotai';

import type {KnownRestroom} from '@/domain/KnownRestroom';
import {knownRestroomsByIdAtom} from '@/offline/knownRestroomsAtom';

/** Returns what the phone already has, without a request. */
export function useKnownRestroom(
  restroomId: string | undefined,
): KnownRestroom | undefined {
  const restroomsById = useAtomValue(knownRestroomsByIdAtom);
  return restroomId === undefined ? undefined : restroomsById.get(restroomId);
}
