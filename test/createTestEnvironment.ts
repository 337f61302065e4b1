import type {Me} from '@/api/generated';

import {USER_POSITION, buildMe} from './builders';
import {createStoredSession} from './createStoredSession';
import {FakeServer, buildTokenPair} from './fakeServer';
import type {InitialLocation} from './fakes/FakeLocationService';
import {createFakeServices} from './fakes/createFakeServices';

export interface TestEnvironmentOptions extends Partial<
  Pick<FakeServer, 'restrooms' | 'notes' | 'stories'>
> {
  /** The account on the server. Passing it signs the user in by default. */
  me?: Partial<Me>;
  isSignedIn?: boolean;
  location?: InitialLocation;
  isOnline?: boolean;
}

export type TestEnvironment = ReturnType<typeof createTestEnvironment>;

const servers: FakeServer[] = [];

// A held request would keep its timeout, and so the process, running.
afterEach(() => servers.splice(0).forEach(server => server.restore()));

/** Creates a phone and a server that outlive any one launch of the app. */
export function createTestEnvironment({
  restrooms = [],
  notes = [],
  stories = [],
  me,
  isSignedIn = me !== undefined,
  location = USER_POSITION,
  isOnline = true,
}: TestEnvironmentOptions = {}) {
  const server = new FakeServer();
  servers.push(server);
  server.me = buildMe(me);
  server.restrooms = restrooms.map(restroom => ({...restroom}));
  server.notes = [...notes];
  server.stories = [...stories];
  const services = createFakeServices(server, location);

  if (isSignedIn) {
    const session = createStoredSession(
      buildTokenPair(server.me.id),
      server.me,
    );
    for (const name of ['storage', 'secureStorage'] as const) {
      Object.entries(session[name]).forEach(([key, value]) =>
        services[name].items.set(key, value),
      );
    }
  }

  function setOnline(isConnected: boolean) {
    server.setReachable(isConnected);
    services.network.setConnected(isConnected);
  }
  setOnline(isOnline);

  return {server, services, setOnline};
}
