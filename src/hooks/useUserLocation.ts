import {useAtomValue} from 'jotai';

import {type UserLocation, userLocationAtom} from '@/atoms/locationAtoms';

export function useUserLocation(): UserLocation {
  return useAtomValue(userLocationAtom);
}
