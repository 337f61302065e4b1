import type {WatchLinkService} from '../WatchLinkService';
import WearLink from './specs/NativeWearLink';

export const watchLink: WatchLinkService = {
  async getStatus() {
    if (await WearLink.isWatchAppReachable()) {
      return 'ready';
    }
    return (await WearLink.hasConnectedWatch()) ? 'appNotInstalled' : 'noWatch';
  },

  async sendPairingCode(code, units) {
    await WearLink.sendUnits(units);
    if (!(await WearLink.sendPairingCode(code))) {
      throw new Error('The watch did not redeem the pairing code');
    }
  },

  sendUnits: units => WearLink.sendUnits(units),
};
