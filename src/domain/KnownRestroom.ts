import type {Restroom} from '@/api/generated';

/** `isPending` marks a pin whose creation or edit has not reached the server. */
export type KnownRestroom = Restroom & {isPending?: boolean};
