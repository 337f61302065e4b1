import {createApiClient} from '@/api/createApiClient';
import {createNote, getRestroom, listNearbyRestrooms} from '@/api/generated';
import {classifyFailure, getApiError} from '@/api/requestFailure';

import {USER_POSITION, buildRestroom, getPositionAt} from '../builders';
import {createTestEnvironment} from '../createTestEnvironment';
import {ROUTES} from './operations';

function setUp(restrooms = [buildRestroom()]) {
  const {server, services} = createTestEnvironment({restrooms});
  const client = createApiClient(services);
  const path = {id: restrooms[0].id};
  return {
    server,
    client,
    postNote: () => createNote({client, path, body: {text: 'Clean'}}),
  };
}

afterEach(() => jest.useRealTimers());

test('has a handler for exactly the operations in openapi.json', () => {
  const {server} = setUp();

  expect(Object.keys(server.handlers).sort()).toEqual(
    ROUTES.map(route => route.operation).sort(),
  );
});

test('lists the restrooms within the radius, nearest first', async () => {
  const restrooms = [900, 300, 2000].map(meters =>
    buildRestroom(getPositionAt(meters)),
  );
  const {client} = setUp(restrooms);

  const {data} = await listNearbyRestrooms({
    client,
    query: {...USER_POSITION, radius: 1000},
  });

  expect(data.items).toEqual([restrooms[1], restrooms[0]]);
});

test('answers an unknown id with the API error format', async () => {
  const {client} = setUp();

  const result = await getRestroom({client, path: {id: 'unknown'}});

  expect(getApiError(result).code).toBe('not_found');
});

test('a failure changes nothing and ends after the given count', async () => {
  const {server, postNote} = setUp();
  server.fail('createNote', {status: 503, times: 1});

  const statuses = [(await postNote()).status, (await postNote()).status];

  expect(statuses).toEqual([503, 201]);
  expect(server.notes).toHaveLength(1);
});

test('a lost reply still applies the request', async () => {
  const {server, postNote} = setUp();
  server.loseReply('createNote');

  const result = await postNote();

  expect(classifyFailure(result)).toBe('noConnection');
  expect(server.notes).toHaveLength(1);
});

test('a hanging request times out', async () => {
  jest.useFakeTimers();
  const {server, postNote} = setUp();
  server.hang('*');

  const pendingResult = postNote();
  await jest.runAllTimersAsync();

  expect(classifyFailure(await pendingResult)).toBe('timeout');
});
