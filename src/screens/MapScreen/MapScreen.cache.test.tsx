import {act, screen, waitFor} from '@testing-library/react-native';

import {evictKnownRestroom} from '@/offline/restroomCache';

import {buildRestroom, getPositionAt} from '@test/builders';
import {createTestEnvironment} from '@test/createTestEnvironment';
import {findGoNowButton, getMarker, panMap} from '@test/mapScreen';
import {renderApp} from '@test/renderApp';

const HOME = buildRestroom({name: 'Home'});
const AWAY = buildRestroom({name: 'Away', ...getPositionAt(300_000)});

async function renderWithCache() {
  const app = await renderApp({restrooms: [HOME, AWAY]});
  await findGoNowButton('Home');
  return app;
}

describe('fetching', () => {
  test('a short walk makes no request', async () => {
    const {services, server} = await renderWithCache();

    await act(async () => services.location.emitFix(getPositionAt(150)));

    expect(server.getRequests('listNearbyRestrooms')).toHaveLength(1);
  });

  test('a long move fetches around the new position', async () => {
    const {services} = await renderWithCache();

    await act(async () => services.location.emitFix(getPositionAt(299_000)));

    expect(await findGoNowButton('Away')).toBeEnabled();
  });

  test('a pan inside the fetched area makes no request', async () => {
    const {server} = await renderWithCache();

    await panMap(getPositionAt(20_000));

    expect(server.getRequests('listNearbyRestrooms')).toHaveLength(1);
  });

  test('a filter fetches a match that lies beyond the 500 nearest', async () => {
    const crowd = Array.from({length: 500}, () => buildRestroom());
    const accessible = buildRestroom({
      name: 'Accessible',
      wheelchair: 'yes',
      ...getPositionAt(4000),
    });
    const {user} = await renderApp({restrooms: [...crowd, accessible]});
    await findGoNowButton('Restroom');

    await user.press(screen.getByRole('checkbox', {name: 'Wheelchair'}));

    expect(await findGoNowButton('Accessible')).toBeEnabled();
  });

  test('a filter makes no request when the cache covers 10 km', async () => {
    const {user, server} = await renderWithCache();

    await user.press(screen.getByRole('checkbox', {name: 'Wheelchair'}));

    expect(server.getRequests('listNearbyRestrooms')).toHaveLength(1);
  });

  test('a failed first read can be retried', async () => {
    const environment = createTestEnvironment({restrooms: [HOME]});
    environment.server.fail('listNearbyRestrooms', {times: 1});
    const {user} = await renderApp({environment});

    await user.press(await screen.findByRole('button', {name: 'Try again'}));

    expect(await findGoNowButton('Home')).toBeEnabled();
  });
});

describe('the cache', () => {
  test('serves Go Now at launch while the server hangs', async () => {
    const {server, restartApp} = await renderWithCache();
    server.hang('*');

    await restartApp();

    expect(screen.getByRole('button', {name: /^Go Now, Home/})).toBeEnabled();
  });

  test('shows its banner and age when a read fails', async () => {
    const {setOnline, restartApp} = await renderWithCache();
    await setOnline(false);

    await restartApp();

    expect(
      await screen.findByText('Offline · showing cached pins'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Updated just now')).toBeOnTheScreen();
  });

  test('drops its banner after a successful retry', async () => {
    const {server, restartApp} = await renderWithCache();
    server.fail('listNearbyRestrooms', {times: 1});
    const {user} = await restartApp();

    await user.press(await screen.findByRole('button', {name: 'Retry'}));

    await waitFor(() => expect(screen.queryByText(/cached pins/)).toBeNull());
  });

  test('is not replaced by browsing 300 km away', async () => {
    const {setOnline, restartApp} = await renderWithCache();
    await panMap(AWAY);
    await waitFor(() => expect(getMarker(AWAY.id)).toBeDefined());

    await setOnline(false);
    await restartApp();

    expect(await findGoNowButton('Home')).toBeEnabled();
  });

  test('holds the last area viewed when there is no position', async () => {
    const {setOnline, restartApp} = await renderApp({
      restrooms: [AWAY],
      location: 'denied',
    });
    await panMap(AWAY);
    await waitFor(() => expect(getMarker(AWAY.id)).toBeDefined());

    await setOnline(false);
    await restartApp();

    expect(getMarker(AWAY.id)).toBeDefined();
  });

  test('does not claim that an area outside it has no restrooms', async () => {
    const {services, setOnline} = await renderWithCache();
    await setOnline(false);

    await act(async () => services.location.emitFix(AWAY));

    expect(
      await screen.findByText('No saved restrooms here'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/No restrooms known nearby/)).toBeNull();
  });

  test('does not restore an evicted restroom after a restart', async () => {
    const {dependencies, setOnline, restartApp} = await renderWithCache();
    await setOnline(false);
    await act(async () => evictKnownRestroom(dependencies.store, HOME.id));

    await restartApp();

    expect(await findGoNowButton('No restroom in range')).toBeDisabled();
  });
});
