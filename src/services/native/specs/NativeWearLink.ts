import {type TurboModule, TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  hasConnectedWatch(): Promise<boolean>;
  isWatchAppReachable(): Promise<boolean>;
  /** Resolves with whether the watch redeemed the code. */
  sendPairingCode(code: string): Promise<boolean>;
  sendUnits(units: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WearLink');
