import type {Unsubscribe} from './Unsubscribe';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationFix extends Coordinates {
  /** Kilometres wide when the user granted only approximate location. */
  accuracyMeters: number;
  /** Milliseconds since the epoch. */
  timestamp: number;
}

export type LocationFailure = 'denied' | 'servicesOff' | 'unavailable';

export interface LocationListener {
  onFix(fix: LocationFix): void;
  onFailure(failure: LocationFailure): void;
}

export interface LocationService {
  /**
   * Reports fixes until unsubscribed. The permission prompt appears at most
   * once per launch, so a new watch may start on every return to the
   * foreground; that picks up a permission changed in Settings.
   */
  watchPosition(listener: LocationListener): Unsubscribe;
}
