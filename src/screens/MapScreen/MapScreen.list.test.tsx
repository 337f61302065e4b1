import {screen, waitFor} from '@testing-library/react-native';

import {buildRestroom, getPositionAt} from '@test/builders';
import {expectAccessibleControls} from '@test/expectAccessibleControls';
import {findGoNowButton, panMap} from '@test/mapScreen';
import {renderApp} from '@test/renderApp';

const KIOSK = buildRestroom({name: 'Töölö kiosk', fee: 'free'});
const CABIN = buildRestroom({
  type: 'portable',
  accessRestriction: 'key',
  ...getPositionAt(400, 180),
});
const DISTANT = buildRestroom({name: 'Airport', ...getPositionAt(15_000)});

async function renderMap() {
  const app = await renderApp({restrooms: [DISTANT, CABIN, KIOSK]});
  await findGoNowButton('Töölö kiosk');
  return app;
}

async function renderList() {
  const app = await renderMap();
  await app.user.press(screen.getByRole('button', {name: 'Show list'}));
  return app;
}

function listRowLabels() {
  return screen
    .getAllByRole('button', {name: /Not verified yet/})
    .map(row => row.props.accessibilityLabel);
}

test('lists the restrooms within 10 km, nearest first, with a spoken summary', async () => {
  await renderList();

  expect(listRowLabels()).toEqual([
    'Töölö kiosk, 100 m north, about 1 min walk, Not verified yet, Free',
    'Portable toilet, 400 m south, about 5 min walk, Not verified yet, Portable, Key needed',
  ]);
});

test('labels every control', async () => {
  await renderList();

  expectAccessibleControls();
});

test('hides the covered map from screen readers', async () => {
  await renderList();

  expect(screen.queryByTestId('map')).toBeNull();
});

test.each(['Add a restroom', 'My route', 'Profile'])(
  'offers "%s" without the map',
  async name => {
    await renderList();

    expect(screen.getByRole('button', {name})).toBeEnabled();
  },
);

test('a row opens its detail', async () => {
  const {user, server} = await renderList();

  await user.press(screen.getByRole('button', {name: /^Portable toilet/}));

  await waitFor(() =>
    expect(server.getRequests('getRestroom')[0].path.id).toBe(CABIN.id),
  );
});

test('stays the chosen view after a restart', async () => {
  const {restartApp} = await renderList();

  await restartApp();

  expect(await screen.findByText('2 nearby')).toBeOnTheScreen();
});

test('offers to clear filters that match nothing', async () => {
  const {user} = await renderList();
  await user.press(screen.getByRole('checkbox', {name: 'Wheelchair'}));

  await user.press(screen.getByRole('button', {name: 'Clear filters'}));

  expect(screen.getByText('2 nearby')).toBeOnTheScreen();
});

test('lists the area that the map was moved to', async () => {
  const {user} = await renderMap();
  await panMap(DISTANT);

  await user.press(screen.getByRole('button', {name: 'Show list'}));

  expect(listRowLabels()).toEqual(['Airport, 15 km north, Not verified yet']);
});

test('"Near me" returns the list to the user', async () => {
  const {user} = await renderMap();
  await panMap(DISTANT);
  await user.press(screen.getByRole('button', {name: 'Show list'}));

  await user.press(screen.getByRole('button', {name: 'Near me'}));

  expect(screen.getByText('2 nearby')).toBeOnTheScreen();
});

test('search matches cached names without a request', async () => {
  const {user, server} = await renderMap();
  const requestCount = server.requests.length;

  await user.type(screen.getByRole('searchbox'), 'airp');

  expect(listRowLabels()).toEqual(['Airport, 15 km north, Not verified yet']);
  expect(server.requests).toHaveLength(requestCount);
});

test('search says when no name matches', async () => {
  const {user} = await renderMap();

  await user.type(screen.getByRole('searchbox'), 'zoo');

  expect(screen.getByText('No restroom by that name')).toBeOnTheScreen();
});
