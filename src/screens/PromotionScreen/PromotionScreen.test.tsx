import {screen} from '@testing-library/react-native';

import {RANKS} from '@test/builders';
import {expectAccessibleControls} from '@test/expectAccessibleControls';
import {renderApp} from '@test/renderApp';

async function renderPromotion() {
  await renderApp({
    me: {points: 203, rank: RANKS[2], nextRank: RANKS[3]},
    route: {name: 'Promotion', params: {rank: RANKS[2]}},
  });
  await screen.findByLabelText('Porcelain Legend, 1,000 points');
}

test('names the new rank and the next one', async () => {
  await renderPromotion();

  expect(screen.getByText('You’re a Flush Finder')).toBeOnTheScreen();
  expect(screen.getByText('297 points to Throne Tracker')).toBeOnTheScreen();
});

test('labels every control', async () => {
  await renderPromotion();

  expectAccessibleControls();
});
