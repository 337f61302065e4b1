import type {Locator, Page} from '@playwright/test';

import {getPositionAt} from '@test/builders';

import {getGoNowButton, getGoNowSheet, getMarker} from './support/finding';
import {expect, test} from './support/fixtures';

async function startDirections(page: Page): Promise<void> {
  await getGoNowButton(page).click();
  await page.getByRole('button', {name: 'Start directions'}).click();
}

/** Zooms out until a drag covers about 30 km, then drags until `marker` loads. */
async function panNorthUntilVisible(
  page: Page,
  marker: Locator,
): Promise<void> {
  await page.mouse.click(60, 300);
  await expect(async () => {
    await page.keyboard.press('-');
    await expect(page.getByText('Rings are 20 km apart')).toBeVisible({
      timeout: 1000,
    });
  }).toPass({intervals: [200], timeout: 30_000});

  await expect(async () => {
    await page.mouse.move(60, 300);
    await page.mouse.down();
    await page.mouse.move(60, 400, {steps: 4});
    // Without a pause, the map keeps gliding after the release.
    await page.waitForTimeout(200);
    await page.mouse.up();
    await expect(marker).toBeAttached({timeout: 1000});
  }).toPass({intervals: [0], timeout: 90_000});
}

test('acceptance 1: no pins within 5 km shows the empty state and disables Go Now', async ({
  api,
  page,
  phone,
}) => {
  await api.createRestroom(getPositionAt(20_000));

  await phone.launch();

  await expect(
    page.getByText('No restrooms known nearby – add one'),
  ).toBeVisible();
  await expect(getGoNowButton(page)).toBeDisabled();
});

test('acceptance 3: Go Now names the nearest pin and opens directions to it', async ({
  api,
  page,
  phone,
}) => {
  await api.createRestroom({name: 'Far kiosk', ...getPositionAt(900, 90)});
  const nearest = await api.createRestroom({
    name: 'Near kiosk',
    ...getPositionAt(300),
  });
  await phone.launch();

  await getGoNowButton(page).click();
  const sheet = getGoNowSheet(page);
  await expect(sheet.getByRole('heading', {name: 'Near kiosk'})).toBeVisible();
  await expect(sheet.getByText('300 m N', {exact: true})).toBeVisible();
  await sheet.getByRole('button', {name: 'Start directions'}).click();

  await expect
    .poll(() => phone.getLastOpenedLink())
    .toBe(
      `maps://?daddr=${nearest.lat.toFixed(6)},${nearest.lng.toFixed(6)}&dirflg=w`,
    );
});

test('acceptance 4: with no accessible pin, Go Now offers the nearest and says that filters were ignored', async ({
  api,
  page,
  phone,
}) => {
  await api.createRestroom({name: 'Cellar toilet', wheelchair: 'no'});
  await phone.launch();
  await page.getByRole('checkbox', {name: 'Wheelchair'}).click();

  await getGoNowButton(page).click();

  const sheet = getGoNowSheet(page);
  await expect(
    sheet.getByRole('heading', {name: 'Cellar toilet'}),
  ).toBeVisible();
  await expect(sheet.getByText(/Filters ignored/)).toBeVisible();
});

test('acceptance 10: with location denied, Go Now shows "Location needed" with a settings button', async ({
  page,
  phone,
}) => {
  await phone.launch({locationAccess: 'denied'});

  await getGoNowButton(page).click();
  const sheet = page.getByRole('dialog', {name: 'Location needed'});
  await expect(sheet.getByText('Location needed')).toBeVisible();
  await sheet.getByRole('button', {name: 'Open settings'}).click();

  await expect.poll(() => phone.getLastOpenedLink()).toBe('app-settings:');
});

test('Go Now skips a restroom that its imported hours mark closed', async ({
  api,
  page,
  phone,
}) => {
  await api.importRestroom(getPositionAt(100), {opening_hours: 'off'});
  await api.importRestroom(getPositionAt(400), {
    name: 'Station',
    opening_hours: '24/7',
  });
  await phone.launch();

  await getGoNowButton(page).click();

  const sheet = getGoNowSheet(page);
  await expect(sheet.getByRole('heading', {name: 'Station'})).toBeVisible();
  await expect(sheet.getByText('Open 24 hours')).toBeVisible();
});

test('after panning 300 km away and going offline, Go Now works where the user stands', async ({
  api,
  page,
  phone,
}) => {
  const home = await api.createRestroom({name: 'Home kiosk'});
  await api.createRestroom({name: 'Far kiosk', ...getPositionAt(300_000)});
  await phone.launch();
  await expect(getMarker(page, 'Home kiosk')).toBeVisible();

  await panNorthUntilVisible(page, getMarker(page, 'Far kiosk'));
  await phone.setAirplaneMode(true);
  await phone.restart();
  await startDirections(page);

  await expect
    .poll(() => phone.getLastOpenedLink())
    .toContain(home.lat.toFixed(6));
});

test('launch and Go Now do not wait for a server that hangs', async ({
  api,
  page,
  phone,
}) => {
  const restroom = await api.createRestroom({name: 'Market hall'});
  await phone.launch();
  await expect(getGoNowButton(page)).toContainText('Market hall');
  // The handler never answers. A timeout would show the cached banner.
  await page.route('**/restrooms?*', () => {});

  await phone.restart();
  await startDirections(page);

  await expect
    .poll(() => phone.getLastOpenedLink())
    .toContain(restroom.lat.toFixed(6));
  await expect(page.getByText(/showing cached pins/)).toHaveCount(0);
});

test.describe('with the imported Helsinki sample', () => {
  test.use({seed: 'osm'});

  test('Go Now leads to the imported restroom beside the user', async ({
    api,
    page,
    phone,
  }) => {
    const restrooms = await api.listRestrooms();
    const nearest = restrooms.find(({hours}) => hours === null)!;
    await phone.launch({position: {lat: nearest.lat, lng: nearest.lng + 1e-5}});

    await startDirections(page);

    await expect
      .poll(() => phone.getLastOpenedLink())
      .toContain(`${nearest.lat.toFixed(6)},${nearest.lng.toFixed(6)}`);
  });
});
