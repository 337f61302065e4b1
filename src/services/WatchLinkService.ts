import type {DistanceUnits} from './LocaleService';

export type WatchLinkStatus = 'noWatch' | 'appNotInstalled' | 'ready';

export interface WatchLinkService {
  getStatus(): Promise<WatchLinkStatus>;
  /** Rejects when the code cannot be handed to the watch. */
  sendPairingCode(code: string, units: DistanceUnits): Promise<void>;
  /** Delivered when a watch is next reachable; does nothing without one. */
  sendUnits(units: DistanceUnits): Promise<void>;
}
