import {useEffect} from 'react';

import type {Notification} from '@/api/generated';
import {usePushService} from '@/hooks/usePushService';
import {useToast} from '@/hooks/useToast';
import {useServices} from '@/services/ServicesContext';

function getNotificationUrl({restroomId}: Notification): string {
  return restroomId === null
    ? 'loopin://profile'
    : `loopin://restrooms/${restroomId}`;
}

/** Displays each push message as a notification, or as a toast without permission. */
export function usePushNotifications(): void {
  const push = usePushService();
  const {notifications} = useServices();
  const showToast = useToast();

  useEffect(
    () =>
      push.onReceive(async message => {
        const {id, title, body} = message;
        if (await push.register()) {
          const url = getNotificationUrl(message);
          await notifications.displayNotification({id, title, body, url});
        } else {
          showToast(`${title}. ${body}`, 'points');
        }
      }),
    [push, notifications, showToast],
  );
}
