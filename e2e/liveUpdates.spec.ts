import {deleteRestroom, giveHighFive} from '@/api/generated';

import {getPositionAt} from '@test/builders';

import {expect, test} from './support/fixtures';

const HIGH_FIVE_BANNER = {name: 'Notification: You got a high-five'};

test('another user’s pin appears and disappears without a reload', async ({
  api,
  page,
  phone,
}) => {
  const owner = await api.createUser();
  const map = page.getByTestId('map');
  await api.createRestroom({name: 'Market hall', ...getPositionAt(200, 180)});
  await phone.launch();
  await expect(map.getByRole('button', {name: /Market hall/})).toBeVisible();

  const {id} = await api.createRestroom(
    {name: 'Harbour kiosk', ...getPositionAt(200)},
    owner,
  );
  await expect(map.getByRole('button', {name: /Harbour kiosk/})).toBeVisible();

  await deleteRestroom({client: owner.client, path: {id}});
  await expect(map.getByRole('button', {name: /Harbour kiosk/})).toHaveCount(0);
});

test('a high-five notification opens the restroom', async ({
  api,
  page,
  phone,
}) => {
  const owner = await api.createUser();
  const visitor = await api.createUser();
  const {id} = await api.createRestroom({name: 'Market hall'}, owner);
  await phone.launch({user: owner});
  await expect(page.getByTestId('map')).toBeVisible();

  await giveHighFive({client: visitor.client, path: {id}});
  await page.getByRole('button', HIGH_FIVE_BANNER).click();

  await expect(page.getByRole('button', {name: 'Edit pin'})).toBeVisible();
});

test('a high-five missed while the app was closed arrives once', async ({
  api,
  page,
  phone,
}) => {
  const owner = await api.createUser();
  const [firstVisitor, secondVisitor] = [
    await api.createUser(),
    await api.createUser(),
  ];
  const {id} = await api.createRestroom({}, owner);
  await giveHighFive({client: firstVisitor.client, path: {id}});
  await phone.launch({user: owner});
  await expect(page.getByRole('button', HIGH_FIVE_BANNER)).toBeVisible();

  await phone.restart();
  // Messages arrive in order, so a repeat of the first would precede this one.
  await giveHighFive({client: secondVisitor.client, path: {id}});

  await expect
    .poll(async () => (await phone.getState()).notifications)
    .toMatchObject([
      {body: expect.stringContaining(firstVisitor.displayName!)},
      {body: expect.stringContaining(secondVisitor.displayName!)},
    ]);
});
