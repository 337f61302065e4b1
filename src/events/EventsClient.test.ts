import {MAX_BACKOFF_DELAY_MS} from '@/api/getBackoffDelayMs';

import {USER_ID, USER_POSITION} from '@test/builders';
import {HeadlessApp} from '@test/sync/HeadlessApp';

const AREAS = [{...USER_POSITION, radius: 10_000}];

let app;
let client;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await HeadlessApp.createSignedIn();
  client = app.dependencies.eventsClient;
});
afterEach(() => jest.useRealTimers());

const getSocket = () => app.server.sockets.at(-1);
const listSentTokens = () =>
  getSocket().sentMessages.flatMap(({accessToken}) => accessToken ?? []);

async function startClient(userId) {
  client.start(userId);
  await jest.advanceTimersByTimeAsync(0);
}

test('sends the token in a message and not in the URL', async () => {
  await startClient(USER_ID);

  expect(getSocket().url).toBe('wss://api.example.com/events');
  expect(listSentTokens()).toHaveLength(1);
});

test('subscribes a guest without authenticating', async () => {
  client.setAreas(AREAS);

  await startClient(null);

  expect(getSocket().sentMessages).toEqual([{type: 'subscribe', areas: AREAS}]);
});

test('subscribes again after a dropped connection', async () => {
  await startClient(null);
  client.setAreas(AREAS);

  getSocket().close();
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_DELAY_MS);

  expect(app.server.sockets).toHaveLength(2);
  expect(getSocket().sentMessages).toEqual([{type: 'subscribe', areas: AREAS}]);
});

test('asks for a refresh after a dropped connection', async () => {
  const listener = jest.fn();
  client.onMessage(listener);
  await startClient(null);

  getSocket().close();
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_DELAY_MS);

  expect(listener.mock.calls).toEqual([[{type: 'refreshNeeded'}]]);
});

test('backs off while the server is unreachable', async () => {
  app.server.setReachable(false);

  await startClient(null);
  await jest.advanceTimersByTimeAsync(10 * MAX_BACKOFF_DELAY_MS);

  expect(app.server.sockets.length).toBeGreaterThan(10);
  expect(app.server.sockets.length).toBeLessThan(20);
});

test('does not reconnect after it is stopped', async () => {
  await startClient(null);

  client.stop();
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_DELAY_MS);

  expect(app.server.sockets).toMatchObject([{isOpen: false}]);
});

test('authenticates with a new token when the server refuses the old one', async () => {
  await startClient(USER_ID);

  app.server.emit({type: 'authenticationFailed'});
  await jest.advanceTimersByTimeAsync(0);

  expect(new Set(listSentTokens()).size).toBe(2);
});

test('disconnects instead of renewing twice in a row', async () => {
  await startClient(USER_ID);
  getSocket().send = () => app.server.emit({type: 'authenticationFailed'});

  app.server.emit({type: 'authenticationFailed'});
  await jest.advanceTimersByTimeAsync(0);

  expect(app.server.getRequests('refreshTokens')).toHaveLength(1);
  expect(getSocket().isOpen).toBe(false);
});
