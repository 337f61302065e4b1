import {act, waitFor} from '@testing-library/react-native';

import {upsertKnownRestroom} from '@/offline/restroomCache';

import {
  buildMe,
  buildNote,
  buildRestroom,
  buildViewer,
  createId,
} from '@test/builders';
import {buildTokenPair} from '@test/fakeServer';
import {renderHookWithProviders} from '@test/renderWithProviders';
import {
  buildNoteCreation,
  buildPinCreation,
  buildPinEdit,
} from '@test/sync/contributions';

import {useKnownRestroom} from './useKnownRestroom';
import {useNotes} from './useNotes';
import {useRestroomDetail} from './useRestroomDetail';
import {useSendAction} from './useSendAction';

const restroom = buildRestroom({name: 'Market hall'});

/** react-query notifies its observers in a timer. */
async function actAndFlush(callback) {
  await act(async () => callback());
  await act(() => new Promise(resolve => setTimeout(resolve, 1)));
}

async function renderDetail(options) {
  const app = await renderHookWithProviders(
    () => ({
      ...useRestroomDetail(restroom.id),
      knownRestroom: useKnownRestroom(restroom.id),
      notes: useNotes(restroom.id),
      sendAction: useSendAction(),
    }),
    {isSignedIn: true, restrooms: [restroom], ...options},
  );
  await waitFor(() =>
    expect(
      app.result.current.isLoading || app.result.current.notes.isLoading,
    ).toBe(false),
  );
  return {
    ...app,
    send: contribution =>
      act(() => app.result.current.sendAction(contribution)),
  };
}

const rating = {
  kind: 'rateRestroom',
  payload: {restroomId: restroom.id, stars: 4},
};

test('falls back to the cached restroom without a connection', async () => {
  const {result, dependencies} = await renderDetail({isOnline: false});

  await actAndFlush(() => upsertKnownRestroom(dependencies.store, restroom));

  expect(result.current).toMatchObject({
    restroom: {name: 'Market hall'},
    detail: undefined,
    isRemoved: false,
  });
});

test('reports a cached pin that has been deleted and evicts it', async () => {
  const {result, server} = await renderDetail();
  expect(result.current.knownRestroom).toBeDefined();
  server.restrooms = [];

  await actAndFlush(async () => result.current.refetch());

  await waitFor(() => expect(result.current.isRemoved).toBe(true));
  expect(result.current.knownRestroom).toBeUndefined();
});

test('does not ask the server about a pin that is still pending', async () => {
  const {result, server, dependencies} = await renderDetail({restrooms: []});
  const {actionQueue, queryClient} = dependencies;
  server.disconnect('createRestroom');
  await actAndFlush(() =>
    actionQueue.submit(
      actionQueue.createAction(buildPinCreation(), restroom.id),
      {canRetry: true},
    ),
  );
  server.requests.length = 0;

  await actAndFlush(() => queryClient.invalidateQueries());

  expect(server.requests).toEqual([]);
  expect(result.current).toMatchObject({
    restroom: {isPending: true},
    isRemoved: false,
  });
});

test('shows nothing of one account to the next', async () => {
  const {result, server, dependencies} = await renderDetail({
    restrooms: [{...restroom, viewer: buildViewer({stars: 5})}],
  });
  expect(result.current.viewer.stars).toBe(5);
  server.setReachable(false);
  const id = createId();

  await actAndFlush(() =>
    dependencies.sessionManager.startSession(buildTokenPair(id), buildMe({id})),
  );

  expect(result.current.viewer.stars).toBeNull();
});

describe('while offline', () => {
  const note = buildNote({restroomId: restroom.id, text: 'Older'});
  let app;

  beforeEach(async () => {
    app = await renderDetail({notes: [note]});
    await app.setOnline(false);
  });

  test('marks an edit as pending', async () => {
    await app.send(buildPinEdit(restroom.id, {name: 'Renamed'}));

    expect(app.result.current.restroom).toMatchObject({
      name: 'Renamed',
      isPending: true,
    });
  });

  test('marks a rating as pending', async () => {
    await app.send(rating);

    expect(app.result.current.viewer).toMatchObject({
      stars: 4,
      isRatingPending: true,
    });
  });

  test('lists a pending note first', async () => {
    await app.send(buildNoteCreation(restroom.id, 'Newer'));

    expect(app.result.current.notes.items).toMatchObject([
      {text: 'Newer', isPending: true},
      {text: 'Older'},
    ]);
  });

  test('hides a deleted note', async () => {
    await app.send({
      kind: 'deleteNote',
      payload: {restroomId: restroom.id, noteId: note.id},
    });

    expect(app.result.current.notes.items).toEqual([]);
  });
});

test('lists a note once when its reply was lost', async () => {
  const {result, server, send, dependencies} = await renderDetail();
  server.loseReply('createNote');
  await send(buildNoteCreation(restroom.id, 'Once'));

  await actAndFlush(() => dependencies.queryClient.invalidateQueries());

  expect(result.current.notes.items).toMatchObject([{text: 'Once'}]);
});

test('keeps sent contributions on screen when the next read fails', async () => {
  const {result, server, send} = await renderDetail();
  server.disconnect('getRestroom');
  server.disconnect('listNotes');

  await send(rating);
  await send(buildNoteCreation(restroom.id, 'Sent'));

  expect(result.current.viewer).toMatchObject({
    stars: 4,
    isRatingPending: false,
  });
  expect(result.current.notes.items).toEqual([
    expect.not.objectContaining({isPending: true}),
  ]);
});

test('queues a one-tap contribution after a server error', async () => {
  const {result, server, send} = await renderDetail();
  server.fail('giveHighFive');

  await send({kind: 'giveHighFive', payload: {restroomId: restroom.id}});

  expect(result.current.viewer.hasHighFived).toBe(true);
});
