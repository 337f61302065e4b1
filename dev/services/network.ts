import axios, {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from 'axios';

import type {NetworkService} from '@/services/NetworkService';

import {getDeviceState, watchDeviceState} from '../deviceStore';

export const network: NetworkService = {
  watchConnection(listener) {
    const report = () => listener(!getDeviceState().isAirplaneMode);
    report();
    return watchDeviceState(state => state.isAirplaneMode, report);
  },
};

function assertConnected(config: InternalAxiosRequestConfig) {
  if (getDeviceState().isAirplaneMode) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
}

export const httpAdapter: AxiosAdapter = async config => {
  assertConnected(config);
  const response = await axios.getAdapter('xhr')(config);
  // Airplane mode also loses the reply to a request that was already sent.
  assertConnected(config);
  return response;
};

export function createWebSocket(url: string): WebSocket {
  const socket = new WebSocket(url);
  const unsubscribe = network.watchConnection(isConnected => {
    if (!isConnected) {
      socket.close();
    }
  });
  socket.addEventListener('close', unsubscribe);
  return socket;
}
