import {screen} from '@testing-library/react-native';

import {fillField, pressButton} from '@test/controls';
import {expectAccessibleControls} from '@test/expectAccessibleControls';
import {FakeApiError} from '@test/fakeServer';
import {renderApp} from '@test/renderApp';

async function renderForm() {
  const app = await renderApp({
    isSignedIn: true,
    route: [{name: 'Profile'}, {name: 'DisplayName'}],
  });
  await fillField('Display name', 'new_name');
  return app;
}

test('shows the new name on the profile', async () => {
  await renderForm();

  await pressButton('Save');

  expect(await screen.findByText('new_name')).toBeOnTheScreen();
});

test('says that a name is taken', async () => {
  const {server} = await renderForm();
  server.override('updateMe', () => {
    throw new FakeApiError(409, 'display_name_taken', {
      fieldErrors: {displayName: 'belongs to another user'},
    });
  });

  await pressButton('Save');

  expect(await screen.findByText(/That name is taken/)).toBeOnTheScreen();
});

test('labels every control', async () => {
  await renderForm();

  expectAccessibleControls();
});
