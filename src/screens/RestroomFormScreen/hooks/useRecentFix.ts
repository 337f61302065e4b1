import {isFixOld} from '@/domain/fixAge';
import {useNow} from '@/hooks/useNow';
import {useUserLocation} from '@/hooks/useUserLocation';
import type {LocationFix} from '@/services/LocationService';

/** An old fix would put a new pin where the user no longer is. */
export function useRecentFix(): LocationFix | null {
  const {fix} = useUserLocation();
  const now = useNow();
  return fix === null || isFixOld(fix, now) ? null : fix;
}
