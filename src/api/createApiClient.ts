import axios from 'axios';

import type {Services} from '@/services/Services';

import {type Client, createClient} from './generated/client';

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client;

/** Creates a client that sends no token until `addTokenInterceptors` is applied. */
export function createApiClient({
  apiUrl,
  httpAdapter,
}: Pick<Services, 'apiUrl' | 'httpAdapter'>): ApiClient {
  return createClient({
    baseURL: apiUrl,
    axios: axios.create({adapter: httpAdapter, timeout: REQUEST_TIMEOUT_MS}),
  });
}
