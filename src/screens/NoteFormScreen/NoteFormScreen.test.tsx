import {act, screen} from '@testing-library/react-native';

import {USER_ID, buildRestroom} from '@test/builders';
import {fillField, pressButton} from '@test/controls';
import {expectAccessibleControls} from '@test/expectAccessibleControls';
import {renderApp} from '@test/renderApp';

async function renderForm(text) {
  const restroom = buildRestroom();
  const params = {restroomId: restroom.id};
  const app = await renderApp({
    isSignedIn: true,
    restrooms: [restroom],
    route: [
      {name: 'RestroomDetail', params},
      {name: 'NoteForm', params},
    ],
  });
  await fillField('Your note', text);
  return app;
}

test('returns to the detail with the new note', async () => {
  await renderForm('Bring paper.');

  await pressButton('Save');

  expect(await screen.findByText('Bring paper.')).toBeOnTheScreen();
});

test('counts an emoji as one character', async () => {
  await renderForm('🚻🚻');

  expect(screen.getByText('2/500')).toBeOnTheScreen();
});

test('refuses a blank note', async () => {
  await renderForm('   ');

  await pressButton('Save');

  expect(await screen.findByText('Write something first.')).toBeOnTheScreen();
});

test('keeps the text and offers Retry after a server error', async () => {
  const {server} = await renderForm('Bring paper.');
  server.fail('createNote');

  await pressButton('Save');

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Bring paper.')).toBeOnTheScreen();
});

test('shows the reason for a refusal', async () => {
  const {server} = await renderForm('Bring paper.');
  server.fail('createNote', {status: 429, code: 'rate_limited'});

  await pressButton('Save');

  expect(await screen.findByText(/reached the limit/)).toBeOnTheScreen();
});

test('keeps a note whose form is closed while it is being sent', async () => {
  const {server} = await renderForm('Bring paper.');
  server.hang('createNote');
  await pressButton('Save');

  await pressButton('Close');

  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('closes on return when another screen covered it as the note was sent', async () => {
  const {server, services} = await renderForm('Bring paper.');
  server.hang('createNote');
  await pressButton('Save');
  act(() => services.notifications.emitPress('loopin://profile'));
  await act(async () => server.restore());

  await pressButton('Back');

  expect(await screen.findByText('Bring paper.')).toBeOnTheScreen();
});

test('asks for sign-in when a note is saved after the session expired', async () => {
  const {dependencies} = await renderForm('Bring paper.');
  act(() => dependencies.sessionManager.expireSession(USER_ID));

  await pressButton('Save');

  expect(await screen.findByText(/Sign in again/)).toBeOnTheScreen();
});

test('says why a note cannot be saved after sign-out', async () => {
  const {dependencies} = await renderForm('Bring paper.');
  await act(() => dependencies.sessionManager.endSession());

  await pressButton('Save');

  expect(await screen.findByText(/been signed out/)).toBeOnTheScreen();
});

test('labels every control', async () => {
  await renderForm('Bring paper.');

  expectAccessibleControls();
});
