import {act, screen, waitFor} from '@testing-library/react-native';

import {RANKS} from '@test/builders';
import {pressButton, pressControl} from '@test/controls';
import {expectAccessibleControls} from '@test/expectAccessibleControls';
import {renderApp} from '@test/renderApp';

async function renderProfile(options = {}) {
  const app = await renderApp({route: {name: 'Profile'}, ...options});
  await screen.findByText('Settings');
  return app;
}

test('shows the points left to the next rank', async () => {
  await renderProfile({me: {points: 340, rank: RANKS[2], nextRank: RANKS[3]}});

  expect(await screen.findByText('160 to Throne Tracker')).toBeOnTheScreen();
});

test('keeps a guest’s units after a restart', async () => {
  const {restartApp} = await renderProfile();
  await pressControl('radio', 'Miles');

  await restartApp({route: {name: 'Profile'}});

  expect(await screen.findByRole('radio', {name: 'Miles'})).toBeChecked();
});

test('passes new units to the watch', async () => {
  const {services} = await renderProfile();

  await pressControl('radio', 'Miles');

  expect(services.watchLink.sendUnits).toHaveBeenCalledWith('imperial');
});

test('turns notifications off on the server', async () => {
  const {server} = await renderProfile({isSignedIn: true});

  await pressControl('switch', 'Notifications');

  await waitFor(() => expect(server.me.pushEnabled).toBe(false));
});

test('offers the moderation queue only to a moderator', async () => {
  await renderProfile({me: {isModerator: false}});

  expect(screen.queryByText('Moderation queue')).toBeNull();
});

test('becomes a guest’s profile after sign-out', async () => {
  await renderProfile({isSignedIn: true});

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');

  expect(
    await screen.findByRole('button', {name: 'Sign in'}),
  ).toBeOnTheScreen();
});

test('warns about unsent actions before sign-out', async () => {
  const {
    dependencies: {actionQueue},
  } = await renderProfile({isSignedIn: true, isOnline: false});
  const action = actionQueue.createAction({
    kind: 'createStory',
    payload: {restroomId: null, text: 'Just in time, again.'},
  });
  await act(() => actionQueue.submit(action, {canRetry: false}));

  await pressButton('Sign out');

  expect(
    await screen.findByText(/1 contribution not sent yet/),
  ).toBeOnTheScreen();
});

test('says why when account deletion fails', async () => {
  await renderProfile({isSignedIn: true, isOnline: false});

  await pressButton('Delete my account and data');
  await pressButton('Delete account');

  expect(await screen.findByText(/can’t reach Loopin/)).toBeOnTheScreen();
});

test.each([
  ['a guest', {}],
  ['a moderator', {me: {isModerator: true}}],
])('labels every control for %s', async (_name, options) => {
  await renderProfile(options);

  expectAccessibleControls();
});
