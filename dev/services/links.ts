import type {LinkService} from '@/services/LinkService';

import {getDeviceState, updateDeviceState} from '../deviceStore';
import {showBanner} from '../system/SystemBanner';

function recordLink(url: string) {
  updateDeviceState({lastOpenedLink: url});
  showBanner({title: 'A phone would now open', body: url});
}

export const links: LinkService = {
  mapsProvider: 'apple',
  async openUrl(url) {
    if (!getDeviceState().hasMapsApp) {
      return false;
    }
    recordLink(url);
    return true;
  },
  openAppSettings: async () => recordLink('app-settings:'),
  openLocationSettings: async () => recordLink('location-settings:'),
};
