import {atom} from 'jotai';

/** While it is above zero, screen readers skip the screen behind the sheet. */
export const openSheetCountAtom = atom(0);
