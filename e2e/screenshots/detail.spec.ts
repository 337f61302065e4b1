import {createId, getPositionAt} from '@test/builders';

import {
  getButton,
  getRadio,
  getSheetButton,
  openSampleRestroom,
} from '../support/controls';
import {test} from '../support/fixtures';

const EMAIL = 'sam@example.com';
const LONG_NAME =
  'Helsinki Central Railway Station lower concourse, behind the west ticket machine';

test('detail and its sheets', async ({page, phone, api, capture}) => {
  await openSampleRestroom({api, phone}, 'Ateneum Park Pavilion', EMAIL);
  await getButton(page, /^High-five/).waitFor();
  await capture('detail');

  await getButton(page, 'Verify').click();
  await capture('detail-verify');
  await getSheetButton(page, 'Close').click();

  await getButton(page, 'Rate').click();
  await capture('detail-rate-empty');
  await getRadio(page, '4 stars').click();
  await capture('detail-rate');
  await getSheetButton(page, 'Close').click();

  await getButton(page, 'Add note').evaluate(element =>
    element.scrollIntoView({block: 'center'}),
  );
  await capture('detail-notes');

  await getButton(page, /^Flag note/)
    .first()
    .click();
  await capture('detail-flag');
  await getSheetButton(page, 'Close').click();

  await getButton(page, 'Flag wrong information').scrollIntoViewIfNeeded();
  await capture('detail-stories');
});

test('own pin', async ({page, phone, api, capture}) => {
  await openSampleRestroom({api, phone}, 'Kaisaniemi Playground', EMAIL);
  await getButton(page, /^Hours/).click();
  await capture('detail-own');

  await getButton(page, 'Delete pin').click();
  await capture('detail-delete');
});

test('imported pin', async ({page, phone, api, capture}) => {
  const {id} = await api.importRestroom(getPositionAt(260, 40));
  await phone.launch({
    user: await api.signIn({email: EMAIL}),
    path: `/restrooms/${id}`,
  });
  await page.getByText('No notes yet').waitFor();
  await capture('detail-imported');

  await getButton(page, /^Wheelchair/).click();
  await capture('detail-attribute-report');
});

test('long name, as a guest', async ({page, phone, api, capture}) => {
  const {id} = await api.createRestroom({
    name: LONG_NAME,
    fee: 'paid',
    wheelchair: 'no',
    accessRestriction: 'customers',
    hours: 'Whenever the ticket hall is staffed, except on strike days',
  });
  await phone.launch({path: `/restrooms/${id}`});
  await getButton(page, 'Rate').waitFor();
  await capture('detail-long-name');

  await getButton(page, 'Rate').click();
  await capture('sign-in-prompt');
});

test('gone, offline and removed', async ({page, phone, api, capture}) => {
  await openSampleRestroom({api, phone}, 'Kaisaniemi underpass');
  await getButton(page, 'Rate').waitFor();
  await capture('detail-gone');

  await phone.setAirplaneMode(true);
  await phone.restart(new URL(page.url()).pathname);
  await page.getByText('Showing the details saved').waitFor();
  await capture('detail-offline');

  await phone.restart(`/restrooms/${createId()}`);
  await getButton(page, 'Try again').waitFor();
  await capture('detail-error');

  await phone.setAirplaneMode(false);
  await page.getByText('This restroom was removed').waitFor();
  await capture('detail-removed');
});
