import {useEffect} from 'react';

import type {Notification} from '@/api/generated';
import {promotedAtAtom} from '@/atoms/promotedRankAtom';
import {useAppDependencies} from '@/hooks/useAppDependencies';
import {usePushService} from '@/hooks/usePushService';
import {useToast} from '@/hooks/useToast';
import type {
  LocalNotification,
  NotificationService,
} from '@/services/NotificationService';
import type {PushService} from '@/services/PushService';
import {useServices} from '@/services/ServicesContext';

/** A promotion message this soon after a promoting response is about the same promotion. */
const SAME_PROMOTION_WINDOW_MS = 60_000;

function getNotificationUrl({restroomId}: Notification): string {
  return restroomId === null
    ? 'loopin://profile'
    : `loopin://restrooms/${restroomId}`;
}

async function displayIfPermitted(
  push: PushService,
  notifications: NotificationService,
  notification: LocalNotification,
): Promise<boolean> {
  const isPermitted = await push.register();
  if (isPermitted) {
    await notifications.displayNotification(notification);
  }
  return isPermitted;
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
        const url = getNotificationUrl(message);
        // The message is already acknowledged, so a device error must not lose it.
        const isDisplayed = await displayIfPermitted(push, notifications, {
          id,
          title,
          body,
          url,
        }).catch(() => false);
        if (!isDisplayed) {
          showToast(`${title}. ${body}`, 'points');
        }
      }),
    [push, notifications, replayWorker, store, showToast],
  );
}
