import {blockUser} from '@/api/generated';

import {
  getButton,
  getRadio,
  getSheetButton,
  signInWithCode,
} from '../support/controls';
import {test} from '../support/fixtures';

test('profile and its screens', async ({page, phone, api, capture}) => {
  const user = await api.signIn({email: 'sam@example.com'});
  const spammer = await api.signIn({email: 'fixit@example.com'});
  await blockUser({client: user.client, path: {userId: spammer.id}});
  await phone.launch({user, path: '/profile'});
  await page.getByText(/Rank \d of/).waitFor();
  await capture('profile');

  for (const [label, name] of [
    [/^My pins/, 'my-pins'],
    [/^My stories/, 'my-stories'],
    ['Blocked users', 'blocked-users'],
    ['About and privacy', 'about'],
  ] as const) {
    await getButton(page, label).click();
    await capture(name);
    await getButton(page, 'Back').click();
  }

  await getButton(page, 'Watches').click();
  await getButton(page, 'Pair a watch').click();
  await getButton(page, /^Unpair /).waitFor();
  await capture('watches');
  await getButton(page, 'Back').click();

  await getButton(page, 'Sign out').click();
  await capture('sign-out');
  await getSheetButton(page, 'Close').click();

  await getButton(page, 'Delete my account and data').click();
  await capture('delete-account');
});

test('a new account', async ({page, phone, api, capture}) => {
  await phone.launch({path: '/profile'});
  await capture('profile-guest');

  await getButton(page, 'Sign in').click();
  await page
    .frameLocator('iframe')
    .getByLabel('Email', {exact: true})
    .waitFor();
  await capture('sign-in');

  await signInWithCode(page, api, 'newcomer@example.com');
  await page.getByRole('textbox', {name: 'Display name'}).fill('stroller_sam');
  await getButton(page, 'Continue').click();
  await page.getByText('That name is taken').waitFor();
  await capture('display-name');

  await page.getByRole('textbox', {name: 'Display name'}).fill('newcomer');
  await getButton(page, 'Continue').click();
  for (const [label, name] of [
    [/^My pins/, 'my-pins-empty'],
    [/^My stories/, 'my-stories-empty'],
  ] as const) {
    await getButton(page, label).click();
    await capture(name);
    await getButton(page, 'Back').click();
  }
});

test('sign-in code and offline', async ({page, phone, capture}) => {
  await phone.launch({path: '/profile', isAirplaneMode: true});
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Try again').waitFor();
  await capture('sign-in-offline');

  await phone.setAirplaneMode(false);
  await getButton(page, 'Try again').click();
  const hostedPage = page.frameLocator('iframe');
  await hostedPage.getByLabel('Email', {exact: true}).fill('sam@example.com');
  await hostedPage.getByRole('button', {name: 'Send code'}).click();
  await hostedPage.getByLabel('Six-digit code').fill('4827');
  await capture('sign-in-code');
});

test('promotion', async ({page, phone, api, capture}) => {
  const {id} = await api.createRestroom();
  const user = await api.createUser({displayName: 'tram_tess', points: 195});
  await phone.launch({user, path: `/restrooms/${id}`});
  await getButton(page, 'Verify').click();
  await getSheetButton(page, /^Submit/).click();
  await getButton(page, 'Keep going').waitFor();
  await page.getByRole('status').waitFor({state: 'detached'});
  await capture('promotion');
});

test('moderation queue', async ({page, phone, api, capture}) => {
  const user = await api.signIn({email: 'moderator@example.com'});
  await phone.launch({user, path: '/profile'});
  await getButton(page, /^Moderation queue/).click();
  await getButton(page, 'Restore').first().waitFor();
  await capture('moderation');

  await getRadio(page, 'Hidden').click();
  await getButton(page, 'Restore').click();
  await page.getByText('Nothing is hidden').waitFor();
  await capture('moderation-empty');
});
