import {isAxiosError} from 'axios';
import Watch from 'lucide-react-native/icons/watch';
import {View} from 'react-native';

import {describeError} from '@/api/describeError';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {StateMessage} from '@/components/StateMessage';
import {usePairWatch} from '@/hooks/usePairWatch';

const STATUS_MESSAGES = {
  ready: 'Your watch is paired.',
  noWatch: 'We can’t find a watch. Connect it to this phone, then try again.',
  appNotInstalled: 'Install Loopin on your watch, then try again.',
};

function describePairingError(error: Error): string {
  return isAxiosError(error)
    ? describeError(error)
    : 'Your watch didn’t answer. Open Loopin on it, then try again.';
}

export function PairingSection() {
  const {data: status, error, isPending, mutate} = usePairWatch();
  return (
    <View className="gap-3 px-5 pb-6">
      <StateMessage
        icon={Watch}
        title="Leave the phone at home"
        description="Loopin on your watch finds the nearest restrooms by itself. To drop pins from your wrist too, open it on the watch, then pair."
        className="px-0 pb-2 pt-5"
      />
      {error && (
        <Notice isAlert tone="warning" message={describePairingError(error)} />
      )}
      {status && (
        <Notice
          isAlert
          tone={status === 'ready' ? 'success' : 'warning'}
          message={STATUS_MESSAGES[status]}
        />
      )}
      <Button
        label={isPending ? 'Pairing…' : 'Pair a watch'}
        isLoading={isPending}
        onPress={() => mutate()}
      />
    </View>
  );
}
