import {type AxiosInstance, isAxiosError} from 'axios';

import {classifyFailure} from './requestFailure';

declare module 'axios' {
  interface AxiosRequestConfig {
    /**
     * The account whose token the request carries: by default the one signed
     * in when it starts, and null for none. A retry keeps it, so a request never
     * continues under an account that signed in meanwhile.
     */
    userId?: string | null;
    isTokenRetry?: boolean;
  }
}

export interface TokenSource {
  getSignedInUserId(): string | null;
  /** Resolves to null when `userId` is not signed in. */
  getAccessToken(userId: string): Promise<string | null>;
  /** Resolves to null when the session of `userId` has ended. */
  renewAccessToken(
    userId: string,
    refusedToken: string,
  ): Promise<string | null>;
  expireSession(userId: string): void;
}

const BEARER_PREFIX = 'Bearer ';

export function addTokenInterceptors(
  instance: AxiosInstance,
  tokenSource: TokenSource,
): void {
  instance.interceptors.request.use(async config => {
    if (config.userId === undefined) {
      config.userId = tokenSource.getSignedInUserId();
    }
    // A locked keychain must not fail a public read. Other requests get a 401,
    // which does not end the session because no token was refused.
    const accessToken =
      config.userId === null
        ? null
        : await tokenSource.getAccessToken(config.userId).catch(() => null);
    config.headers.delete('Authorization');
    if (accessToken !== null) {
      config.headers.set('Authorization', BEARER_PREFIX + accessToken);
    }
    return config;
  });

  instance.interceptors.response.use(undefined, async (error: unknown) => {
    const config = isAxiosError(error) ? error.config : undefined;
    const authorization = config?.headers.get('Authorization');
    if (
      classifyFailure(error) !== 'unauthorized' ||
      !config?.userId ||
      typeof authorization !== 'string'
    ) {
      throw error;
    }

    let failure = error;
    if (config.isTokenRetry) {
      tokenSource.expireSession(config.userId);
    } else {
      const refusedToken = authorization.slice(BEARER_PREFIX.length);
      const accessToken = await tokenSource
        .renewAccessToken(config.userId, refusedToken)
        .catch((refreshError: unknown) => {
          failure = refreshError;
          return null;
        });
      if (accessToken !== null) {
        return instance.request({...config, isTokenRetry: true});
      }
    }

    if (config.method !== 'get') {
      throw failure;
    }
    // The read may be public. If it is not, the token failure is the cause.
    return instance.request({...config, userId: null}).catch(guestError => {
      throw classifyFailure(guestError) === 'unauthorized'
        ? failure
        : guestError;
    });
  });
}
