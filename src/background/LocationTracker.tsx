import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {
  locationAttemptAtom,
  reportLocationFailureAtom,
  userLocationAtom,
} from '@/atoms/locationAtoms';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useServices} from '@/services/ServicesContext';

/** Holds the app's one location watch, and releases it in the background. */
export function LocationTracker(): null {
  const {location} = useServices();
  const isForeground = useIsForeground();
  const attempt = useAtomValue(locationAttemptAtom);
  const setUserLocation = useSetAtom(userLocationAtom);
  const reportFailure = useSetAtom(reportLocationFailureAtom);

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    return location.watchPosition({
      onFix: fix => setUserLocation({status: 'located', fix}),
      onFailure: reportFailure,
    });
  }, [location, isForeground, attempt, setUserLocation, reportFailure]);

  return null;
}
