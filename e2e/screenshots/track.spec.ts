import {getPositionAt} from '@test/builders';

import {buildGpxFile, importTrack} from '../support/finding';
import {expect, test} from '../support/fixtures';

test.beforeEach(async ({page, phone}) => {
  await phone.launch();
  await page.getByRole('button', {name: 'My route'}).click();
});

test('route import and timeline', async ({page, capture}) => {
  await capture('track-intro');

  await importTrack(page);
  await expect(page.getByText('Helsinki morning run')).toBeVisible();
  await capture('track');

  await page.getByRole('checkbox', {name: 'Changing table'}).click();
  await capture('track-filtered');

  await page.getByText(/^No restroom from/).scrollIntoViewIfNeeded();
  await capture('track-gap');

  await page.getByRole('button', {name: 'Remove route'}).click();
  await capture('track-remove');
});

test('route failures and an empty result', async ({page, phone, capture}) => {
  await importTrack(page, {name: 'route.gpx', text: '<gpx><trk>'});
  await expect(page.getByText('We can’t use this file')).toBeVisible();
  await capture('track-unreadable');

  await page.getByRole('button', {name: 'Cancel'}).click();
  await phone.setAirplaneMode(true);
  await importTrack(
    page,
    buildGpxFile('Forest loop', [
      getPositionAt(30_000),
      getPositionAt(34_000, 5),
    ]),
  );
  await expect(page.getByText('No connection')).toBeVisible();
  await capture('track-offline');

  await phone.setAirplaneMode(false);
  await page.getByRole('button', {name: 'Try again'}).click();
  await expect(page.getByText('No restrooms along this route')).toBeVisible();
  await capture('track-empty');

  await page.route('**/track-search', () => {});
  await page.getByRole('button', {name: /^Look up to/}).click();
  await capture('track-uploading');
});
