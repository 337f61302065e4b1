import axios from 'axios';

import type {TokenPair} from '@/api/generated';
import type {WatchLinkService} from '@/services/WatchLinkService';

import {getDeviceState, updateDeviceState} from '../deviceStore';

/** Acts as the watch too: it redeems the code for tokens of its own. */
export const watchLink: WatchLinkService = {
  getStatus: async () => getDeviceState().watchStatus,
  async sendPairingCode(code) {
    const {data} = await axios.post<TokenPair>('/auth/redeem-pairing-code', {
      code,
      name: 'Preview watch',
      platform: 'watchos',
    });
    updateDeviceState({watchTokens: data});
  },
  sendUnits: async units => console.info('Units sent to the watch:', units),
};
