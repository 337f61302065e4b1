import {Platform, View} from 'react-native';

import type {PickedDocument} from '@/services/DocumentPickerService';
import type {LinkService} from '@/services/LinkService';
import type {LocaleService} from '@/services/LocaleService';
import type {PushService} from '@/services/PushService';
import type {Services} from '@/services/Services';
import type {SignInWebViewProps} from '@/services/SignInWebView';
import type {WatchLinkStatus} from '@/services/WatchLinkService';

import type {FakeServer} from '../fakeServer';
import {Emitter} from './Emitter';
import {FakeLocationService, type InitialLocation} from './FakeLocationService';
import {FakeMapView} from './FakeMapView';
import {FakeNetworkService} from './FakeNetworkService';
import {createMemorySecureStorage, createMemoryStorage} from './memoryStorage';

function FakeSignInWebView(props: SignInWebViewProps) {
  return <View testID="sign-in-web-view" {...props} />;
}

export function createFakeServices(
  server: FakeServer,
  initialLocation: InitialLocation,
) {
  const notificationPresses = new Emitter<string>();
  return {
    apiUrl: 'https://api.example.com',
    httpAdapter: server.httpAdapter,
    createWebSocket: server.createWebSocket,
    storage: createMemoryStorage(),
    secureStorage: createMemorySecureStorage(),
    location: new FakeLocationService(initialLocation),
    network: new FakeNetworkService(),
    links: {
      mapsProvider: (Platform.OS === 'ios'
        ? 'apple'
        : 'google') as LinkService['mapsProvider'],
      openUrl: jest.fn(async (_url: string) => true),
      openAppSettings: jest.fn(async () => {}),
      openLocationSettings: jest.fn(async () => {}),
    },
    locale: {defaultUnits: 'metric', uses24HourClock: true} as LocaleService,
    notifications: {
      requestPermission: jest.fn(async () => true),
      displayNotification: jest.fn(async () => {}),
      onPress: notificationPresses.subscribe,
      emitPress: notificationPresses.emit,
    },
    documentPicker: {
      pickDocument: jest.fn(async (): Promise<PickedDocument | null> => null),
    },
    watchLink: {
      getStatus: jest.fn(async (): Promise<WatchLinkStatus> => 'ready'),
      sendPairingCode: jest.fn(async () => {}),
      sendUnits: jest.fn(async () => {}),
    },
    MapView: FakeMapView,
    SignInWebView: FakeSignInWebView,
    push: undefined as PushService | undefined,
  } satisfies Services & {notifications: {emitPress: unknown}};
}
