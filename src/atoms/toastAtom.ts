import {atom} from 'jotai';

export interface Toast {
  message: string;
  kind: 'info' | 'success' | 'error' | 'points';
}

/** Oldest first; the first is on screen. */
export const toastQueueAtom = atom<Toast[]>([]);

export const showToastAtom = atom(null, (get, set, toast: Toast) => {
  const queue = get(toastQueueAtom);
  if (!queue.some(({message}) => message === toast.message)) {
    set(toastQueueAtom, [...queue, toast]);
  }
});
