import {screen} from '@testing-library/react-native';

import {buildAuthor} from '@test/builders';
import {pressButton} from '@test/controls';
import {createTestEnvironment} from '@test/createTestEnvironment';
import {expectAccessibleControls} from '@test/expectAccessibleControls';
import {renderApp} from '@test/renderApp';

async function renderBlockedUsers() {
  const environment = createTestEnvironment({isSignedIn: true});
  environment.server.blockedUsers = [buildAuthor({displayName: 'advertiser'})];
  await renderApp({environment, route: {name: 'BlockedUsers'}});
  await screen.findByText('advertiser');
}

test('unblocks a user', async () => {
  await renderBlockedUsers();

  await pressButton('Unblock advertiser');

  expect(
    await screen.findByText('You haven’t blocked anyone'),
  ).toBeOnTheScreen();
});

test('labels every control', async () => {
  await renderBlockedUsers();

  expectAccessibleControls();
});
