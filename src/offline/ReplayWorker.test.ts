import {REQUEST_TIMEOUT_MS} from '@/api/createApiClient';

import {USER_ID, createId} from '@test/builders';
import {HeadlessApp} from '@test/sync/HeadlessApp';
import {
  buildNoteCreation,
  buildPinCreation,
  buildPinEdit,
} from '@test/sync/contributions';

import {MAX_ATTEMPT_COUNT} from './ReplayWorker';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await HeadlessApp.createSignedIn();
});
afterEach(() => jest.useRealTimers());

const enqueueNote = text =>
  app.enqueue(buildNoteCreation(app.restroom.id, text));
const listSentTexts = () => app.server.notes.map(({text}) => text).reverse();

describe('replay', () => {
  test('sends actions in the order in which they were made', async () => {
    await enqueueNote('first');
    await enqueueNote('second');
    await enqueueNote('third');

    await app.replay();

    expect(listSentTexts()).toEqual(['first', 'second', 'third']);
  });

  test('sends each action once when several triggers coincide', async () => {
    await enqueueNote('once');

    await Promise.all([app.replay(), app.replay(), app.replay()]);

    expect(app.server.getRequests('createNote')).toHaveLength(1);
  });

  test('creates one record when the reply is lost', async () => {
    app.server.loseReply('createNote', {times: 1});
    await app.openForm().submit(buildNoteCreation(app.restroom.id, 'once'));

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(app.server.getRequests('createNote')).toHaveLength(2);
    expect(listSentTexts()).toEqual(['once']);
    expect(app.pendingActions).toEqual([]);
  });

  test('sends a pin, its edits and its note after a restart', async () => {
    const pinId = await app.enqueue(buildPinCreation({name: 'First'}));
    await app.enqueue(buildPinEdit(pinId, {name: 'Second'}));
    await app.enqueue(buildPinEdit(pinId, {name: 'Third'}));
    await app.enqueue(buildNoteCreation(pinId, 'Clean'));

    app.restart();
    await app.replay();

    expect(app.server.restrooms).toMatchObject([
      {id: app.restroom.id},
      {id: pinId, name: 'Third'},
    ]);
    expect(app.server.notes).toMatchObject([
      {restroomId: pinId, text: 'Clean'},
    ]);
  });

  test('reports the points of a whole replay in one toast', async () => {
    app.server.override('createNote', (_request, next) => ({
      ...next(),
      pointsAwarded: 2,
    }));
    await enqueueNote('first');
    await enqueueNote('second');

    await app.replay();

    expect(app.toastMessages).toEqual(['2 changes sent · +4 points']);
  });

  test.each([
    ['the time spent in the queue', HOUR_MS, 3600],
    ['zero after the clock was set back', -HOUR_MS, 0],
  ])(
    'sends %s as the age of a verification',
    async (_name, offsetMs, expectedAge) => {
      await app.enqueue({
        kind: 'verifyRestroom',
        payload: {restroomId: app.restroom.id, outcome: 'gone'},
      });
      jest.setSystemTime(Date.now() + offsetMs);

      await app.replay();

      expect(app.server.getRequests('verifyRestroom')[0].body.ageSeconds).toBe(
        expectedAge,
      );
    },
  );

  test('treats the deletion of a missing record as done', async () => {
    app.server.fail('deleteNote', {status: 404, code: 'not_found'});
    await app.enqueue({
      kind: 'deleteNote',
      payload: {restroomId: app.restroom.id, noteId: createId()},
    });

    await app.replay();

    expect([...app.pendingActions, ...app.failedActions]).toEqual([]);
  });
});

