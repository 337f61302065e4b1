import type {Unsubscribe} from './Unsubscribe';

export interface NetworkService {
  /** Calls `listener` with the current state, then after each change. */
  watchConnection(listener: (isConnected: boolean) => void): Unsubscribe;
}
