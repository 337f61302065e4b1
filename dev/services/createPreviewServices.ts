import type {LocaleService} from '@/services/LocaleService';
import type {Services} from '@/services/Services';

import {LeafletMapView} from '../map/LeafletMapView';
import {pickDocument} from '../system/DocumentPickerDialog';
import {IframeSignInWebView} from './IframeSignInWebView';
import {IS_PUSH_FAKE, fakePush} from './fakePush';
import {links} from './links';
import {location} from './location';
import {createWebSocket, httpAdapter, network} from './network';
import {notifications} from './notifications';
import {secureStorage, storage} from './storage';
import {watchLink} from './watchLink';

function getBrowserLocale(): LocaleService {
  const {hour12} = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    defaultUnits: navigator.language.endsWith('-US') ? 'imperial' : 'metric',
    uses24HourClock: !hour12,
  };
}

export function createPreviewServices(): Services {
  return {
    apiUrl: window.location.origin,
    httpAdapter,
    createWebSocket,
    storage,
    secureStorage,
    location,
    network,
    links,
    locale: getBrowserLocale(),
    notifications,
    documentPicker: {pickDocument},
    watchLink,
    MapView: LeafletMapView,
    SignInWebView: IframeSignInWebView,
    push: IS_PUSH_FAKE ? fakePush : undefined,
  };
}
