import {useAtomValue} from 'jotai';

import {nowAtom} from '@/atoms/nowAtom';

/** Returns milliseconds since the epoch, at most 30 seconds behind. */
export function useNow(): number {
  return useAtomValue(nowAtom);
}
