import {buildRestroom} from '@test/builders';
import cases from '@test/fixtures/restroomSelectionCases.json';

import {formatDistance} from './distance';
import {listEligibleRestrooms} from './goNow';

// The Swift and Kotlin watch cores run the same file.

test.each(cases.selectionCases)(
  '$name',
  ({restrooms, position, expectedIds}) => {
    const candidates = restrooms.map(restroom =>
      buildRestroom({...cases.restroomDefaults, ...restroom}),
    );

    const eligible = listEligibleRestrooms(
      candidates,
      position,
      Date.parse(cases.now),
    );

    expect(eligible.map(({restroom}) => restroom.id)).toEqual(expectedIds);
  },
);

test.each(cases.distanceCases)(
  'formats $meters m as $expected',
  ({meters, units, expected}) => {
    expect(formatDistance(meters, units)).toBe(expected);
  },
);
