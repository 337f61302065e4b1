import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  USER_ID,
  USER_POSITION,
  buildRestroom,
  buildRestroomDetail,
  getPositionAt,
} from '@test/builders';
import {fillField, pressButton, pressControl} from '@test/controls';
import {createTestEnvironment} from '@test/createTestEnvironment';
import {expectAccessibleControls} from '@test/expectAccessibleControls';
import {FakeApiError} from '@test/fakeServer';
import {HOUR_MS} from '@test/openingSchedules';
import {renderApp} from '@test/renderApp';

const NAME_LABEL = 'Name (optional)';

async function renderForm(options = {}) {
  const app = await renderApp({
    isSignedIn: true,
    route: {name: 'RestroomForm'},
    ...options,
  });
  await screen.findByLabelText(NAME_LABEL);
  return app;
}

async function getSavedBody(server, operationId = 'createRestroom') {
  await waitFor(() => expect(screen.queryByLabelText(NAME_LABEL)).toBeNull());
  return server.getRequests(operationId).at(-1).body;
}

async function saveBesideDuplicate(existingRestroom) {
  const {server} = await renderForm({restrooms: [existingRestroom]});
  server.override('createRestroom', (request, next) => {
    if (!request.body.allowDuplicate) {
      throw new FakeApiError(409, 'duplicate_restroom', {existingRestroom});
    }
    return next();
  });
  await pressButton('Save');
  return server;
}

test('saves every field at the current location', async () => {
  const {server} = await renderForm();

  await fillField(NAME_LABEL, '  Trailhead  ');
  for (const option of [
    'Type: Portable',
    'Fee: Free',
    'Wheelchair access: Yes',
    'Changing table: No',
    '24 hours',
    'Who can use it: Key needed',
  ]) {
    await pressControl('radio', option);
  }
  await fillField('Access note (optional)', 'Ask the ranger.');
  await pressButton('Save');

  expect(await getSavedBody(server)).toMatchObject({
    ...USER_POSITION,
    name: 'Trailhead',
    type: 'portable',
    fee: 'free',
    wheelchair: 'yes',
    changingTable: 'no',
    hours: '24 hours',
    accessRestriction: 'key',
    accessNote: 'Ask the ranger.',
  });
});

test('moves the pin to a tap on the map', async () => {
  const {server} = await renderForm();

  fireEvent(screen.getByTestId('map'), 'press', getPositionAt(40));
  await pressButton('Save');

  expect(await getSavedBody(server)).toMatchObject(getPositionAt(40));
});

test('places the pin at a fix that arrives after the form opens', async () => {
  const {server, services} = await renderForm({location: 'pending'});

  act(() => services.location.emitFix(getPositionAt(70)));
  await pressButton('Save');

  expect(await getSavedBody(server)).toMatchObject(getPositionAt(70));
});

test('does not place the pin at an old fix', async () => {
  const {server, services} = await renderForm({location: 'pending'});

  act(() =>
    services.location.emitFix(USER_POSITION, {timestamp: Date.now() - HOUR_MS}),
  );
  act(() => services.location.emitFix(getPositionAt(3000)));
  await pressButton('Save');

  expect(await getSavedBody(server)).toMatchObject(getPositionAt(3000));
});

test('requires manual placement when location is denied', async () => {
  await renderForm({location: 'denied'});

  await pressButton('Save');

  expect(
    await screen.findByText('Place the pin on the map first.'),
  ).toBeOnTheScreen();
});

test('zooms in on taps until one is precise enough to place the pin', async () => {
  await renderForm({location: 'denied'});

  while (screen.queryByText('Tap to zoom in')) {
    fireEvent(screen.getByTestId('map'), 'press', USER_POSITION);
  }

  expect(screen.getByText('Tap the map to place the pin')).toBeOnTheScreen();
});

test('refuses a name of 81 characters beside the field', async () => {
  await renderForm();

  await fillField(NAME_LABEL, 'a'.repeat(81));
  await pressButton('Save');

  expect(
    await screen.findByText('Keep it to 80 characters.'),
  ).toBeOnTheScreen();
});

