import {REQUEST_TIMEOUT_MS} from '@/api/createApiClient';
import {getMe, getRestroom} from '@/api/generated';
import {classifyFailure} from '@/api/requestFailure';
import {savedProfileAtom} from '@/atoms/sessionAtoms';

import {USER_ID} from '@test/builders';
import {HeadlessApp} from '@test/sync/HeadlessApp';

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await HeadlessApp.createSignedIn();
});
afterEach(() => jest.useRealTimers());

const getOptions = () => ({
  client: app.dependencies.apiClient,
  throwOnError: true,
});
const readMe = () => getMe(getOptions());
const readDetail = () =>
  getRestroom({...getOptions(), path: {id: app.restroom.id}});
const getUserId = () => app.dependencies.sessionManager.getSignedInUserId();

describe('tokens', () => {
  test('are kept out of ordinary storage', async () => {
    await readMe();

    const {accessToken} = app.server.requests[0];
    expect([...app.services.secureStorage.items.values()].join()).toContain(
      accessToken,
    );
    expect([...app.services.storage.items.values()].join()).not.toContain(
      accessToken,
    );
  });

  test('are refreshed once for concurrent requests', async () => {
    app.authority.expireAccessTokens();

    await Promise.all([readMe(), readMe(), readDetail()]);

    expect(app.server.getRequests('refreshTokens')).toHaveLength(1);
  });

  test('are not refreshed again for a late 401 on the previous token', async () => {
    app.authority.expireAccessTokens();
    app.server.hang('getRestroom', {times: 1});
    const slowRead = readDetail();
    await readMe();

    app.server.restore();
    await slowRead;

    expect(app.server.getRequests('refreshTokens')).toHaveLength(1);
  });

  test('survive a restart after a refresh', async () => {
    app.authority.expireAccessTokens();
    await readMe();

    app.restart();
    await readMe();

    expect(app.server.getRequests('refreshTokens')).toHaveLength(1);
  });

  test('are not stored by a refresh that finishes after sign-out', async () => {
    app.authority.expireAccessTokens();
    app.server.hang('refreshTokens');
    const read = readDetail();
    await jest.advanceTimersByTimeAsync(0);

    await app.dependencies.sessionManager.endSession();
    app.server.restore();
    await read;

    expect(app.services.secureStorage.items.size).toBe(0);
  });

  test('are ignored when they outlive a reinstall', async () => {
    app.services.storage.items.clear();
    app.restart();

    await readDetail();

    expect(app.server.requests).toMatchObject([{accessToken: null}]);
  });
});

describe('a public read succeeds', () => {
  test.each([
    ['the session has ended', () => app.authority.revokeSessions()],
    [
      'the refresh fails',
      () => {
        app.authority.expireAccessTokens();
        app.server.fail('refreshTokens');
      },
    ],
    [
      'secure storage is locked',
      () => {
        jest
          .spyOn(app.services.secureStorage, 'getItem')
          .mockRejectedValue(new Error('locked'));
        app.restart();
      },
    ],
  ])('when %s', async (_name, breakSession) => {
    breakSession();

    const {data} = await readDetail();

    expect(data.id).toBe(app.restroom.id);
  });
});

describe('the session', () => {
  test('is known at launch without a connection', () => {
    app.server.setReachable(false);

    app.restart();

    expect(getUserId()).toBe(USER_ID);
  });

  test.each(['fail', 'disconnect', 'loseReply'])(
    'outlasts the refresh fault %s',
    async fault => {
      app.authority.expireAccessTokens();
      app.server[fault]('refreshTokens');

      const error = await readMe().catch(reason => reason);

      expect(classifyFailure(error)).toBe('noConnection');
      expect(getUserId()).toBe(USER_ID);
    },
  );

  test.each([
    ['the refresh token is refused', () => app.authority.revokeSessions()],
    [
      'a new access token is refused',
      () => app.server.fail('getMe', {status: 401, code: 'unauthorized'}),
    ],
    [
      'the tokens are missing',
      () => {
        app.services.secureStorage.items.clear();
        app.restart();
      },
    ],
  ])('expires when %s', async (_name, breakSession) => {
    breakSession();

    await expect(readMe()).rejects.toThrow('401');

    expect(getUserId()).toBeNull();
  });

  test('erases the saved profile when it expires', async () => {
    app.authority.revokeSessions();

    await expect(readMe()).rejects.toThrow('401');

    expect(app.dependencies.store.get(savedProfileAtom)).toBeNull();
  });

  test('ends on this device without waiting for the server', async () => {
    app.server.hang('signOut');

    await app.dependencies.sessionManager.endSession();

    expect(getUserId()).toBeNull();
    expect(app.dependencies.store.get(savedProfileAtom)).toBeNull();
  });

  test('is revoked on the server at sign-out', async () => {
    await app.dependencies.sessionManager.endSession();
    await jest.advanceTimersByTimeAsync(0);

    expect(app.server.getRequests('signOut')).toHaveLength(1);
  });
});

test('times a request out after 15 seconds', async () => {
  app.server.hang('getMe');

  const errorPromise = readMe().catch(reason => reason);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(classifyFailure(await errorPromise)).toBe('timeout');
});
