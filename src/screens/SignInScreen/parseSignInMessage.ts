import {P, isMatching} from 'ts-pattern';

import type {TokenPair} from '@/api/generated';

const isSignedInMessage = isMatching({
  type: 'signedIn',
  accessToken: P.string,
  refreshToken: P.string,
  userId: P.string,
});

/** Returns null for anything but the hosted page's JSON message. */
export function parseSignInMessage(data: string): TokenPair | null {
  try {
    const message: unknown = JSON.parse(data);
    return isSignedInMessage(message) ? message : null;
  } catch {
    return null;
  }
}
