import {createNote, flagNote} from '@/api/generated';

import type {Api} from './support/Api';
import {getButton, getRadio} from './support/controls';
import {expect, test} from './support/fixtures';

const NOTE_TEXT = 'Cheap repairs, call now';

async function createRestroomWithNote(api: Api) {
  const {id} = await api.createRestroom();
  const author = await api.createUser({displayName: 'advertiser'});
  const {data: note} = await createNote({
    client: author.client,
    path: {id},
    body: {text: NOTE_TEXT},
    throwOnError: true,
  });
  return {note, path: `/restrooms/${id}`};
}

test('a note flagged by three users disappears, and returns when a moderator restores it', async ({
  page,
  phone,
  api,
}) => {
  const {note, path} = await createRestroomWithNote(api);
  for (const {client} of [await api.createUser(), await api.createUser()]) {
    await flagNote({client, path: {id: note.id}, body: {reason: 'spam'}});
  }
  await phone.launch({user: await api.createUser(), path});

  await getButton(page, 'Flag note by advertiser').click();
  await getRadio(page, 'Spam or advertising').click();
  await getButton(page, 'Send flag').click();
  await expect(page.getByText('No notes yet')).toBeVisible();

  await phone.launch({
    user: await api.createUser({isModerator: true}),
    path: '/profile',
  });
  await getButton(page, 'Moderation queue, 1').click();
  await getButton(page, 'Restore').click();
  await expect(page.getByText('Nothing to review')).toBeVisible();

  await phone.launch({user: await api.createUser(), path});
  await expect(page.getByText(NOTE_TEXT)).toBeVisible();
});

test('a blocked user’s note is hidden until they are unblocked', async ({
  page,
  phone,
  api,
}) => {
  const {path} = await createRestroomWithNote(api);
  await phone.launch({user: await api.createUser(), path});

  await getButton(page, 'Flag note by advertiser').click();
  await getButton(page, 'Block advertiser').click();
  await expect(page.getByText('No notes yet')).toBeVisible();

  await phone.restart('/profile');
  await getButton(page, 'Blocked users').click();
  await getButton(page, 'Unblock advertiser').click();
  await page.getByText('You haven’t blocked anyone').waitFor();
  await phone.restart(path);
  await expect(page.getByText(NOTE_TEXT)).toBeVisible();
});
