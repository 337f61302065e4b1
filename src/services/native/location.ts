import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {AppState, PermissionsAndroid, Platform} from 'react-native';

import type {
  LocationFailure,
  LocationListener,
  LocationService,
} from '../LocationService';
import type {Unsubscribe} from '../Unsubscribe';

const OPTIONS = {
  enableHighAccuracy: true,
  // A stationary user must keep receiving fixes, or the last one looks outdated.
  distanceFilter: 0,
  interval: 3_000,
  maximumAge: 60_000,
  timeout: 15_000,
};

// Android's error code is the same as for no signal. iOS reports it as a denial.
const SERVICES_OFF_PATTERN =
  /FusedLocationProvider\/settings|No location provider/;

function classifyError(error: GeolocationError): LocationFailure {
  if (error.code === error.PERMISSION_DENIED) {
    return 'denied';
  }
  return SERVICES_OFF_PATTERN.test(error.message)
    ? 'servicesOff'
    : 'unavailable';
}

function startWatch(listener: LocationListener): Unsubscribe {
  const watchId = Geolocation.watchPosition(
    position => reportFix(listener, position),
    error => listener.onFailure(classifyError(error)),
    OPTIONS,
  );
  return () => Geolocation.clearWatch(watchId);
}

function reportFix(
  listener: LocationListener,
  {coords, timestamp}: GeolocationResponse,
): void {
  listener.onFix({
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    timestamp,
  });
}

function createIosLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
  });
  return {
    watchPosition(listener) {
      let isActive = true;
      // A watch reports a denial only as it happens; a single request also reports an earlier one.
      Geolocation.getCurrentPosition(
        () => {},
        error => {
          if (isActive && error.code !== error.TIMEOUT) {
            listener.onFailure(classifyError(error));
          }
        },
        OPTIONS,
      );
      const stopWatch = startWatch(listener);
      return () => {
        isActive = false;
        stopWatch();
      };
    },
  };
}

/**
 * A watch that finds location switched off never resumes, and switching it on
 * in Quick Settings changes the window's focus but not the app's state.
 */
function startResumingWatch(listener: LocationListener): Unsubscribe {
  let areServicesOff = false;
  const recordingListener: LocationListener = {
    onFix: listener.onFix,
    onFailure(failure) {
      areServicesOff = failure === 'servicesOff';
      listener.onFailure(failure);
    },
  };
  let stopWatch = startWatch(recordingListener);
  const subscription = AppState.addEventListener('focus', () => {
    if (areServicesOff) {
      areServicesOff = false;
      stopWatch();
      stopWatch = startWatch(recordingListener);
    }
  });
  return () => {
    subscription.remove();
    stopWatch();
  };
}

function createAndroidLocationService(): LocationService {
  const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} =
    PermissionsAndroid.PERMISSIONS;
  let prompt: Promise<unknown> | undefined;

  // The library's default provider gives no fix with approximate permission,
  // and its own prompt would reappear on every return to the foreground.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
  });

  async function obtainPermission(): Promise<boolean> {
    if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) {
      return true;
    }
    prompt ??= PermissionsAndroid.requestMultiple([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
    await prompt;
    return PermissionsAndroid.check(ACCESS_COARSE_LOCATION);
  }

  return {
    watchPosition(listener) {
      let isActive = true;
      let stopWatch: Unsubscribe | undefined;
      obtainPermission().then(isGranted => {
        if (isActive && isGranted) {
          stopWatch = startResumingWatch(listener);
        } else if (isActive) {
          listener.onFailure('denied');
        }
      });
      return () => {
        isActive = false;
        stopWatch?.();
      };
    },
  };
}

export function createLocationService(): LocationService {
  return Platform.OS === 'ios'
    ? createIosLocationService()
    : createAndroidLocationService();
}
