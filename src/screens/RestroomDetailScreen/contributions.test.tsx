import {act, screen, waitFor} from '@testing-library/react-native';

import {failedActionsAtom} from '@/offline/actionAtoms';

import {
  USER_ID,
  buildAuthor,
  buildNote,
  buildRestroomDetail,
  buildViewer,
  createId,
} from '@test/builders';
import {pressButton, pressControl} from '@test/controls';
import {expectAccessibleControls} from '@test/expectAccessibleControls';
import {FakeApiError} from '@test/fakeServer';
import {renderApp} from '@test/renderApp';

const restroomId = createId();

function renderDetail(fields = {}, options = {}) {
  return renderApp({
    isSignedIn: true,
    restrooms: [buildRestroomDetail({id: restroomId, ...fields})],
    route: {name: 'RestroomDetail', params: {restroomId}},
    ...options,
  });
}

function expectRequests(server, operationId, requests) {
  return waitFor(() =>
    expect(server.getRequests(operationId)).toMatchObject(requests),
  );
}

test('sends the chosen verification outcome', async () => {
  const {server} = await renderDetail();

  await pressButton('Verify');
  await pressControl('radio', 'Locked');
  await pressButton('Submit · +5 points');

  await expectRequests(server, 'verifyRestroom', [{body: {outcome: 'locked'}}]);
});

test('keeps the chosen stars for Retry after a server error', async () => {
  const {server} = await renderDetail();
  server.fail('rateRestroom', {times: 1});
  await pressButton('Rate');
  await pressControl('radio', '2 stars');
  await pressButton(/^Submit/);

  await pressButton('Retry');

  await expectRequests(server, 'rateRestroom', [
    {body: {stars: 2}},
    {body: {stars: 2}},
  ]);
});

test('removes an own rating', async () => {
  const {server} = await renderDetail({viewer: buildViewer({stars: 3})});

  await pressButton('Rate');
  await pressButton('Remove my rating');

  await expectRequests(server, 'deleteRating', [{path: {id: restroomId}}]);
});

test('leaves the removal of a rating to the queue after a server error', async () => {
  const {server} = await renderDetail({viewer: buildViewer({stars: 3})});
  server.fail('deleteRating');

  await pressButton('Rate');
  await pressButton('Remove my rating');

  expect(await screen.findByText(/Saved on this phone/)).toBeOnTheScreen();
});

test('keeps a verification that is refused after its sheet was closed', async () => {
  const {server, dependencies} = await renderDetail();
  server.hang('verifyRestroom');
  server.override('verifyRestroom', () => {
    throw new FakeApiError(429, 'rate_limited');
  });
  await pressButton('Verify');
  await pressButton(/^Submit/);
  await pressButton('Close');

  await act(async () => server.restore());

  expect(dependencies.store.get(failedActionsAtom)).toHaveLength(1);
});

test('deletes an own note after a confirmation', async () => {
  const note = buildNote({restroomId, author: buildAuthor({id: USER_ID})});
  await renderDetail({}, {notes: [note]});

  await pressButton('Delete my note');
  await pressButton('Delete note');

  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
});

test('flags the restroom with a reason', async () => {
  const {server} = await renderDetail();

  await pressButton('Flag this restroom');
  await pressControl('radio', 'Wrong information');
  await pressButton('Send flag');

  await expectRequests(server, 'flagRestroom', [{body: {reason: 'wrong'}}]);
});

test('hides the note of a blocked author even when the next read fails', async () => {
  const author = buildAuthor({displayName: 'advertiser'});
  const note = buildNote({restroomId, author});
  const {server} = await renderDetail({}, {notes: [note]});
  await pressButton('Flag note by advertiser');
  server.disconnect('listNotes');

  await pressButton('Block advertiser');

  await screen.findByText('We couldn’t load the notes.');
  expect(screen.queryByText(note.text)).toBeNull();
});

test('reports an unknown attribute with one answer', async () => {
  const {server} = await renderDetail();

  await pressButton(/^Fee: Unknown/);
  await pressButton('Free');

  await expectRequests(server, 'reportAttributes', [{body: {fee: 'free'}}]);
});

test('withdraws an attribute report', async () => {
  const {server} = await renderDetail({
    fee: 'free',
    visitorReportedAttributes: ['fee'],
    viewer: buildViewer({
      attributeReport: {wheelchair: null, changingTable: null, fee: 'free'},
    }),
  });

  await pressButton('Fee: Free. Reported by visitors');
  await pressButton('Remove my answer');

  await expectRequests(server, 'reportAttributes', [{body: {fee: null}}]);
});

test('asks a guest to sign in', async () => {
  await renderDetail({}, {isSignedIn: false});

  await pressButton('Verify');

  expect(await screen.findByText('Sign in to contribute')).toBeOnTheScreen();
});

test.each(['Verify', 'Rate', 'Flag this restroom', /^Wheelchair/])(
  'labels every control of the sheet behind %s',
  async buttonName => {
    await renderDetail();

    await pressButton(buttonName);
    await screen.findByRole('button', {name: 'Close'});

    expectAccessibleControls();
  },
);
