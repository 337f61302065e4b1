import {act, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {USER_POSITION, buildRestroom, getPositionAt} from '@test/builders';
import {expectAccessibleControls} from '@test/expectAccessibleControls';
import {findGoNowButton} from '@test/mapScreen';
import {buildSchedule} from '@test/openingSchedules';
import {renderApp} from '@test/renderApp';

const NEAR = buildRestroom({name: 'Near', ...getPositionAt(300)});
const FAR = buildRestroom({
  name: 'Far',
  accessRestriction: 'customers',
  ...getPositionAt(900),
});

async function openConfirmation(restrooms = [FAR, NEAR]) {
  const app = await renderApp({restrooms});
  await app.user.press(await findGoNowButton('Near'));
  await screen.findByRole('heading', {name: 'Near'});
  return app;
}

function getStartButton() {
  return screen.getByRole('button', {name: 'Start directions'});
}

describe('the confirm sheet', () => {
  test('opens directions in the platform’s maps app', async () => {
    const {user, services} = await openConfirmation();

    await user.press(getStartButton());

    const destination = `${NEAR.lat.toFixed(6)},${NEAR.lng.toFixed(6)}`;
    expect(services.links.openUrl.mock.calls).toEqual([
      [
        Platform.select({
          ios: `maps://?daddr=${destination}&dirflg=w`,
          android: `google.navigation:q=${destination}&mode=w`,
        }),
      ],
    ]);
  });

  test('opens without a request', async () => {
    const {user, server} = await renderApp({restrooms: [NEAR]});
    const button = await findGoNowButton('Near');
    const requestCount = server.requests.length;

    await user.press(button);

    expect(getStartButton()).toBeOnTheScreen();
    expect(server.requests).toHaveLength(requestCount);
  });

  test('labels every control', async () => {
    await openConfirmation();

    expectAccessibleControls();
  });

  test.each([
    ['Nearest restroom', null],
    ['Nearest open restroom', buildSchedule(Date.now(), [[-1, 3]])],
  ])('is headed "%s" as the hours allow', async (heading, openingSchedule) => {
    await openConfirmation([{...NEAR, openingSchedule}]);

    expect(screen.getByText(heading)).toBeOnTheScreen();
  });

  test('passes the travel mode to the maps app', async () => {
    const {user, services} = await openConfirmation();

    await user.press(screen.getByRole('radio', {name: 'Drive'}));
    await user.press(getStartButton());

    expect(services.links.openUrl.mock.lastCall[0]).toMatch(/=d$/);
  });

  test('shows the warnings of a chosen alternative', async () => {
    const {user} = await openConfirmation();

    await user.press(screen.getByRole('button', {name: /^Far, 900 m/}));

    expect(screen.getByText(/For customers only/)).toBeOnTheScreen();
  });

  test('opens directions to a chosen alternative', async () => {
    const {user, services} = await openConfirmation();

    await user.press(screen.getByRole('button', {name: /^Far, 900 m/}));
    await user.press(getStartButton());

    expect(services.links.openUrl.mock.lastCall[0]).toContain(
      FAR.lat.toFixed(6),
    );
  });

  test('keeps its restroom when another becomes nearer', async () => {
    const {services} = await openConfirmation();

    await act(async () => services.location.emitFix(getPositionAt(650)));

    expect(screen.getByRole('heading', {name: 'Near'})).toBeOnTheScreen();
  });

  test('closes when a new fix shows that the user is elsewhere', async () => {
    const {services} = await openConfirmation();

    await act(async () => services.location.emitFix(getPositionAt(4000)));

    expect(screen.queryByRole('heading', {name: 'Near'})).toBeNull();
    expect(await findGoNowButton('Far')).toBeOnTheScreen();
  });

  test('says that the filters were ignored', async () => {
    const {user} = await renderApp({restrooms: [NEAR]});
    await user.press(screen.getByRole('checkbox', {name: 'Wheelchair'}));

    await user.press(await findGoNowButton('Near'));

    expect(screen.getByText(/Filters ignored/)).toBeOnTheScreen();
  });

  test('says when no maps app answers', async () => {
    const {user, services} = await openConfirmation();
    services.links.openUrl.mockResolvedValue(false);

    await user.press(getStartButton());

    expect(
      await screen.findByText(/couldn’t open a maps app/),
    ).toBeOnTheScreen();
  });
});

describe('without a usable restroom', () => {
  test('nothing within 5 km disables the button and invites a pin', async () => {
    await renderApp();

    expect(await findGoNowButton('No restroom in range')).toBeDisabled();
    expect(
      screen.getByText('No restrooms known nearby – add one'),
    ).toBeOnTheScreen();
  });

  test('a restroom within 10 km is offered as the nearest known', async () => {
    await renderApp({restrooms: [{...FAR, ...getPositionAt(7000)}]});

    expect(await screen.findByText('Nearest known')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /^Far, 7 km/})).toBeOnTheScreen();
  });

  test('when all are closed, the first to open is shown', async () => {
    await renderApp({
      restrooms: [
        {...NEAR, openingSchedule: buildSchedule(Date.now(), [[6, 9]])},
        {...FAR, openingSchedule: buildSchedule(Date.now(), [[2, 9]])},
      ],
    });

    expect(await findGoNowButton('Nothing open')).toBeDisabled();
    expect(
      screen.getByRole('button', {name: /^Far, .*Closed · opens/}),
    ).toBeOnTheScreen();
  });
});

describe('without a fix', () => {
  test('the button waits for the first one', async () => {
    await renderApp({location: 'pending'});

    expect(await findGoNowButton('Finding your location')).toBeBusy();
  });

  test.each([
    ['denied', 'openAppSettings'],
    ['servicesOff', 'openLocationSettings'],
  ])('%s leads to the right settings', async (location, method) => {
    const {user, services} = await renderApp({location});
    await user.press(await findGoNowButton('Location needed'));

    await user.press(screen.getByRole('button', {name: 'Open settings'}));

    expect(services.links[method]).toHaveBeenCalledTimes(1);
  });

  test('"Try again" restarts the location watch', async () => {
    const {user, services} = await renderApp({location: 'unavailable'});
    const watchPosition = jest.spyOn(services.location, 'watchPosition');
    await user.press(await findGoNowButton('Location needed'));

    await user.press(screen.getByRole('button', {name: 'Try again'}));

    expect(watchPosition).toHaveBeenCalledTimes(1);
  });

  test('the sheet closes by itself once location is granted', async () => {
    const {user, services} = await renderApp({
      restrooms: [NEAR],
      location: 'denied',
    });
    await user.press(await findGoNowButton('Location needed'));

    await act(async () => services.location.emitFix(USER_POSITION));

    await waitFor(() => expect(screen.queryByText('Open settings')).toBeNull());
    expect(await findGoNowButton('Near')).toBeEnabled();
  });
});
