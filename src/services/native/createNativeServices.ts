import axios from 'axios';

import type {Services} from '../Services';
import {NativeSignInWebView} from './NativeSignInWebView';
import {readApiUrl} from './apiUrl';
import {documentPicker} from './documentPicker';
import {links} from './links';
import {readLocale} from './locale';
import {createLocationService} from './location';
import {NativeMapView} from './map/NativeMapView';
import {createNetworkService} from './network';
import {createNotificationService} from './notifications';
import {secureStorage} from './secureStorage';
import {createStorage} from './storage';
import {watchLink} from './watchLink';

export function createNativeServices(): Services {
  return {
    apiUrl: readApiUrl(),
    httpAdapter: axios.getAdapter('xhr'),
    createWebSocket: url => new WebSocket(url),
    storage: createStorage(),
    secureStorage,
    location: createLocationService(),
    network: createNetworkService(),
    links,
    locale: readLocale(),
    notifications: createNotificationService(),
    documentPicker,
    watchLink,
    MapView: NativeMapView,
    SignInWebView: NativeSignInWebView,
  };
}
