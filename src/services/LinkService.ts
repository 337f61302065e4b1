export interface LinkService {
  /** Selects the directions links that this device understands. */
  mapsProvider: 'apple' | 'google';
  /** Resolves to false when no installed app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  openAppSettings(): Promise<void>;
  /** Opens the device-wide location switch, where the platform allows it. */
  openLocationSettings(): Promise<void>;
}
