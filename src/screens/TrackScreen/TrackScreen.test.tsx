import {act, screen, waitFor} from '@testing-library/react-native';

import {buildRestroom, getPositionAt} from '@test/builders';
import {expectAccessibleControls} from '@test/expectAccessibleControls';
import {FakeApiError} from '@test/fakeServer';
import {findGoNowButton, getMapProps} from '@test/mapScreen';
import {buildSchedule} from '@test/openingSchedules';
import {renderApp} from '@test/renderApp';

const LENGTH_METERS = 100_000;
const FILE = {
  name: 'ride.gpx',
  sizeBytes: 100,
  formDataPart: new Blob(['gpx']),
};

function buildItem(distanceAlongMeters, fields) {
  return {
    restroom: buildRestroom({...getPositionAt(distanceAlongMeters), ...fields}),
    distanceAlongMeters,
    offsetMeters: 80,
  };
}

const CAFE = buildItem(30_000, {name: 'Cafe', wheelchair: 'yes'});
const HUT = buildItem(90_000, {name: 'Hut'});

async function renderTrack(items = [CAFE, HUT]) {
  const app = await renderApp({
    route: {name: 'Track'},
    restrooms: items.map(({restroom}) => restroom),
  });
  app.services.documentPicker.pickDocument.mockResolvedValue(FILE);
  app.server.override('searchTrack', () => ({
    name: 'Long ride',
    lengthMeters: LENGTH_METERS,
    line: [0, LENGTH_METERS].map(distanceAlongMeters => ({
      ...getPositionAt(distanceAlongMeters),
      distanceAlongMeters,
    })),
    items,
  }));
  const pressButton = async name =>
    app.user.press(await screen.findByRole('button', {name}));
  return {...app, pressButton};
}

async function renderImportedTrack(items?) {
  const app = await renderTrack(items);
  await app.pressButton('Choose a GPX file');
  await screen.findByText('Long ride');
  return app;
}

describe('importing', () => {
  test('a cancelled picker uploads nothing', async () => {
    const {services, server, pressButton} = await renderTrack();
    services.documentPicker.pickDocument.mockResolvedValue(null);

    await pressButton('Choose a GPX file');

    expect(server.getRequests('searchTrack')).toEqual([]);
  });

  test('names the file while it uploads', async () => {
    const {server, pressButton} = await renderTrack();
    server.hang('searchTrack');

    await pressButton('Choose a GPX file');

    expect(await screen.findByText('ride.gpx')).toBeOnTheScreen();
  });

  test('refuses a file over 20 MB before uploading it', async () => {
    const {services, server, pressButton} = await renderTrack();
    services.documentPicker.pickDocument.mockResolvedValue({
      ...FILE,
      sizeBytes: 21 * 1024 * 1024,
    });

    await pressButton('Choose a GPX file');

    expect(await screen.findByText(/over 20 MB/)).toBeOnTheScreen();
    expect(server.getRequests('searchTrack')).toEqual([]);
  });

  test('names the cause when the file is refused', async () => {
    const {server, pressButton} = await renderTrack();
    server.override('searchTrack', () => {
      throw new FakeApiError(422, 'track_fit_format');
    });

    await pressButton('Choose a GPX file');

    expect(await screen.findByText(/This is a FIT file/)).toBeOnTheScreen();
  });

  test('retries the same file after a lost connection', async () => {
    const {server, services, pressButton} = await renderTrack();
    server.disconnect('searchTrack', {times: 1});
    await pressButton('Choose a GPX file');

    await pressButton('Try again');

    expect(await screen.findByText('Long ride')).toBeOnTheScreen();
    expect(services.documentPicker.pickDocument).toHaveBeenCalledTimes(1);
  });

  test('a failed replacement keeps the saved route', async () => {
    const {server, pressButton} = await renderImportedTrack();
    server.fail('searchTrack');
    await pressButton('Change route');

    await pressButton('Keep my saved route');

    expect(await screen.findByText('Long ride')).toBeOnTheScreen();
  });

  test('a route without restrooms can be searched more widely', async () => {
    const {pressButton} = await renderImportedTrack([]);

    await pressButton('Look up to 1 km away');

    expect(await screen.findByText(/within 1 km of it/)).toBeOnTheScreen();
  });
});

describe('the timeline', () => {
  test('lists restrooms by distance along the route', async () => {
    await renderImportedTrack();

    expect(
      screen
        .getAllByRole('button', {name: /off route/})
        .map(row => row.props.accessibilityLabel),
    ).toEqual([
      'Cafe, at 30.0 km, 80 m off route, Wheelchair',
      'Hut, at 90.0 km, 80 m off route',
    ]);
  });

  test('labels every control', async () => {
    await renderImportedTrack();

    expectAccessibleControls();
  });

  test('shows the longest gap', async () => {
    await renderImportedTrack();

    expect(
      screen.getByText('No restroom from 30.0 km to 90.0 km'),
    ).toBeOnTheScreen();
  });

  test('a filter recomputes the gap', async () => {
    const {user} = await renderImportedTrack();

    await user.press(screen.getByRole('checkbox', {name: 'Wheelchair'}));

    expect(
      screen.getByText('No restroom from 30.0 km to the finish'),
    ).toBeOnTheScreen();
  });

  test('marks a closed restroom', async () => {
    const openingSchedule = buildSchedule(Date.now(), []);

    await renderImportedTrack([buildItem(60_000, {openingSchedule})]);

    expect(screen.getByText('Closed now')).toBeOnTheScreen();
  });

  test('a row opens its detail', async () => {
    const {server, pressButton} = await renderImportedTrack();

    await pressButton(/^Hut, at/);

    await waitFor(() =>
      expect(server.getRequests('getRestroom')[0].path.id).toBe(
        HUT.restroom.id,
      ),
    );
  });
});

test('a crowded overview draws dots in place of pins', async () => {
  const items = Array.from({length: 9}, (_, index) =>
    buildItem(10_000 * (index + 1), {}),
  );

  await renderImportedTrack(items);

  expect(getMapProps().circles.map(({id}) => id)).toEqual(
    expect.arrayContaining(items.map(({restroom}) => restroom.id)),
  );
});

describe('the saved route', () => {
  test('serves Go Now at its far end, offline and after a restart', async () => {
    const {services, setOnline, restartApp} = await renderImportedTrack();
    await setOnline(false);
    await act(async () => services.location.emitFix(getPositionAt(89_000)));

    await restartApp();

    expect(await findGoNowButton('Hut')).toBeEnabled();
  });

  test('stays removed after a restart', async () => {
    const {pressButton, restartApp} = await renderImportedTrack();
    await pressButton('Remove route');
    await pressButton('Remove');

    await restartApp({route: {name: 'Track'}});

    expect(screen.getByText('How to get a GPX file')).toBeOnTheScreen();
  });
});
