import {useActionReplay} from './useActionReplay';
import {useLiveUpdates} from './useLiveUpdates';
import {useNotificationNavigation} from './useNotificationNavigation';
import {usePromotionNavigation} from './usePromotionNavigation';
import {usePushNotifications} from './usePushNotifications';
import {useQueryLifecycle} from './useQueryLifecycle';

/** Runs the work that belongs to no screen. Mount it once, inside the navigation container. */
export function BackgroundSync(): null {
  useQueryLifecycle();
  useActionReplay();
  usePushNotifications();
  useLiveUpdates();
  useNotificationNavigation();
  usePromotionNavigation();
  return null;
}
