import {useSetAtom} from 'jotai';
import {useCallback} from 'react';

import {type Toast, showToastAtom} from '@/atoms/toastAtom';

export type ShowToast = (message: string, kind?: Toast['kind']) => void;

export function useToast(): ShowToast {
  const showToast = useSetAtom(showToastAtom);
  return useCallback(
    (message, kind = 'info') => showToast({message, kind}),
    [showToast],
  );
}
