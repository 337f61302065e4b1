import {atom} from 'jotai';

import type {Me} from '@/api/generated';

import {createPersistedAtom} from './createPersistedAtom';

export interface Session {
  userId: string;
  /** The server refused the tokens. The account's unsent actions stay visible. */
  isExpired: boolean;
}

/** Kept apart from the tokens, which cannot be read synchronously at launch. */
export const sessionAtom = createPersistedAtom<Session | null>('session', null);

export const signedInUserIdAtom = atom(get => {
  const session = get(sessionAtom);
  return session === null || session.isExpired ? null : session.userId;
});

/** The session's last `GET /me` response, for use without a connection. */
export const savedProfileAtom = createPersistedAtom<Me | null>('profile', null);

/** Ignores a response that arrives after its account has left. */
export const saveProfileAtom = atom(null, (get, set, me: Me) => {
  if (me.id === get(signedInUserIdAtom)) {
    set(savedProfileAtom, me);
  }
});
