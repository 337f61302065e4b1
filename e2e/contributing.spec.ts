import {getRestroom, verifyRestroom} from '@/api/generated';
import {getDistanceMeters} from '@/domain/geometry';

import {USER_POSITION, getPositionAt} from '@test/builders';

import {getButton, getRadio, getSheetButton} from './support/controls';
import {getGoNowButton} from './support/finding';
import {expect, test} from './support/fixtures';

test('acceptance 2: a new portable, free pin appears and earns 10 points', async ({
  page,
  phone,
  api,
}) => {
  await phone.launch({user: await api.createUser()});

  await getButton(page, 'Add a restroom').first().click();
  await page.getByLabel('Name (optional)').fill('Trailhead Cabin');
  await getRadio(page, 'Type: Portable').click();
  await getRadio(page, 'Fee: Free').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Trailhead Cabin')).toBeVisible();
  expect(await api.listRestrooms()).toMatchObject([
    {type: 'portable', fee: 'free'},
  ]);
  await getButton(page, 'Profile').click();
  await expect(page.getByText('10 points', {exact: true})).toBeVisible();
  await expect(page.getByText('Potty Rookie · Rank 1 of 5')).toBeVisible();
});

test('acceptance 5: three gone reports skip a pin until it is verified present', async ({
  page,
  phone,
  api,
}) => {
  const {id} = await api.createRestroom({name: 'Near', ...getPositionAt(100)});
  await api.createRestroom({name: 'Far', ...getPositionAt(600)});
  for (const {client} of [await api.createUser(), await api.createUser()]) {
    await verifyRestroom({client, path: {id}, body: {outcome: 'gone'}});
  }
  await phone.launch({user: await api.createUser()});
  async function verifyMarker(markerName: string, outcome: string) {
    await getButton(page, markerName).click();
    await getButton(page, 'Verify').click();
    await getRadio(page, outcome).click();
    await getSheetButton(page, /^Submit/).click();
    await getButton(page, 'Back').click();
  }

  await verifyMarker('Near', 'Gone');
  await expect(getGoNowButton(page)).toContainText('Far');

  await verifyMarker('Near, reported gone', 'Still here');
  await expect(getGoNowButton(page)).toContainText('Near');
});

test('acceptance 6: the owner cannot rate or high-five their pin', async ({
  page,
  phone,
  api,
}) => {
  const user = await api.createUser();
  const {id} = await api.createRestroom({}, user);

  await phone.launch({user, path: `/restrooms/${id}`});

  await expect(getButton(page, 'Rate')).toBeDisabled();
  await expect(getButton(page, /^High-five/)).toBeDisabled();
});

test('acceptance 7: two taps on High-five count once and earn the owner 1 point', async ({
  page,
  phone,
  api,
}) => {
  const owner = await api.createUser();
  const {id} = await api.createRestroom({}, owner);
  await phone.launch({user: await api.createUser(), path: `/restrooms/${id}`});

  await getButton(page, /^High-five/).dblclick();

  await expect(getButton(page, 'High-fived · 1')).toBeVisible();
  await expect
    .poll(async () => (await api.signIn({email: owner.email})).points)
    .toBe(11);
});

test('acceptance 8: a note at 49 points promotes to Stall Scout', async ({
  page,
  phone,
  api,
}) => {
  const {id} = await api.createRestroom();
  await phone.launch({
    user: await api.createUser({points: 49}),
    path: `/restrooms/${id}`,
  });

  await getButton(page, 'Add note').click();
  await page.getByLabel('Your note').fill('Clean and warm.');
  await getButton(page, 'Save').click();

  await expect(
    page.getByRole('heading', {name: 'You’re a Stall Scout'}),
  ).toBeVisible();
  await getButton(page, 'Keep going').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Profile').click();
  await expect(page.getByText('149 to Flush Finder')).toBeVisible();
  await expect(
    page.getByRole('progressbar', {name: 'Progress to Flush Finder'}),
  ).toHaveAttribute('aria-valuenow', '0');
});

test('dragging the marker moves the saved pin', async ({page, phone, api}) => {
  await phone.launch({user: await api.createUser()});
  await getButton(page, 'Add a restroom').first().click();

  await page.getByTestId('draggable-marker').hover();
  const {x, y, width, height} = (await page
    .getByTestId('draggable-marker')
    .boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 100, y + height / 2, {steps: 50});
  await page.mouse.up();
  await getButton(page, 'Save').click();

  await expect(getGoNowButton(page)).toBeEnabled();
  const [pin] = await api.listRestrooms();
  // At zoom 17 in Helsinki, 100 dp is 59 m.
  expect(getDistanceMeters(pin, getPositionAt(59, 90))).toBeLessThan(5);
});

test('"Add anyway" saves a pin beside a duplicate', async ({
  page,
  phone,
  api,
}) => {
  await api.createRestroom(USER_POSITION);
  await phone.launch({user: await api.createUser()});
  await getButton(page, 'Add a restroom').click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Add anyway').click();

  await expect.poll(() => api.listRestrooms()).toHaveLength(2);
});

for (const preset of [
  '24 hours',
  'Sunrise to sunset',
  '6am-10pm',
  'Mon-Fri 9am-5pm',
]) {
  test(`the hours preset "${preset}" gives the pin a schedule`, async ({
    page,
    phone,
    api,
  }) => {
    await phone.launch({user: await api.createUser()});
    await getButton(page, 'Add a restroom').first().click();

    await getRadio(page, preset).click();
    await getButton(page, 'Save').click();

    await expect
      .poll(
        async () =>
          (await api.listRestrooms())[0]?.openingSchedule?.intervals[0].state,
      )
      .toBe('open');
  });
}

test('a note with emoji, right-to-left text and markup comes back as typed', async ({
  page,
  phone,
  api,
}) => {
  const text = '🚻 مرحاض "clean" <b>bold</b> & \'dry\'';
  const {id} = await api.createRestroom();
  const path = `/restrooms/${id}`;
  await phone.launch({user: await api.createUser(), path});
  await getButton(page, 'Add note').click();
  await page.getByLabel('Your note').fill(text);
  await getButton(page, 'Save').click();
  await getButton(page, 'Delete my note').waitFor();

  await phone.restart(path);

  await expect(page.getByText(text, {exact: true})).toBeVisible();
});

test('a rating changes the average', async ({page, phone, api}) => {
  const {id} = await api.createRestroom();
  await phone.launch({user: await api.createUser(), path: `/restrooms/${id}`});

  await getButton(page, 'Rate').click();
  await getRadio(page, '4 stars').click();
  await getButton(page, 'Submit · +2 points').click();

  await expect(page.getByLabel('Rated 4.0 out of 5, 1 rating')).toBeVisible();
});

test('a report changes what the wheelchair filter finds', async ({
  page,
  phone,
  api,
}) => {
  const {id} = await api.importRestroom(getPositionAt(100), {name: 'Near'});
  await api.createRestroom({
    name: 'Far',
    wheelchair: 'yes',
    ...getPositionAt(600),
  });
  await phone.launch({user: await api.createUser()});
  await getButton(page, 'Near').click();

  await getButton(page, /^Wheelchair: Unknown/).click();
  await getSheetButton(page, 'Yes').click();

  await expect(
    getButton(page, 'Wheelchair: Yes. Reported by visitors'),
  ).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('checkbox', {name: 'Wheelchair'}).click();
  await expect(getButton(page, 'Near')).toBeVisible();
  await expect(getGoNowButton(page)).toContainText('Near');
  const {data} = await getRestroom({client: api.guestClient, path: {id}});
  expect(data?.wheelchair).toBe('yes');
});
