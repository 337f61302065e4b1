import type {TokenPair} from '@/api/generated';
import type {Coordinates, LocationFailure} from '@/services/LocationService';
import type {LocalNotification} from '@/services/NotificationService';
import type {WatchLinkStatus} from '@/services/WatchLinkService';

export type LocationAccess =
  | 'granted'
  | 'approximate'
  /** Permitted, but no fix arrives. */
  | 'pending'
  | LocationFailure;

/** The simulated phone, shared by the stand-ins, the panel and the e2e tests. */
export interface DeviceState {
  position: Coordinates;
  locationAccess: LocationAccess;
  isAirplaneMode: boolean;
  areNotificationsAllowed: boolean;
  hasMapsApp: boolean;
  /** Read at launch. */
  fontScale: number;
  watchStatus: WatchLinkStatus;
  lastOpenedLink: string | null;
  notifications: LocalNotification[];
  /** What the simulated watch received for its pairing code. */
  watchTokens: TokenPair | null;
}

export const DEVICE_STATE_KEY = 'device';
export const SECURE_STORAGE_PREFIX = 'keychain:';
export const APP_STORAGE_PREFIX = 'app:';

export const DEFAULT_DEVICE_STATE: DeviceState = {
  position: {lat: 60.1699, lng: 24.944},
  locationAccess: 'granted',
  isAirplaneMode: false,
  areNotificationsAllowed: true,
  hasMapsApp: true,
  fontScale: 1,
  watchStatus: 'ready',
  lastOpenedLink: null,
  notifications: [],
  watchTokens: null,
};
