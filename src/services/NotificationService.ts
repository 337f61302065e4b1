import type {Unsubscribe} from './Unsubscribe';

export interface LocalNotification {
  /** Displaying the same id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** The `loopin://` link that a tap opens. */
  url: string;
}

export interface NotificationService {
  /** Prompts if the user has not decided yet; resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  displayNotification(notification: LocalNotification): Promise<void>;
  /** Reports the `url` of each tap, including the one that launched the app. */
  onPress(listener: (url: string) => void): Unsubscribe;
}
