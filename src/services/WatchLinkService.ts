import type {DistanceUnits} from './LocaleService';

export type WatchLinkStatus = 'noWatch' | 'appNotInstalled' | 'ready';

export interface WatchLinkService {
  getStatus(): Promise<WatchLinkStatus>;
  /** Resolves once the watch has redeemed `code`; rejects if it is unreachable or fails to. */
  sendPairingCode(code: string, units: DistanceUnits): Promise<void>;
  /** Delivered when a watch is next reachable; does nothing without one. */
  sendUnits(units: DistanceUnits): Promise<void>;
}
