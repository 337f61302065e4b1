import {USER_POSITION, getPositionAt} from '@test/builders';

import {
  buildGpxFile,
  getGoNowButton,
  getGoNowSheet,
  importTrack,
} from './support/finding';
import {expect, test} from './support/fixtures';

test('an imported route keeps Go Now working at its far end, offline and after a restart', async ({
  api,
  page,
  phone,
}) => {
  const finish = getPositionAt(120_000);
  const restroom = await api.createRestroom({
    name: 'Lakeside hut',
    ...getPositionAt(119_800),
  });
  await phone.launch();
  await page.getByRole('button', {name: 'My route'}).click();
  await importTrack(page, buildGpxFile('Long ride', [USER_POSITION, finish]));
  await expect(
    page.getByRole('button', {name: /^Lakeside hut, at/}),
  ).toBeVisible();

  await phone.updateState({isAirplaneMode: true, position: finish});
  await phone.restart();
  await getGoNowButton(page).click();
  await getGoNowSheet(page)
    .getByRole('button', {name: 'Start directions'})
    .click();

  await expect
    .poll(() => phone.getLastOpenedLink())
    .toContain(restroom.lat.toFixed(6));
});

test('an out-and-back route lists a restroom at both passes', async ({
  api,
  page,
  phone,
}) => {
  await api.createRestroom({name: 'Park hut', ...getPositionAt(1000)});
  await phone.launch();
  await page.getByRole('button', {name: 'My route'}).click();

  await importTrack(
    page,
    buildGpxFile('Out and back', [
      USER_POSITION,
      getPositionAt(3000),
      USER_POSITION,
    ]),
  );

  await expect(page.getByRole('button', {name: /^Park hut, at/})).toHaveText([
    /^1\.0 km/,
    /^5\.0 km/,
  ]);
  await expect(page.getByText('Longest gap: 4.0 km')).toBeVisible();
});

test('a truncated file gets a message that names the cause', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await page.getByRole('button', {name: 'My route'}).click();

  await importTrack(page, {name: 'route.gpx', text: '<gpx><trk><trkseg>'});

  await expect(page.getByText(/incomplete or isn’t GPX/)).toBeVisible();
});
