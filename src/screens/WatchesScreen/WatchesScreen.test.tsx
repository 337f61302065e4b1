import {screen} from '@testing-library/react-native';

import {createId, formatTimestamp} from '@test/builders';
import {pressButton} from '@test/controls';
import {createTestEnvironment} from '@test/createTestEnvironment';
import {expectAccessibleControls} from '@test/expectAccessibleControls';
import {renderApp} from '@test/renderApp';

const WATCH = {
  id: createId(),
  name: 'Running watch',
  platform: 'wearos',
  pairedAt: formatTimestamp(),
};

async function renderWatches({watches = [], status = 'ready'} = {}) {
  const environment = createTestEnvironment({isSignedIn: true});
  environment.server.watches = watches;
  environment.services.watchLink.getStatus.mockResolvedValue(status);
  const app = await renderApp({environment, route: {name: 'Watches'}});
  await screen.findByText(watches[0]?.name ?? 'None yet.');
  return app;
}

test('lists the watch once it redeems its code', async () => {
  const {server, services} = await renderWatches();
  services.watchLink.sendPairingCode.mockImplementation(async () => {
    server.watches = [WATCH];
  });

  await pressButton('Pair a watch');

  expect(await screen.findByText(WATCH.name)).toBeOnTheScreen();
});

test.each([
  ['noWatch', /can’t find a watch/],
  ['appNotInstalled', /Install Loopin on your watch/],
])('says what to do for the status %s', async (status, message) => {
  await renderWatches({status});

  await pressButton('Pair a watch');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('says so when the code does not reach the watch', async () => {
  const {services} = await renderWatches();
  services.watchLink.sendPairingCode.mockRejectedValue(
    new Error('unreachable'),
  );

  await pressButton('Pair a watch');

  expect(await screen.findByText(/didn’t answer/)).toBeOnTheScreen();
});

test('unpairs a watch after a confirmation', async () => {
  await renderWatches({watches: [WATCH]});

  await pressButton('Unpair Running watch');
  await screen.findByText('Unpair Running watch?');
  await pressButton('Unpair');

  expect(await screen.findByText('None yet.')).toBeOnTheScreen();
});

test('labels every control', async () => {
  await renderWatches({watches: [WATCH]});

  expectAccessibleControls();
});
