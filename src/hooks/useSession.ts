import {useAtomValue} from 'jotai';

import {sessionAtom, signedInUserIdAtom} from '@/atoms/sessionAtoms';

export interface SessionStatus {
  userId: string | null;
  isSignedIn: boolean;
  /** The server ended the session; the user is a guest until signing in again. */
  isExpired: boolean;
}

export function useSession(): SessionStatus {
  const userId = useAtomValue(signedInUserIdAtom);
  const isExpired = useAtomValue(sessionAtom)?.isExpired ?? false;
  return {userId, isSignedIn: userId !== null, isExpired};
}
