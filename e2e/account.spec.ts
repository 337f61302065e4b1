import {createNote, getRestroom, listNotes} from '@/api/generated';

import {getButton, getSheetButton, signInWithCode} from './support/controls';
import {expect, test} from './support/fixtures';

test('a guest signs in on the hosted page, picks a name, and the action resumes', async ({
  page,
  phone,
  api,
}) => {
  const {id} = await api.createRestroom();
  await phone.launch({path: `/restrooms/${id}`});

  await getButton(page, 'Rate').click();
  await getSheetButton(page, 'Sign in').click();
  await signInWithCode(page, api, 'newcomer@example.com');
  await page.getByRole('textbox', {name: 'Display name'}).fill('newcomer');
  await getButton(page, 'Continue').click();

  await expect(page.getByRole('heading', {name: 'How was it?'})).toBeVisible();
});

test('a returning user signs in without the display name step', async ({
  page,
  phone,
  api,
}) => {
  const user = await api.createUser();
  await phone.launch({path: '/profile'});

  await getButton(page, 'Sign in').click();
  await signInWithCode(page, api, user.email);

  await expect(page.getByText(user.displayName!, {exact: true})).toBeVisible();
});

test('acceptance 11: deleting the account signs out, removes notes and keeps pins', async ({
  page,
  phone,
  api,
}) => {
  const user = await api.createUser();
  const path = {id: (await api.createRestroom({}, user)).id};
  await createNote({client: user.client, path, body: {text: 'By the gate.'}});
  await phone.launch({user, path: '/profile'});

  await getButton(page, 'Delete my account and data').click();
  await getSheetButton(page, 'Delete account').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  const client = api.guestClient;
  expect((await listNotes({client, path})).data?.items).toEqual([]);
  expect((await getRestroom({client, path})).data).toMatchObject({
    status: 'active',
    createdBy: null,
    contributor: null,
  });
});

test('a paired watch is listed', async ({page, phone, api}) => {
  await phone.launch({user: await api.createUser(), path: '/profile'});
  await getButton(page, 'Watches').click();

  await getButton(page, 'Pair a watch').click();

  await expect(getButton(page, /^Unpair /)).toBeVisible();
});
