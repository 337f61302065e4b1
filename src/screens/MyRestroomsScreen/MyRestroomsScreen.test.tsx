import {screen} from '@testing-library/react-native';

import {USER_ID, buildRestroom} from '@test/builders';
import {pressButton} from '@test/controls';
import {expectAccessibleControls} from '@test/expectAccessibleControls';
import {renderApp} from '@test/renderApp';
import {submitContribution} from '@test/submitContribution';
import {buildPinCreation} from '@test/sync/contributions';

function renderMyRestrooms(options = {}) {
  return renderApp({
    isSignedIn: true,
    restrooms: [buildRestroom({name: 'Trailhead', createdBy: USER_ID})],
    route: {name: 'MyRestrooms'},
    ...options,
  });
}

test('deletes a pin after a confirmation', async () => {
  await renderMyRestrooms();

  await pressButton('Delete Trailhead');
  await pressButton('Delete pin');

  expect(await screen.findByText('No pins yet')).toBeOnTheScreen();
});

test('does not claim that there are no pins while offline', async () => {
  await renderMyRestrooms({isOnline: false});

  expect(
    await screen.findByText('We couldn’t load your pins'),
  ).toBeOnTheScreen();
});

test('keeps a sent pin listed when the next read fails', async () => {
  const {server, dependencies} = await renderMyRestrooms();
  await screen.findByText('Trailhead');
  server.disconnect('listMyRestrooms');

  await submitContribution(dependencies, buildPinCreation({name: 'Cabin'}));

  await screen.findByText('We couldn’t load your pins');
  expect(screen.getByText('Cabin')).toBeOnTheScreen();
});

test('marks a hidden pin', async () => {
  await renderMyRestrooms({
    restrooms: [buildRestroom({createdBy: USER_ID, status: 'hidden'})],
  });

  expect(await screen.findByText('Hidden from others')).toBeOnTheScreen();
});

test('labels every control', async () => {
  await renderMyRestrooms();
  await screen.findByText('Trailhead');

  expectAccessibleControls();
});
