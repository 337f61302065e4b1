import type {Me, TokenPair} from '@/api/generated';

/** Returns the storage entries that a completed sign-in leaves on the phone. */
export function createStoredSession(tokens: TokenPair, me: Me) {
  return {
    storage: {
      'session.v1': JSON.stringify({userId: me.id, isExpired: false}),
      'profile.v1': JSON.stringify(me),
    },
    secureStorage: {'tokens.v1': JSON.stringify(tokens)},
  };
}
