import {atom} from 'jotai';

import type {Rank} from '@/api/generated';

/** A promotion that has not been celebrated yet. */
export const promotedRankAtom = atom<Rank | null>(null);

/** When a response last carried a promotion, in milliseconds since the epoch. */
export const promotedAtAtom = atom<number | null>(null);
