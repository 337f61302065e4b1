import NetInfo from '@react-native-community/netinfo';

import type {NetworkService} from '../NetworkService';

export function createNetworkService(): NetworkService {
  // By default NetInfo polls a Google address on iOS to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    watchConnection: listener =>
      // An unknown state is null, and is worth a request.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
