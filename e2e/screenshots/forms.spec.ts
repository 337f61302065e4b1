import {USER_POSITION} from '@test/builders';

import {getButton, getRadio, openSampleRestroom} from '../support/controls';
import {test} from '../support/fixtures';

const EMAIL = 'sam@example.com';

test('pin form', async ({page, phone, api, capture}) => {
  await api.createRestroom({
    name: 'Market Cabin',
    type: 'portable',
    fee: 'free',
    ...USER_POSITION,
  });
  await phone.launch({user: await api.signIn({email: EMAIL})});
  await getButton(page, 'Add a restroom').click();
  await page.getByLabel('Name (optional)').fill('West Lawn Cabin');
  await getRadio(page, 'Type: Portable').click();
  await capture('pin-form');

  await getRadio(page, '24 hours').click();
  await page.getByLabel('Access note (optional)').fill('Behind the stage.');
  await capture('pin-form-scrolled');

  await getButton(page, 'Save').click();
  await getButton(page, 'Add anyway').waitFor();
  await capture('pin-form-duplicate');

  await getButton(page, 'Close').click();
  await page.getByRole('dialog').waitFor({state: 'detached'});
  await getButton(page, 'Close').click();
  await capture('pin-form-discard');
});

test('pin form without location', async ({page, phone, api, capture}) => {
  await phone.launch({
    user: await api.signIn({email: EMAIL}),
    locationAccess: 'denied',
  });
  await getButton(page, 'Add a restroom').click();
  await getButton(page, 'Save').click();
  await capture('pin-form-no-location');
});

test('note and story forms', async ({page, phone, api, capture}) => {
  await openSampleRestroom({api, phone}, 'Oodi Library', EMAIL);
  await getButton(page, 'Post story').click();
  await capture('story-form');

  await getButton(page, 'Close').click();
  await getButton(page, 'Add note').click();
  await page
    .getByLabel('Your note')
    .fill('The lift is fixed, and there is a seat for nursing.');
  await capture('note-form');

  await page.route('**/notes', route =>
    route.fulfill({status: 500, json: {code: 'internal_error', message: ''}}),
  );
  await getButton(page, 'Save').click();
  await getButton(page, 'Retry').waitFor();
  await capture('note-form-error');
});
