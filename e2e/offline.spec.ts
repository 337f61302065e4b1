import type {Page} from '@playwright/test';

import {getMe, listNotes} from '@/api/generated';

import {USER_POSITION} from '@test/builders';

import type {TestUser} from './support/Api';
import {getButton} from './support/controls';
import {getMarker} from './support/finding';
import {expect, test} from './support/fixtures';

async function savePinName(page: Page, name: string) {
  await page.getByLabel('Name (optional)').fill(name);
  await getButton(page, /^Save/).click();
  await expect(getButton(page, 'Clear selection')).toBeVisible();
}

async function addPin(page: Page, name: string) {
  await getButton(page, 'Add a restroom').first().click();
  await savePinName(page, name);
}

async function getPoints({client}: TestUser) {
  const {data} = await getMe({client, throwOnError: true});
  return data.points;
}

test('acceptance 9: an offline pin is pending, then syncs and earns points', async ({
  api,
  page,
  phone,
}) => {
  const user = await api.createUser();
  await phone.launch({user, isAirplaneMode: true});

  await addPin(page, 'Tunnel cabin');
  await expect(page.getByText('Pending', {exact: true}).first()).toBeVisible();
  expect(await api.listRestrooms()).toEqual([]);

  await phone.setAirplaneMode(false);

  await expect(page.getByText('+10 points')).toBeVisible();
  await expect(page.getByText('Pending', {exact: true})).toHaveCount(0);
  await expect(getMarker(page, 'Tunnel cabin')).toBeVisible();
  expect(await api.listRestrooms()).toMatchObject([{name: 'Tunnel cabin'}]);
  expect(await getPoints(user)).toBe(10);
});

test('a pin, two edits and a note survive an offline restart', async ({
  api,
  page,
  phone,
}) => {
  const user = await api.createUser();
  await phone.launch({user, isAirplaneMode: true});
  await addPin(page, 'Name 1');
  for (const editNumber of [2, 3]) {
    await getMarker(page, `Name ${editNumber - 1}`).click();
    await getButton(page, 'Edit pin').click();
    await savePinName(page, `Name ${editNumber}`);
  }
  await getMarker(page, 'Name 3').click();
  await getButton(page, 'Add note').click();
  await page.getByLabel('Your note').fill('Behind the gate');
  await getButton(page, /^Save/).click();
  await expect(page.getByLabel('Your note')).toHaveCount(0);

  await phone.restart();
  await expect(getMarker(page, 'Name 3')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect(page.getByText('4 changes sent · +12 points')).toBeVisible();
  const restrooms = await api.listRestrooms();
  expect(restrooms).toMatchObject([{name: 'Name 3'}]);
  const {data: notes} = await listNotes({
    client: user.client,
    path: {id: restrooms[0].id},
  });
  expect(notes?.items).toMatchObject([{text: 'Behind the gate'}]);
  expect(await getPoints(user)).toBe(12);
});

test('a lost reply leaves one pin and one award', async ({
  api,
  page,
  phone,
}) => {
  const user = await api.createUser();
  const statuses: number[] = [];
  await page.route('**/restrooms', async route => {
    const response = await route.fetch();
    statuses.push(response.status());
    await (statuses.length === 1 ? route.abort() : route.fulfill({response}));
  });
  await phone.launch({user});

  await addPin(page, 'Tunnel cabin');

  await expect(page.getByText('1 change sent')).toBeVisible();
  expect(statuses).toEqual([201, 201]);
  expect(await api.listRestrooms()).toHaveLength(1);
  expect(await getPoints(user)).toBe(10);
});

test('a queued duplicate can verify the existing pin from Not sent', async ({
  api,
  page,
  phone,
}) => {
  const user = await api.createUser();
  await api.createRestroom({name: 'Market hall', ...USER_POSITION});
  await phone.launch({user, isAirplaneMode: true});
  await addPin(page, 'Same spot');
  await phone.setAirplaneMode(false);
  await expect(page.getByText('1 change couldn’t be sent')).toBeVisible();

  await getButton(page, 'Profile').click();
  await getButton(page, /^Not sent/).click();
  await getButton(page, 'Verify existing').click();

  await expect(page.getByText('Everything’s sent')).toBeVisible();
  expect(await api.listRestrooms()).toMatchObject([
    {name: 'Market hall', lastVerifiedAt: expect.any(String)},
  ]);
  expect(await getPoints(user)).toBe(5);
});
