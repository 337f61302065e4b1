import {act, screen, waitFor} from '@testing-library/react-native';

import {getDistanceMeters} from '@/domain/geometry';

import {USER_POSITION, buildRestroom, getPositionAt} from '@test/builders';
import {expectAccessibleControls} from '@test/expectAccessibleControls';
import {findGoNowButton, getMapProps, getMarker, panMap} from '@test/mapScreen';
import {renderApp} from '@test/renderApp';

const KIOSK = buildRestroom({name: 'Kiosk', ...getPositionAt(100)});
const LIBRARY = buildRestroom({
  name: 'Library',
  wheelchair: 'yes',
  ...getPositionAt(300, 90),
});
const CABIN = buildRestroom({type: 'portable', ...getPositionAt(400, 180)});

async function renderMap(options = {}) {
  const app = await renderApp({restrooms: [KIOSK, LIBRARY, CABIN], ...options});
  await findGoNowButton('Kiosk');
  return app;
}

function getCameraDistanceMeters(target) {
  return getDistanceMeters(getMapProps().camera.center, target);
}

describe('the map', () => {
  test('draws each pin by type, and selects the pick of Go Now', async () => {
    await renderMap();

    expect(
      [KIOSK, LIBRARY, CABIN].map(({id}) => getMarker(id).appearance.name),
    ).toEqual(['selected', 'permanent', 'portable']);
  });

  test('labels every control', async () => {
    await renderMap();

    expectAccessibleControls();
  });

  test('a pin opens its detail', async () => {
    const {user, server} = await renderMap();

    await user.press(screen.getByRole('button', {name: 'Library'}));

    await waitFor(() =>
      expect(server.getRequests('getRestroom')[0].path.id).toBe(LIBRARY.id),
    );
  });

  test('a cluster zooms in until its pins separate', async () => {
    const neighbor = buildRestroom(getPositionAt(340, 90));
    const {user} = await renderMap({restrooms: [KIOSK, LIBRARY, neighbor]});

    await user.press(screen.getByRole('button', {name: '2 restrooms'}));

    expect(getMarker(neighbor.id)).toBeDefined();
  });

  test('mounts at most 80 markers for 500 restrooms', async () => {
    const crowd = Array.from({length: 499}, (_, index) =>
      buildRestroom(getPositionAt(150 + 50 * Math.sqrt(index), index * 137.5)),
    );

    await renderMap({restrooms: [KIOSK, ...crowd]});

    expect(getMapProps().markers.length).toBeLessThanOrEqual(80);
  });

  test('a location update replaces only the user’s marker', async () => {
    const {services} = await renderMap();
    const previousMarkers = getMapProps().markers;

    await act(async () => services.location.emitFix(getPositionAt(30)));

    const replacedIds = getMapProps()
      .markers.filter(marker => !previousMarkers.includes(marker))
      .map(({id}) => id);
    expect(replacedIds).toEqual(['userLocation']);
  });

  test('explains missing streets and draws distance rings', async () => {
    await renderApp({
      location: getPositionAt(30_000),
      restrooms: [buildRestroom(getPositionAt(30_100))],
    });

    expect(
      await screen.findByText('No street map here. Go Now still works.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Rings are 100 m apart')).toBeOnTheScreen();
  });

  test('a pin saved offline is drawn as pending', async () => {
    const {user, setOnline} = await renderMap({isSignedIn: true});
    await setOnline(false);
    await user.press(screen.getByRole('button', {name: 'Add a restroom'}));

    await user.press(await screen.findByRole('button', {name: 'Save'}));

    expect(
      await screen.findByRole('button', {name: 'Restroom, pending'}),
    ).toBeOnTheScreen();
    expect(screen.getByText(/1 pin to sync/)).toBeOnTheScreen();
  });

  test('the add button asks a guest to sign in', async () => {
    const {user} = await renderMap();

    await user.press(screen.getByRole('button', {name: 'Add a restroom'}));

    expect(await screen.findByText('Sign in to contribute')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('follows the user', async () => {
    const {services} = await renderApp();
    await findGoNowButton('No restroom');

    await act(async () => services.location.emitFix(getPositionAt(3000)));

    expect(getCameraDistanceMeters(getPositionAt(3000))).toBeLessThan(500);
  });

  test('stays where the user panned it', async () => {
    const {services} = await renderMap();
    const {camera} = getMapProps();
    await panMap(getPositionAt(5000));

    await act(async () => services.location.emitFix(getPositionAt(200, 270)));

    expect(getMapProps().camera).toBe(camera);
  });

  test('returns to the user on request', async () => {
    const {services, user} = await renderMap();
    await panMap(getPositionAt(5000));
    await act(async () => services.location.emitFix(getPositionAt(30_000)));

    await user.press(screen.getByRole('button', {name: 'Show my location'}));

    expect(getCameraDistanceMeters(getPositionAt(30_000))).toBeLessThan(500);
  });

  test('selects the pin that the route names', async () => {
    await renderMap({
      route: {name: 'Map', params: {selectedRestroomId: LIBRARY.id}},
    });

    expect(getMarker(LIBRARY.id).appearance.name).toBe('selected');
    expect(getCameraDistanceMeters(LIBRARY)).toBeLessThan(100);
  });

  test('opens on the last area viewed when location is denied', async () => {
    const {services, restartApp} = await renderMap();
    await act(async () => services.location.emitFailure('denied'));

    await restartApp();

    expect(getCameraDistanceMeters(USER_POSITION)).toBeLessThan(500);
  });

  test('opens on the world at a first launch without location', async () => {
    await renderApp({location: 'denied'});

    expect(screen.getByText('Zoom in to see restrooms')).toBeOnTheScreen();
  });
});

describe('the filters', () => {
  test('hide the pins that do not match', async () => {
    const {user} = await renderMap();

    await user.press(screen.getByRole('checkbox', {name: 'Wheelchair'}));

    expect(getMapProps().markers.map(({id}) => id)).toEqual([
      LIBRARY.id,
      'userLocation',
    ]);
  });

  test('survive a restart', async () => {
    const {user, restartApp} = await renderMap();
    await user.press(screen.getByRole('checkbox', {name: 'Wheelchair'}));

    await restartApp();

    expect(screen.getByRole('checkbox', {name: 'Wheelchair'})).toBeChecked();
  });
});
