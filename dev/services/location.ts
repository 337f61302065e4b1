import type {
  LocationListener,
  LocationService,
} from '@/services/LocationService';

import {getDeviceState, watchDeviceState} from '../deviceStore';

const FIX_INTERVAL_MS = 30_000;
const ACCURACY_METERS = {granted: 8, approximate: 3000};

function reportPosition(listener: LocationListener) {
  const {position, locationAccess} = getDeviceState();
  if (locationAccess === 'granted' || locationAccess === 'approximate') {
    listener.onFix({
      ...position,
      accuracyMeters: ACCURACY_METERS[locationAccess],
      timestamp: Date.now(),
    });
  } else if (locationAccess !== 'pending') {
    listener.onFailure(locationAccess);
  }
}

export const location: LocationService = {
  watchPosition(listener) {
    const report = () => reportPosition(listener);
    const firstFixTimer = setTimeout(report, 0);
    const fixTimer = setInterval(report, FIX_INTERVAL_MS);
    const unsubscribe = watchDeviceState(
      state => [state.position, state.locationAccess],
      report,
    );
    return () => {
      clearTimeout(firstFixTimer);
      clearInterval(fixTimer);
      unsubscribe();
    };
  },
};
