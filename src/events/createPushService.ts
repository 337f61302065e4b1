import type {Store} from '@/atoms/Store';
import {createPersistedAtom} from '@/atoms/createPersistedAtom';
import type {NotificationService} from '@/services/NotificationService';
import type {PushService} from '@/services/PushService';

import type {EventsClient} from './EventsClient';

const MAX_REMEMBERED_ID_COUNT = 200;

/** The server repeats a message until it is acknowledged, and an acknowledgement can be lost. */
const receivedIdsAtom = createPersistedAtom<string[]>(
  'receivedNotificationIds',
  [],
);

/** Delivers each message from `/events` once, to a single listener. */
export function createPushService(
  store: Store,
  eventsClient: EventsClient,
  notifications: NotificationService,
): PushService {
  return {
    register: () => notifications.requestPermission(),
    onReceive: listener =>
      eventsClient.onMessage(message => {
        if (message.type !== 'notification') {
          return;
        }
        const {notification} = message;
        if (!store.get(receivedIdsAtom).includes(notification.id)) {
          listener(notification);
          store.set(receivedIdsAtom, ids =>
            [...ids, notification.id].slice(-MAX_REMEMBERED_ID_COUNT),
          );
        }
        eventsClient.acknowledge(notification.id);
      }),
  };
}
