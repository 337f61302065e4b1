import {RANKS} from '@test/builders';

import {getRankProgressPercent} from './rankProgress';

test('measures progress from the start of the current rank', () => {
  expect(
    getRankProgressPercent({points: 125, rank: RANKS[1], nextRank: RANKS[2]}),
  ).toBe(50);
});

test('is full at the top rank', () => {
  expect(
    getRankProgressPercent({points: 1000, rank: RANKS[4], nextRank: null}),
  ).toBe(100);
});
