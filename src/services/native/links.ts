import {Linking, Platform} from 'react-native';

import type {LinkService} from '../LinkService';

export const links: LinkService = {
  mapsProvider: Platform.OS === 'ios' ? 'apple' : 'google',

  openUrl: url =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),

  openAppSettings: () => Linking.openSettings(),

  // iOS has no public link to the device-wide switch.
  openLocationSettings: () =>
    Platform.OS === 'ios'
      ? Linking.openSettings()
      : Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
};
