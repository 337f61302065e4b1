import type {NetworkService} from '@/services/NetworkService';
import type {Unsubscribe} from '@/services/Unsubscribe';

import {Emitter} from './Emitter';

export class FakeNetworkService implements NetworkService {
  private readonly emitter = new Emitter<boolean>();
  private isConnected = true;

  watchConnection(listener: (isConnected: boolean) => void): Unsubscribe {
    listener(this.isConnected);
    return this.emitter.subscribe(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.emitter.emit(isConnected);
  }
}
