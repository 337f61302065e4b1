import {
  AxiosError,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';

import {type FakeRequest, matchRoute} from './operations';

function parseQuery(search: string) {
  const entries = search
    .split('&')
    .filter(Boolean)
    .map(pair => pair.split('=').map(decodeURIComponent))
    .map(([name, value]) => [
      name,
      Number.isFinite(Number(value)) ? Number(value) : value,
    ]);
  return Object.fromEntries(entries);
}

export function parseRequest(config: InternalAxiosRequestConfig) {
  const [pathname, search = ''] = config
    .url!.replace(/^https:\/\/[^/]+/, '')
    .split('?');
  const {operation, path, successStatus} = matchRoute(config.method!, pathname);
  const authorization = config.headers.get('Authorization');
  const request = {
    operation,
    path,
    query: parseQuery(search),
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    accessToken:
      typeof authorization === 'string'
        ? authorization.replace('Bearer ', '')
        : null,
  } as FakeRequest;
  return {request, successStatus};
}

/** Returns or throws what an axios adapter does for this status. */
export function settleResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
): AxiosResponse {
  const response = {
    config,
    status,
    statusText: '',
    headers: {},
    data: JSON.stringify(body) ?? '',
  };
  if (config.validateStatus?.(status) === false) {
    throw new AxiosError(
      `Request failed with status code ${status}`,
      undefined,
      config,
      {},
      response,
    );
  }
  return response;
}

export function createNetworkError(
  config: InternalAxiosRequestConfig,
): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** Waits for `released`, unless the request times out or is aborted first. */
export function holdRequest(
  config: InternalAxiosRequestConfig,
  released: Promise<void>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AxiosError('Timeout', AxiosError.ECONNABORTED, config)),
      config.timeout,
    );
    config.signal?.addEventListener?.('abort', () =>
      reject(new CanceledError()),
    );
    released.then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}
