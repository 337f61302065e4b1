import type {AxiosAdapter} from 'axios';
import type {ComponentType} from 'react';

import type {DocumentPickerService} from './DocumentPickerService';
import type {LinkService} from './LinkService';
import type {LocaleService} from './LocaleService';
import type {LocationService} from './LocationService';
import type {MapViewProps} from './MapView';
import type {NetworkService} from './NetworkService';
import type {NotificationService} from './NotificationService';
import type {PushService} from './PushService';
import type {SignInWebViewProps} from './SignInWebView';
import type {KeyValueStorage, SecureStorage} from './Storage';
import type {WatchLinkService} from './WatchLinkService';

/** Everything that the app needs from the device. An entry point supplies it. */
export interface Services {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  createWebSocket: (url: string) => WebSocket;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  location: LocationService;
  network: NetworkService;
  links: LinkService;
  locale: LocaleService;
  notifications: NotificationService;
  documentPicker: DocumentPickerService;
  watchLink: WatchLinkService;
  MapView: ComponentType<MapViewProps>;
  SignInWebView: ComponentType<SignInWebViewProps>;
  /** Replaces the push service that the app builds over `/events`. */
  push?: PushService;
}
