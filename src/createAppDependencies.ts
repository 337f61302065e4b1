import type {QueryClient} from '@tanstack/react-query';
import {createStore} from 'jotai';

import {addTokenInterceptors} from './api/addTokenInterceptors';
import {type ApiClient, createApiClient} from './api/createApiClient';
import {createQueryClient} from './api/createQueryClient';
import type {Store} from './atoms/Store';
import {storageAtom} from './atoms/createPersistedAtom';
import {createReplayListener} from './background/createReplayListener';
import {EventsClient} from './events/EventsClient';
import {createPushService} from './events/createPushService';
import {ActionQueue} from './offline/ActionQueue';
import {ReplayWorker} from './offline/ReplayWorker';
import {SessionManager} from './offline/SessionManager';
import type {PushService} from './services/PushService';
import type {Services} from './services/Services';

export interface AppDependencies {
  services: Services;
  store: Store;
  queryClient: QueryClient;
  apiClient: ApiClient;
  /** Never sends or refreshes the session's tokens. */
  guestClient: ApiClient;
  sessionManager: SessionManager;
  replayWorker: ReplayWorker;
  actionQueue: ActionQueue;
  eventsClient: EventsClient;
  push: PushService;
}

/** Starts no request, socket or timer; `BackgroundSync` does. */
export function createAppDependencies(services: Services): AppDependencies {
  const store = createStore();
  store.set(storageAtom, services.storage);
  const queryClient = createQueryClient();

  const guestClient = createApiClient(services);
  const sessionManager = new SessionManager(
    store,
    services.secureStorage,
    guestClient,
  );
  const apiClient = createApiClient(services);
  addTokenInterceptors(apiClient.instance, sessionManager);

  const eventsClient = new EventsClient(services, sessionManager);
  const push =
    services.push ??
    createPushService(store, eventsClient, services.notifications);

  const replayWorker = new ReplayWorker(
    store,
    apiClient,
    createReplayListener(store, queryClient, push),
  );
  const actionQueue = new ActionQueue(store, replayWorker);

  return {
    services,
    store,
    queryClient,
    apiClient,
    guestClient,
    sessionManager,
    replayWorker,
    actionQueue,
    eventsClient,
    push,
  };
}
