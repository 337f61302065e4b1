import {useEffect} from 'react';

import type {Notification} from '@/api/generated';
import {promotedAtAtom} from '@/atoms/promotedRankAtom';
import {useAppDependencies} from '@/hooks/useAppDependencies';
import {usePushService} from '@/hooks/usePushService';
import {useToast} from '@/hooks/useToast';
import {useServices} from '@/services/ServicesContext';

/** A promotion message this soon after a promoting response is about the same promotion. */
const SAME_PROMOTION_WINDOW_MS = 60_000;

function getNotificationUrl({restroomId}: Notification): string {
  return restroomId === null
    ? 'loopin://profile'
    : `loopin://restrooms/${restroomId}`;
}

/** Displays each push message as a notification, or as a toast without permission. */
export function usePushNotifications(): void {
  const push = usePushService();
  const {replayWorker, store} = useAppDependencies();
  const {notifications} = useServices();
  const showToast = useToast();

  useEffect(
    () =>
      push.onReceive(async message => {
        const {id, kind, title, body} = message;
        if (kind === 'promotion') {
          // The message can overtake the response of the action that earned it.
          await replayWorker.replayPendingActions();
          const promotedAt = store.get(promotedAtAtom) ?? -Infinity;
          if (Date.now() - promotedAt < SAME_PROMOTION_WINDOW_MS) {
            return;
          }
        }
        if (await push.register()) {
          const url = getNotificationUrl(message);
          await notifications.displayNotification({id, title, body, url});
        } else {
          showToast(`${title}. ${body}`, 'points');
        }
      }),
    [push, notifications, replayWorker, store, showToast],
  );
}
