import {useEffect} from 'react';

import {useDistanceUnits} from '@/hooks/useDistanceUnits';
import {useServices} from '@/services/ServicesContext';

/** Keeps a watch in the phone's units, whether or not it is paired. */
export function WatchUnitsSync(): null {
  const {watchLink} = useServices();
  const units = useDistanceUnits();
  useEffect(() => {
    // The user did not ask for this transfer, and the next launch repeats it.
    watchLink.sendUnits(units).catch(() => undefined);
  }, [watchLink, units]);
  return null;
}
