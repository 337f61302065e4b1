import {isAxiosError} from 'axios';

import type {ApiError} from './generated';

export type RequestFailure =
  'noConnection' | 'timeout' | 'serverError' | 'unauthorized' | 'refused';

/** The access token needed a refresh, and the refresh got no usable answer. */
export class TokenRefreshError extends Error {}

/** Returns null when `error` did not come from a request. */
export function classifyFailure(error: unknown): RequestFailure | null {
  if (error instanceof TokenRefreshError) {
    return 'noConnection';
  }
  if (!isAxiosError(error)) {
    return null;
  }
  if (error.response === undefined) {
    const isTimeout =
      error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return isTimeout ? 'timeout' : 'noConnection';
  }
  if (error.response.status >= 500) {
    return 'serverError';
  }
  return error.response.status === 401 ? 'unauthorized' : 'refused';
}

export function isConnectionFailure(error: unknown): boolean {
  const failure = classifyFailure(error);
  return failure === 'noConnection' || failure === 'timeout';
}

function isApiError(value: unknown): value is ApiError {
  return (
    typeof value === 'object' &&
    value !== null &&
    'code' in value &&
    'message' in value
  );
}

/** Returns the API's error body. A proxy's error page has none. */
export function getApiError(error: unknown): ApiError | null {
  const body: unknown = isAxiosError(error) ? error.response?.data : error;
  return isApiError(body) && !(body instanceof Error) ? body : null;
}
