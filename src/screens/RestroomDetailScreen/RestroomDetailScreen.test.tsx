import {screen} from '@testing-library/react-native';

import {
  USER_ID,
  buildAuthor,
  buildNote,
  buildRestroomDetail,
  buildStory,
  createId,
} from '@test/builders';
import {pressButton} from '@test/controls';
import {createTestEnvironment} from '@test/createTestEnvironment';
import {expectAccessibleControls} from '@test/expectAccessibleControls';
import {renderApp} from '@test/renderApp';

const restroomId = createId();
const route = {name: 'RestroomDetail', params: {restroomId}};
const contributor = buildAuthor({displayName: 'pin_author'});

async function renderDetail(fields = {}, options = {}) {
  const restroom = buildRestroomDetail({id: restroomId, ...fields});
  const app = await renderApp({restrooms: [restroom], route, ...options});
  await screen.findByRole('button', {name: 'Navigate'});
  return app;
}

test('shows the attributes', async () => {
  await renderDetail({wheelchair: 'yes', changingTable: 'no', fee: 'paid'});

  expect(screen.getByLabelText('Wheelchair: Yes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Changing table: No')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fee: Paid')).toBeOnTheScreen();
});

test('shows hours that did not parse as written', async () => {
  await renderDetail({hours: 'Match days only'});

  expect(screen.getByText('Match days only')).toBeOnTheScreen();
});

test('opens directions to the restroom', async () => {
  const {services} = await renderDetail({lat: 60.17, lng: 24.95});

  await pressButton('Navigate');

  expect(services.links.openUrl).toHaveBeenCalledWith(
    expect.stringMatching(/60\.17\d*,24\.95/),
  );
});

test('credits the directory on its pins', async () => {
  await renderDetail({source: 'directory'});

  expect(screen.getByText(/Restroom data: Refuge Restrooms/)).toBeOnTheScreen();
});

test('has neither edit nor high-five on an ownerless pin', async () => {
  await renderDetail({source: 'osm'}, {isSignedIn: true});

  expect(screen.queryByRole('button', {name: /Edit|High-five/})).toBeNull();
});

test('disables verify, rate and high-five on an own pin, with the reason', async () => {
  await renderDetail({createdBy: USER_ID}, {isSignedIn: true});

  for (const name of ['Verify', 'Rate', /High-five/]) {
    expect(screen.getByRole('button', {name})).toBeDisabled();
  }
  expect(screen.getByText(/your own pin/)).toBeOnTheScreen();
});

test('tells the owner that their pin is hidden', async () => {
  await renderDetail(
    {createdBy: USER_ID, status: 'hidden'},
    {isSignedIn: true},
  );

  expect(screen.getByText(/was flagged and is hidden/)).toBeOnTheScreen();
});

test('invites the first note', async () => {
  await renderDetail();

  expect(await screen.findByText(/Leave the first note/)).toBeOnTheScreen();
});

test('loads the next page of notes', async () => {
  const environment = createTestEnvironment({
    restrooms: [buildRestroomDetail({id: restroomId})],
  });
  environment.server.override('listNotes', ({query}) =>
    query.cursor
      ? {items: [buildNote({text: 'Older note'})], nextCursor: null}
      : {items: [buildNote()], nextCursor: 'second-page'},
  );
  await renderApp({environment, route});

  await pressButton('Show more notes');

  expect(await screen.findByText('Older note')).toBeOnTheScreen();
});

test('loads the restroom on "Try again" after a failure', async () => {
  const environment = createTestEnvironment({
    restrooms: [buildRestroomDetail({id: restroomId})],
    location: 'denied',
  });
  environment.server.fail('*');
  await renderApp({environment, route});
  await screen.findByText('We couldn’t load this restroom');
  environment.server.restore();

  await pressButton('Try again');

  expect(
    await screen.findByRole('button', {name: 'Navigate'}),
  ).toBeOnTheScreen();
});

test('labels every control', async () => {
  await renderDetail(
    {createdBy: contributor.id, contributor},
    {notes: [buildNote({restroomId})], stories: [buildStory({restroomId})]},
  );
  await screen.findByRole('button', {name: /Flag story/});

  expectAccessibleControls();
});
