import {Linking, Platform} from 'react-native';

import {links} from './links';

beforeEach(() => jest.clearAllMocks());

test("selects the platform's maps provider", () => {
  expect(links.mapsProvider).toBe(
    Platform.select({ios: 'apple', android: 'google'}),
  );
});

test('resolves to true when an app opens the link', async () => {
  Linking.openURL.mockResolvedValue(undefined);

  expect(await links.openUrl('geo:60.17,24.94')).toBe(true);
});

test('resolves to false when no app handles the link', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));

  expect(await links.openUrl('geo:60.17,24.94')).toBe(false);
});

test('opens the closest settings page to the location switch', async () => {
  await links.openLocationSettings();

  expect(
    Platform.select({ios: Linking.openSettings, android: Linking.sendIntent}),
  ).toHaveBeenCalledTimes(1);
});
