import {USER_ID, createId} from '@test/builders';
import {HeadlessApp} from '@test/sync/HeadlessApp';
import {
  buildNoteCreation,
  buildPinCreation,
  buildPinEdit,
} from '@test/sync/contributions';

let app;
let actionQueue;
let pinId;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await HeadlessApp.createSignedIn();
  actionQueue = app.dependencies.actionQueue;
  pinId = await app.enqueue(buildPinCreation({name: 'First'}));
  await app.enqueue(buildPinEdit(pinId, {name: 'Edited'}));
  app.server.fail('createRestroom', {
    status: 409,
    code: 'duplicate_restroom',
    times: 1,
  });
});
afterEach(() => jest.useRealTimers());

test('forgets a refused pin that the user has since deleted', async () => {
  await app.enqueue({kind: 'deleteRestroom', payload: {restroomId: pinId}});

  await app.replay();

  expect([...app.pendingActions, ...app.failedActions]).toEqual([]);
});

describe('a refused pin with an edit and a note', () => {
  beforeEach(async () => {
    await app.enqueue(buildNoteCreation(pinId, 'Clean'));
    await app.replay();
  });

  test('is one failed action with the latest fields and the note', () => {
    expect(app.failedActions).toMatchObject([
      {
        action: {payload: {fields: {name: 'Edited'}}},
        dependents: [{payload: {text: 'Clean'}}],
      },
    ]);
    expect(app.pendingActions).toEqual([]);
  });

  test('is resent with its note', async () => {
    actionQueue.resendFailedAction(pinId);
    await app.replay();

    expect(app.server.restrooms).toContainEqual(
      expect.objectContaining({id: pinId, name: 'Edited'}),
    );
    expect(app.server.notes).toMatchObject([{restroomId: pinId}]);
    expect(app.failedActions).toEqual([]);
  });

  test('passes its note to the restroom that is verified instead', async () => {
    const restroomId = app.restroom.id;

    actionQueue.resendFailedAction(pinId, {
      kind: 'verifyRestroom',
      payload: {restroomId, outcome: 'present'},
    });
    await app.replay();

    expect(app.server.restrooms).toHaveLength(1);
    expect(app.server.notes).toMatchObject([{restroomId}]);
  });

  test('sends its note once a form has corrected it', async () => {
    await app.openForm(pinId).submit(buildPinCreation({name: 'Corrected'}));
    await app.replay();

    expect(app.server.notes).toMatchObject([{restroomId: pinId}]);
    expect(app.failedActions).toEqual([]);
  });

  test('returns to the queue with its note when corrected offline', async () => {
    app.server.setReachable(false);

    await app.openForm(pinId).submit(buildPinCreation({name: 'Corrected'}));

    expect(app.pendingActions).toMatchObject([
      {id: pinId},
      {kind: 'createNote'},
    ]);
    expect(app.failedActions).toEqual([]);
  });

  test.each([
    ['fails', {status: 500}],
    ['is refused', {status: 422, code: 'validation_failed'}],
  ])(
    'stays as it was when a correction %s and is discarded',
    async (_name, fault) => {
      const failedActions = app.failedActions;
      const form = app.openForm(pinId);
      app.server.fail('createRestroom', fault);

      await form.submit(buildPinCreation({name: 'Corrected'}));
      form.discard();

      expect(app.failedActions).toEqual(failedActions);
      expect(app.pendingActions).toEqual([]);
    },
  );

  test('survives the deletion of another account', () => {
    actionQueue.eraseUserActions(createId());

    expect(app.failedActions).toHaveLength(1);
  });

  test('leaves no text in storage when its account is deleted', () => {
    actionQueue.eraseUserActions(USER_ID);

    expect([...app.services.storage.items.values()].join()).not.toMatch(
      /Edited|Clean/,
    );
  });
});
