import type {Notification} from '@/api/generated';

import type {Unsubscribe} from './Unsubscribe';

export interface PushService {
  /** Resolves to whether the device will display messages. */
  register(): Promise<boolean>;
  onReceive(listener: (message: Notification) => void): Unsubscribe;
}