describe('attempts', () => {
  test.each([
    ['offline', () => app.server.setReachable(false)],
    ['of server errors', () => app.server.fail('*', {status: 503})],
    ['of timeouts', () => app.server.hang('*')],
  ])('uses none during an hour %s', async (_name, startOutage) => {
    await enqueueNote('kept');
    startOutage();

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(app.pendingActions).toMatchObject([{attempts: 0}]);
  });

  test('resumes by itself when an outage ends', async () => {
    await enqueueNote('kept');
    app.server.fail('*', {status: 503});
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    app.server.restore();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(listSentTexts()).toEqual(['kept']);
  });

  test('counts a timeout on a healthy server', async () => {
    await enqueueNote('slow');
    app.server.hang('createNote');

    app.replay();
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(app.pendingActions).toMatchObject([{attempts: 1}]);
  });

  test('does not let other triggers shorten the backoff', async () => {
    await enqueueNote('failing');
    app.server.fail('createNote');

    await app.replay();
    await app.replay();

    expect(app.server.getRequests('createNote')).toHaveLength(1);
  });

  test('keeps its count across a restart', async () => {
    await enqueueNote('failing');
    app.server.fail('createNote');
    await app.replay();

    app.restart();
    await app.replay();

    expect(app.pendingActions).toMatchObject([{attempts: 2}]);
  });

  test('sends an action that fails one time fewer than the limit', async () => {
    await enqueueNote('late');
    app.server.fail('createNote', {times: MAX_ATTEMPT_COUNT - 1});

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(listSentTexts()).toEqual(['late']);
  });

  describe('after five failures on a healthy server', () => {
    beforeEach(async () => {
      await enqueueNote('dropped');
      await enqueueNote('later');
      app.server.fail('createNote', {times: MAX_ATTEMPT_COUNT});
      await jest.advanceTimersByTimeAsync(MINUTE_MS);
    });

    test('keeps the text among the failed actions', () => {
      expect(app.failedActions).toMatchObject([
        {action: {payload: {text: 'dropped'}}, refusal: null},
      ]);
    });

    test('tells the user', () => {
      expect(app.toastMessages).toContain(
        '1 change couldn’t be sent. See “Not sent” in your profile.',
      );
    });

    test('goes on with later actions', () => {
      expect(listSentTexts()).toEqual(['later']);
    });
  });

  test('does not retry a refusal', async () => {
    await enqueueNote('refused');
    app.server.fail('createNote', {status: 429, code: 'rate_limited'});

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(app.server.getRequests('createNote')).toHaveLength(1);
    expect(app.failedActions).toMatchObject([
      {refusal: {code: 'rate_limited'}},
    ]);
  });
});

describe('accounts', () => {
  test('refreshes an access token that expired while actions waited', async () => {
    await enqueueNote('first');
    await enqueueNote('second');
    app.authority.expireAccessTokens();

    await app.replay();

    expect(listSentTexts()).toEqual(['first', 'second']);
    expect(app.server.getRequests('refreshTokens')).toHaveLength(1);
  });

  test('waits for sign-in once the session has ended', async () => {
    await enqueueNote('kept');
    app.authority.revokeSessions();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(app.pendingActions).toMatchObject([{attempts: 0}]);

    await app.signIn(USER_ID);
    await app.replay();

    expect(listSentTexts()).toEqual(['kept']);
  });

  test('keeps an action pending when the refresh is rate limited', async () => {
    await enqueueNote('kept');
    app.authority.expireAccessTokens();
    app.server.fail('refreshTokens', {status: 429, code: 'rate_limited'});

    await app.replay();

    expect(app.pendingActions).toMatchObject([{attempts: 0}]);
  });

  test('neither sends nor shows the actions of another account', async () => {
    await enqueueNote('private');
    await app.dependencies.sessionManager.endSession();

    await app.signIn(createId());
    await app.replay();

    expect(app.server.getRequests('createNote')).toEqual([]);
    expect(app.pendingActions).toEqual([]);
  });

  test('does not retry a request in flight under the next account', async () => {
    await enqueueNote('private');
    app.authority.expireAccessTokens();
    app.server.hang('createNote');
    const replay = app.replay();
    await jest.advanceTimersByTimeAsync(0);

    await app.signIn(createId());
    app.server.restore();
    await replay;

    expect(app.server.notes).toEqual([]);
  });

  test('sends the actions of an account when it signs in again', async () => {
    await enqueueNote('kept');
    await app.dependencies.sessionManager.endSession();

    await app.signIn(USER_ID);
    await app.replay();

    expect(listSentTexts()).toEqual(['kept']);
  });
});
