import {atom} from 'jotai';

export interface DeferredAction {
  /** The screen that runs `run` when it regains focus. */
  routeKey: string;
  run: () => void;
}

export const isSignInPromptVisibleAtom = atom(false);

/** What the user tried to do before having an account with a display name. */
export const deferredActionAtom = atom<DeferredAction | null>(null);
