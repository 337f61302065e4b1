import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import palettes from '@/theme/palettes.json';

import type {NotificationService} from '../NotificationService';

const ANDROID_CHANNEL = {
  id: 'community',
  name: 'High-fives and ranks',
  importance: AndroidImportance.DEFAULT,
};

/** Android renders a notification as HTML, and its text holds users' names. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

/** Call this as the bundle loads: Android may deliver a tap before any component mounts. */
export function createNotificationService(): NotificationService {
  const listeners = new Set<(url: string) => void>();
  const reportedIds = new Set<string | undefined>();

  // The tap that launches the app is both an event and the initial notification.
  function reportPress(notification: Notification | undefined): void {
    const url = notification?.data?.url;
    const id = notification?.id;
    if (typeof url === 'string' && listeners.size > 0 && !reportedIds.has(id)) {
      reportedIds.add(id);
      listeners.forEach(listener => listener(url));
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async requestPermission() {
      const {authorizationStatus} = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },

    async displayNotification({id, title, body, url}) {
      const channelId = await notifee.createChannel(ANDROID_CHANNEL);
      await notifee.displayNotification({
        id,
        title: escapeText(title),
        body: escapeText(body),
        data: {url},
        android: {
          channelId,
          smallIcon: 'ic_notification',
          color: palettes.light.primary,
          pressAction: {id: 'default'},
        },
      });
    },

    onPress(listener) {
      listeners.add(listener);
      notifee
        .getInitialNotification()
        .then(initial => reportPress(initial?.notification));
      return () => listeners.delete(listener);
    },
  };
}
