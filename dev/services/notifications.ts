import type {NotificationService} from '@/services/NotificationService';

import {getDeviceState, updateDeviceState} from '../deviceStore';
import {showBanner} from '../system/SystemBanner';

const pressListeners = new Set<(url: string) => void>();

export const notifications: NotificationService = {
  requestPermission: async () => getDeviceState().areNotificationsAllowed,
  async displayNotification(notification) {
    const state = getDeviceState();
    if (!state.areNotificationsAllowed) {
      return;
    }
    updateDeviceState({notifications: [...state.notifications, notification]});
    showBanner({
      ...notification,
      onPress: () =>
        pressListeners.forEach(listener => listener(notification.url)),
    });
  },
  onPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