test('saves a duplicate on "Add anyway"', async () => {
  const server = await saveBesideDuplicate(buildRestroom());

  await pressButton('Add anyway');

  expect(await getSavedBody(server)).toMatchObject({allowDuplicate: true});
});

test('does not ask about the duplicate again on Retry', async () => {
  const server = await saveBesideDuplicate(buildRestroom());
  await screen.findByRole('button', {name: 'Add anyway'});
  server.fail('createRestroom', {times: 1});
  await pressButton('Add anyway');

  await pressButton('Retry');

  await waitFor(() =>
    expect(server.getRequests('createRestroom')).toHaveLength(3),
  );
  expect(server.getRequests('createRestroom')[2].body.allowDuplicate).toBe(
    true,
  );
});

test('verifies the other pin on "Verify existing"', async () => {
  const existingRestroom = buildRestroom();
  const server = await saveBesideDuplicate(existingRestroom);

  await pressButton('Verify existing');

  await waitFor(() =>
    expect(server.getRequests('verifyRestroom')).toMatchObject([
      {path: {id: existingRestroom.id}, body: {outcome: 'present'}},
    ]),
  );
});

test('keeps the typed text when the user declines to discard it', async () => {
  await renderForm();
  await fillField(NAME_LABEL, 'Trailhead');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Trailhead')).toBeOnTheScreen();
});

test('closes when the user confirms the discard', async () => {
  await renderForm();
  await fillField(NAME_LABEL, 'Trailhead');

  await pressButton('Close');
  await pressButton('Discard');

  expect(
    await screen.findByRole('button', {name: /^Go Now/}),
  ).toBeOnTheScreen();
});

test('asks before closing on a failed save, even with no field changed', async () => {
  const {server} = await renderForm();
  server.fail('createRestroom');
  await pressButton('Save');
  await screen.findByRole('button', {name: 'Retry'});

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('sends only the changed fields of an edit', async () => {
  const restroom = buildRestroomDetail({
    name: 'Old name',
    createdBy: USER_ID,
    fee: 'free',
    visitorReportedAttributes: ['fee'],
  });
  const {server} = await renderForm({
    restrooms: [restroom],
    route: {name: 'RestroomForm', params: {restroomId: restroom.id}},
  });

  await fillField(NAME_LABEL, 'New name');
  await pressButton('Save');

  expect(await getSavedBody(server, 'updateRestroom')).toEqual({
    name: 'New name',
  });
});

test('resends a field that was reverted after a failed edit', async () => {
  const restroom = buildRestroomDetail({name: 'Old name', createdBy: USER_ID});
  const {server} = await renderForm({
    restrooms: [restroom],
    route: {name: 'RestroomForm', params: {restroomId: restroom.id}},
  });
  server.fail('updateRestroom', {times: 1});
  await fillField(NAME_LABEL, 'New name');
  await pressButton('Save');

  await fillField(NAME_LABEL, 'Old name');
  await pressButton('Retry');

  expect(await getSavedBody(server, 'updateRestroom')).toEqual({
    name: 'Old name',
  });
});

test('does not adopt the answers of visitors when the detail arrives after the form opens', async () => {
  const restroom = buildRestroomDetail({
    createdBy: USER_ID,
    fee: 'free',
    visitorReportedAttributes: ['fee'],
  });
  const environment = createTestEnvironment({
    isSignedIn: true,
    restrooms: [restroom],
  });
  environment.server.hang('getRestroom');
  const {server} = await renderForm({
    environment,
    route: {name: 'RestroomForm', params: {restroomId: restroom.id}},
  });
  await act(async () => server.restore());

  await fillField(NAME_LABEL, 'New name');
  await pressButton('Save');

  expect(await getSavedBody(server, 'updateRestroom')).toEqual({
    name: 'New name',
  });
});

test('labels every control', async () => {
  await renderForm();

  expectAccessibleControls();
});
