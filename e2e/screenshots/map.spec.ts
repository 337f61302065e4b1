import {getPositionAt} from '@test/builders';

import {getGoNowButton} from '../support/finding';
import {expect, test} from '../support/fixtures';

const LONG_NAME =
  'Helsinki Central Railway Station lower concourse, behind the west ticket machines';

test('map, Go Now, list and search', async ({page, phone, capture}) => {
  await phone.launch();
  await expect(getGoNowButton(page)).toBeEnabled();
  await capture('map');

  await getGoNowButton(page).click();
  await capture('go-now');

  await page.getByRole('button', {name: 'Close', exact: true}).click();
  await page.getByRole('button', {name: 'Show list'}).click();
  await capture('list');

  await page.getByRole('searchbox').fill('ka');
  await capture('search');

  await page.getByRole('searchbox').fill('no such name');
  await capture('search-empty');
});

test('map offline and without location', async ({page, phone, capture}) => {
  await phone.launch();
  await expect(getGoNowButton(page)).toBeEnabled();
  await phone.setAirplaneMode(true);
  await capture('map-offline');

  await phone.setPosition(getPositionAt(300_000));
  await expect(page.getByText('No saved restrooms here')).toBeVisible();
  await capture('map-not-saved');

  await phone.updateState({isAirplaneMode: false, position: getPositionAt(0)});
  await expect(getGoNowButton(page)).toBeEnabled();
  await phone.setLocationAccess('denied');
  await getGoNowButton(page).click();
  await capture('location-needed');
});

test('a pin saved offline', async ({api, page, phone, capture}) => {
  await phone.launch({user: await api.createUser()});
  await expect(getGoNowButton(page)).toBeEnabled();
  await phone.setAirplaneMode(true);
  await page.getByRole('button', {name: 'Add a restroom'}).click();
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByText(/1 pin to sync/)).toBeVisible();
  await capture('map-pending');
});

test.describe('without sample data', () => {
  test.use({seed: 'none'});

  test('first launch without a fix', async ({page, phone, capture}) => {
    await phone.launch({locationAccess: 'pending'});
    await expect(page.getByText('Finding your location…')).toBeVisible();
    await capture('map-locating');

    await phone.setLocationAccess('denied');
    await capture('map-world');

    await page.getByRole('button', {name: 'Show list'}).click();
    await capture('list-no-location');
  });

  test('empty, nearest known and all closed', async ({
    api,
    page,
    phone,
    capture,
  }) => {
    await phone.launch({user: await api.createUser()});
    await expect(page.getByText(/No restrooms known nearby/)).toBeVisible();
    await capture('map-empty');

    await api.createRestroom({
      name: 'Seurasaari beach',
      ...getPositionAt(7000),
    });
    await expect(page.getByText('Nearest known')).toBeVisible();
    await capture('map-nearest-known');

    await api.createRestroom({
      name: 'Night kiosk',
      hours: 'Su 04:00-04:05',
      ...getPositionAt(30_100),
    });
    await phone.setPosition(getPositionAt(30_000));
    await expect(page.getByText('Opens first')).toBeVisible();
    await capture('map-all-closed');
  });

  test('warnings and a long name outside the bundled streets', async ({
    api,
    page,
    phone,
    capture,
  }) => {
    await api.createRestroom({
      name: LONG_NAME.slice(0, 80),
      type: 'portable',
      fee: 'paid',
      changingTable: 'yes',
      accessRestriction: 'customers',
      hours: '24/7',
      ...getPositionAt(20_250),
    });
    await api.importRestroom(getPositionAt(19_600, 1));
    await phone.launch({position: getPositionAt(20_000)});
    await expect(getGoNowButton(page)).toBeEnabled();
    await capture('map-outside-streets');

    await page.getByRole('button', {name: 'Show list'}).click();
    await capture('list-long-name');

    await page.getByRole('checkbox', {name: 'Wheelchair'}).click();
    await capture('list-no-match');

    await getGoNowButton(page).click();
    await capture('go-now-warnings');

    await page.getByRole('button', {name: 'Close', exact: true}).click();
    await page.getByRole('searchbox').fill('central');
    await page.getByRole('button', {name: /^Helsinki Central.*north/}).click();
    await page.getByRole('button', {name: 'Back'}).click();
    await page.getByRole('button', {name: 'Show map'}).click();
    await capture('map-selected');
  });
});
