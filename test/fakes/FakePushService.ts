import type {Notification} from '@/api/generated';
import type {PushService} from '@/services/PushService';

import {Emitter} from './Emitter';

export class FakePushService implements PushService {
  private readonly emitter = new Emitter<Notification>();
  readonly sentMessages: Notification[] = [];
  readonly onReceive = this.emitter.subscribe;
  isRefusing = false;

  async register(): Promise<boolean> {
    return !this.isRefusing;
  }

  send(message: Notification): void {
    this.sentMessages.push(message);
    if (!this.isRefusing) {
      this.emitter.emit(message);
    }
  }
}
