import {screen} from '@testing-library/react-native';

import {USER_ID, buildRestroom} from '@test/builders';
import {createTestEnvironment} from '@test/createTestEnvironment';
import {expectAccessibleControls} from '@test/expectAccessibleControls';
import {renderApp} from '@test/renderApp';
import {
  buildAction,
  buildNoteCreation,
  buildPinCreation,
  createStoredQueue,
} from '@test/sync/contributions';

const restroom = buildRestroom({name: 'Market hall'});
const noteAction = buildAction(buildNoteCreation(restroom.id, 'Out of soap'));
const droppedNote = {action: noteAction, refusal: null, dependents: []};

function buildDuplicate(existingRestroom) {
  const action = buildAction(buildPinCreation({name: 'Blue cabin'}));
  return {
    action,
    refusal: {code: 'duplicate_restroom', message: '', existingRestroom},
    dependents: [buildAction(buildNoteCreation(action.id, 'Behind the gate'))],
  };
}

async function renderScreen(queueState, options) {
  const environment = createTestEnvironment({
    isSignedIn: true,
    restrooms: [restroom],
    ...options,
  });
  Object.entries(createStoredQueue(queueState)).forEach(([key, value]) =>
    environment.services.storage.setItem(key, value),
  );
  const app = await renderApp({environment, route: {name: 'FailedActions'}});
  return {
    ...app,
    press: async name =>
      app.user.press(await screen.findByRole('button', {name})),
  };
}

test('says that everything is sent when nothing is left', async () => {
  await renderScreen({});

  expect(await screen.findByText('Everything’s sent')).toBeOnTheScreen();
});

test('shows the text of a dropped note and the reason', async () => {
  await renderScreen({failed: [droppedNote]});

  expect(await screen.findByText('“Out of soap”')).toBeOnTheScreen();
  expect(screen.getByText(/We tried 5 times/)).toBeOnTheScreen();
});

test('labels every control', async () => {
  await renderScreen({failed: [droppedNote, buildDuplicate(restroom)]});
  await screen.findByText('Blue cabin');

  expectAccessibleControls();
});

test('resends a dropped note', async () => {
  const {server, press} = await renderScreen({failed: [droppedNote]});

  await press('Resend');

  expect(await screen.findByText('Everything’s sent')).toBeOnTheScreen();
  expect(server.notes).toMatchObject([
    {id: noteAction.id, text: 'Out of soap'},
  ]);
});

test('sends an edited note in place of the dropped one', async () => {
  const {server, user, press} = await renderScreen({failed: [droppedNote]});
  await press('Edit');

  await user.type(await screen.findByDisplayValue('Out of soap'), ' again');
  await press(/^Save/);

  expect(await screen.findByText('Everything’s sent')).toBeOnTheScreen();
  expect(server.notes).toMatchObject([
    {id: noteAction.id, text: 'Out of soap again'},
  ]);
});

test('discards a note after a confirmation', async () => {
  const {server, press} = await renderScreen({failed: [droppedNote]});

  await press('Discard');
  await press('Discard change');

  expect(await screen.findByText('Everything’s sent')).toBeOnTheScreen();
  expect(server.notes).toEqual([]);
});

test('lists what still waits and sends it on request', async () => {
  const {server, press} = await renderScreen(
    {pending: [noteAction]},
    {isOnline: false},
  );
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  server.setReachable(true);

  await press('Send now');

  expect(await screen.findByText('Everything’s sent')).toBeOnTheScreen();
});

describe('a duplicate pin', () => {
  test('can be added anyway', async () => {
    const duplicate = buildDuplicate(restroom);
    const {server, press} = await renderScreen({failed: [duplicate]});

    await press('Add anyway');

    await screen.findByText('Everything’s sent');
    expect(server.getRequests('createRestroom')).toMatchObject([
      {body: {allowDuplicate: true}},
    ]);
    expect(server.notes).toMatchObject([{restroomId: duplicate.action.id}]);
  });

  test('can verify the existing pin instead', async () => {
    const {server, press} = await renderScreen({
      failed: [buildDuplicate(restroom)],
    });

    await press('Verify existing');

    await screen.findByText('Everything’s sent');
    expect(server.getRequests('verifyRestroom')).toMatchObject([
      {path: {id: restroom.id}, body: {outcome: 'present'}},
    ]);
    expect(server.getRequests('createRestroom')).toEqual([]);
  });

  test('passes its note to the user’s own existing pin without verifying it', async () => {
    const {server, press} = await renderScreen({
      failed: [buildDuplicate({...restroom, createdBy: USER_ID})],
    });

    await press('Keep existing');

    await screen.findByText('Everything’s sent');
    expect(server.getRequests('verifyRestroom')).toEqual([]);
    expect(server.notes).toMatchObject([{restroomId: restroom.id}]);
  });
});
