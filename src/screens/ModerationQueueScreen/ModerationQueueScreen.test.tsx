import {screen} from '@testing-library/react-native';

import {buildModerationItem} from '@test/builders';
import {pressButton, pressControl} from '@test/controls';
import {createTestEnvironment} from '@test/createTestEnvironment';
import {expectAccessibleControls} from '@test/expectAccessibleControls';
import {renderApp} from '@test/renderApp';

const ITEM = buildModerationItem({
  reasonCounts: [
    {reason: 'spam', count: 2},
    {reason: 'other', count: 1},
  ],
});

async function renderQueue() {
  const environment = createTestEnvironment({me: {isModerator: true}});
  environment.server.moderationItems = [ITEM];
  const app = await renderApp({environment, route: {name: 'ModerationQueue'}});
  await screen.findByText(`“${ITEM.text}”`);
  return app;
}

test('lists the reasons of the flags', async () => {
  await renderQueue();

  expect(screen.getByText('3 flags: Spam (2), Other (1)')).toBeOnTheScreen();
});

test('filters by type', async () => {
  await renderQueue();

  await pressControl('radio', 'Stories 0');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('moves a hidden item under the Hidden filter', async () => {
  await renderQueue();
  await pressButton('Hide');
  await screen.findByText('Nothing to review');

  await pressControl('radio', 'Hidden');

  expect(await screen.findByText(`“${ITEM.text}”`)).toBeOnTheScreen();
});

test('says so when a review is refused', async () => {
  const {server} = await renderQueue();
  server.fail('restoreTarget', {status: 403, code: 'forbidden'});

  await pressButton('Restore');

  expect(await screen.findByText(/isn’t allowed/)).toBeOnTheScreen();
});

test('labels every control', async () => {
  await renderQueue();

  expectAccessibleControls();
});
