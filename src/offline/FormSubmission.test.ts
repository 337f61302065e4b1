import {REQUEST_TIMEOUT_MS} from '@/api/createApiClient';

import {FakeApiError} from '@test/fakeServer';
import {HeadlessApp} from '@test/sync/HeadlessApp';
import {buildNoteCreation} from '@test/sync/contributions';

const HOUR_MS = 3_600_000;

let app;
let form;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await HeadlessApp.createSignedIn();
  form = app.openForm();
});
afterEach(() => jest.useRealTimers());

const submitNote = text =>
  form.submit(buildNoteCreation(app.restroom.id, text));
const listSentTexts = () => app.server.notes.map(({text}) => text);

function failOnceAfterCommit() {
  let hasFailed = false;
  app.server.override('createNote', (_request, next) => {
    const response = next();
    if (hasFailed) {
      return response;
    }
    hasFailed = true;
    throw new FakeApiError(502, 'internal_error');
  });
}

test('resolves to sent with the id of the record', async () => {
  const result = await submitNote('Clean');

  expect(result).toMatchObject({
    status: 'sent',
    recordId: app.server.notes[0].id,
  });
});

test('stores the action before any request is made', async () => {
  submitNote('Clean');

  app.restart();
  await app.replay();

  expect(listSentTexts()).toEqual(['Clean']);
});

test('resolves to queued without a connection', async () => {
  app.server.setReachable(false);

  expect(await submitNote('Clean')).toMatchObject({status: 'queued'});
});

test('resolves to queued at the timeout, without waiting for the health check', async () => {
  app.server.hang('*');

  const resultPromise = submitNote('Clean');
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await resultPromise).toMatchObject({status: 'queued'});
});

test('resolves to queued behind an action that is backing off', async () => {
  await app.enqueue(buildNoteCreation(app.restroom.id, 'Earlier'));
  app.server.fail('createNote', {times: 1});
  await app.replay();

  expect(await submitNote('Later')).toMatchObject({status: 'queued'});
  expect(listSentTexts()).toEqual([]);
});

test('resolves to failed when the action cannot be stored', async () => {
  jest.spyOn(app.services.storage, 'setItem').mockImplementation(() => {
    throw new Error('disk full');
  });

  expect(await submitNote('Clean')).toMatchObject({status: 'failed'});
});

test('hands a refusal to the form and keeps no copy', async () => {
  app.server.fail('createNote', {status: 429, code: 'rate_limited'});

  const result = await submitNote('Clean');

  expect(result).toMatchObject({
    status: 'refused',
    error: {code: 'rate_limited'},
  });
  expect([...app.pendingActions, ...app.failedActions]).toEqual([]);
});

test('makes one record of a double tap', async () => {
  await Promise.all([submitNote('Clean'), submitNote('Clean')]);

  expect(listSentTexts()).toEqual(['Clean']);
});

test('makes a new record of a submission after a success', async () => {
  await submitNote('First');
  await submitNote('Second');

  expect(listSentTexts()).toEqual(['Second', 'First']);
});

describe('after a server error', () => {
  test('makes no attempt while the form offers Retry', async () => {
    app.server.fail('createNote');

    const result = await submitNote('Clean');
    await app.replay();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(result.status).toBe('failed');
    expect(app.server.getRequests('createNote')).toHaveLength(1);
  });

  test('updates the committed record on an edited retry', async () => {
    failOnceAfterCommit();
    await submitNote('Claen');

    await submitNote('Clean');

    expect(listSentTexts()).toEqual(['Clean']);
  });

  test.each([
    ['the same id for the same outcome', 'gone', 1],
    ['a new id for another outcome', 'present', 2],
  ])(
    'retries a verification with %s',
    async (_name, outcome, expectedIdCount) => {
      const restroomId = app.restroom.id;
      app.server.fail('verifyRestroom', {times: 1});
      await form.submit({
        kind: 'verifyRestroom',
        payload: {restroomId, outcome: 'gone'},
      });

      await form.submit({
        kind: 'verifyRestroom',
        payload: {restroomId, outcome},
      });

      const ids = app.server
        .getRequests('verifyRestroom')
        .map(({body}) => body.id);
      expect(new Set(ids).size).toBe(expectedIdCount);
      expect(app.pendingActions).toEqual([]);
    },
  );

  test('deletes the committed record on discard', async () => {
    failOnceAfterCommit();
    await submitNote('Clean');

    form.discard();
    await app.replay();

    expect(listSentTexts()).toEqual([]);
    expect(app.pendingActions).toEqual([]);
  });

  test('shows no toast for the deletion that a discard causes', async () => {
    failOnceAfterCommit();
    await submitNote('Clean');

    form.discard();
    await app.replay();

    expect(app.toastMessages).toEqual([]);
  });

  test.each([
    ['the form closes without a discard', () => form.release()],
    ['the app is killed', () => app.restart()],
  ])('replays the action when %s', async (_name, leaveForm) => {
    app.server.fail('createNote', {times: 1});
    await submitNote('Clean');

    leaveForm();
    await app.replay();

    expect(listSentTexts()).toEqual(['Clean']);
  });
});
