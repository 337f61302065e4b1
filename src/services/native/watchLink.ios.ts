import {
  type WatchPayload,
  getIsPaired,
  getIsWatchAppInstalled,
  sendMessage,
  updateApplicationContext,
} from 'react-native-watch-connectivity';

import type {WatchLinkService} from '../WatchLinkService';

export const watchLink: WatchLinkService = {
  async getStatus() {
    if (!(await getIsPaired())) {
      return 'noWatch';
    }
    return (await getIsWatchAppInstalled()) ? 'ready' : 'appNotInstalled';
  },

  async sendPairingCode(pairingCode, units) {
    updateApplicationContext({units});
    // A live message is never stored, so a code cannot arrive after it expires.
    const reply = await new Promise<WatchPayload>((resolve, reject) =>
      sendMessage({pairingCode}, resolve, reject),
    );
    if (reply.isPaired !== true) {
      throw new Error('The watch did not redeem the pairing code');
    }
  },

  async sendUnits(units) {
    if (await getIsWatchAppInstalled()) {
      updateApplicationContext({units});
    }
  },
};
