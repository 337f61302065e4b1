import {buildRestroom} from '@test/builders';

import {searchRestroomsByName} from './search';

const RESTROOMS = ['Töölö Bay kiosk', 'Station (B1)', '新宿駅', null].map(
  name => buildRestroom({name}),
);

test.each([
  ['TOOLO', ['Töölö Bay kiosk']],
  [' kiosk  bay ', ['Töölö Bay kiosk']],
  ['(b1', ['Station (B1)']],
  ['新宿', ['新宿駅']],
  ['.*', []],
])('"%s" finds %j', (searchText, expectedNames) => {
  const matches = searchRestroomsByName(RESTROOMS, searchText);

  expect(matches.map(({name}) => name)).toEqual(expectedNames);
});
