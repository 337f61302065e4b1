import type {Notification} from '@/api/generated';
import type {PushService} from '@/services/PushService';

import {getDeviceState} from '../deviceStore';

const channel = new BroadcastChannel('fakePush');

/** Set by `npm run dev -- --fake-push`. */
export const IS_PUSH_FAKE = document.documentElement.dataset.push === 'fake';

/** Delivers `message` to the app in the other frame. */
export function sendFakePush(message: Notification): void {
  console.info('Fake push sent:', message.title);
  channel.postMessage(message);
}

export const fakePush: PushService = {
  register: async () => getDeviceState().areNotificationsAllowed,
  onReceive(listener) {
    const forward = (event: MessageEvent<Notification>) => listener(event.data);
    channel.addEventListener('message', forward);
    return () => channel.removeEventListener('message', forward);
  },
};
