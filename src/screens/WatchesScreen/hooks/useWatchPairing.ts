import {isAxiosError} from 'axios';
import {useEffect, useState} from 'react';

import {describeError} from '@/api/describeError';
import {usePairWatch} from '@/hooks/usePairWatch';
import {useToast} from '@/hooks/useToast';
import {useWatches} from '@/hooks/useWatches';
import {useServices} from '@/services/ServicesContext';

const REDEMPTION_TIMEOUT_MS = 60_000;

const MESSAGES = {
  noWatch: 'We can’t find a watch. Connect it to this phone, then try again.',
  appNotInstalled: 'Install Loopin on your watch, then try again.',
  noAnswer: 'Your watch didn’t answer. Open Loopin on it, then try again.',
};

interface WatchPairing {
  isPairing: boolean;
  errorMessage: string | null;
  startPairing(): Promise<void>;
}

export function useWatchPairing(): WatchPairing {
  const {watchLink} = useServices();
  const showToast = useToast();
  const pairWatch = usePairWatch();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Set while pairing: a watch that is not among these is the new one.
  const [previousIds, setPreviousIds] = useState<string[] | null>(null);
  const isPairing = previousIds !== null;
  const watches = useWatches({isPolling: isPairing});
  const isPaired =
    isPairing && watches.data?.some(({id}) => !previousIds.includes(id));

  function stopPairing(message: string | null) {
    setPreviousIds(null);
    setErrorMessage(message);
  }

  useEffect(() => {
    if (isPaired) {
      stopPairing(null);
      showToast('Your watch is paired.', 'success');
    } else if (isPairing) {
      const timer = setTimeout(
        () => stopPairing(MESSAGES.noAnswer),
        REDEMPTION_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isPairing, isPaired, showToast]);

  async function startPairing() {
    setErrorMessage(null);
    try {
      const status = await watchLink.getStatus();
      if (status !== 'ready') {
        stopPairing(MESSAGES[status]);
        return;
      }
      const pairedWatches =
        watches.data ?? (await watches.refetch({throwOnError: true})).data;
      setPreviousIds(pairedWatches?.map(({id}) => id) ?? []);
      await pairWatch.mutateAsync();
    } catch (error) {
      stopPairing(
        isAxiosError(error) ? describeError(error) : MESSAGES.noAnswer,
      );
    }
  }

  return {isPairing, errorMessage, startPairing};
}
