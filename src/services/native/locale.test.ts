import {usesMetricSystem} from 'react-native-localize';

import {readLocale} from './locale';

jest.mock('react-native-localize', () => ({
  uses24HourClock: () => true,
  usesMetricSystem: jest.fn(),
}));

test.each([
  [true, 'metric'],
  [false, 'imperial'],
])('usesMetricSystem %s gives %s units', (isMetric, expected) => {
  usesMetricSystem.mockReturnValue(isMetric);

  expect(readLocale().defaultUnits).toBe(expected);
});
